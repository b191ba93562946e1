import { expect, test, vi } from 'vitest';

import { decoderFor, InvalidBus } from '../../src/domain/decoders';
import { runCommand } from '../../src/state/commands/command';
import { clearCanvas } from '../../src/state/commands/editing';
import { busFromDraft, draftOf } from '../../src/state/decoders/draft';
import { editDecoder, showSignals } from '../../src/state/decoders/edits';
import { Scheduler, transactionsOf } from '../../src/state/decoders/scheduler';
import { stepToEdge } from '../../src/state/waves/cursors';
import { openFromLibrary } from '../../src/state/workspace/open';
import { Cancelled } from '../../src/trace/engine';
import { openVcd } from '../support/engine';
import { axiBus, axiVcd, hangVcd } from './axi';
import { decode } from './viewer';

const withRole = (role, name) => ({ ...axiBus, roles: { ...axiBus.roles, [role]: ['top', name] } });

test('a decoder that shows nothing says why', async () => {
  const { captions } = await decode(axiVcd([{}, {}]), [
    axiBus,
    withRole('rdata', 'gone'),
    withRole('rvalid', 'rdata'),
    { name: 'log', protocol: 'uart', roles: { tx: ['top', 'rvalid'] }, params: { baud: -1 } },
    { name: 'odd', protocol: 'i2c', roles: 'scl', params: null },
    { name: 'link', protocol: 'pcie', roles: {}, params: {} },
  ]);
  expect(captions().map(({ problem }) => problem)).toEqual([
    'No transactions found',
    'Missing signal: top.gone',
    'Invalid settings: rvalid',
    'Invalid settings: Baud rate',
    'Invalid settings: scl, sda',
    'Decoder not available',
  ]);
});

test('a decoder of an unknown protocol is saved back unchanged', async () => {
  const foreign = { name: 'link', protocol: 'pcie', roles: { lanes: [{ p: 'a', n: null }] }, params: [1, { gen: 3 }] };
  const { app, viewer, decoders } = await decode(hangVcd, [foreign]);
  for (const cursorA of [10n, 20n]) {
    viewer().setView({ cursorA });
    await openFromLibrary(app, viewer().entry);
  }
  expect(decoders()).toEqual([{ kind: 'decoder', id: expect.any(String), ...foreign }]);
});

test('editing decodes again, and undo brings the earlier result back at once', async () => {
  const { viewer, answers, decoders, listed, context } = await decode(hangVcd);
  const [before] = context().decodings.values();
  answers.decoder = () => withRole('rdata', 'wdata');
  await editDecoder(viewer(), decoders()[0]);
  expect((await listed())[0][0]).toBe('R 4000_0010 → 00');
  viewer().undo();
  expect([...context().decodings.values()][0]).toBe(before);
});

test('a decoder adds its signals once, and outlives Clear Canvas', async () => {
  const { app, viewer, decoders, addSignals } = await decode(hangVcd);
  await addSignals('top.aclk');
  showSignals(viewer(), decoders()[0]);
  expect(viewer().tab.content.rows).toHaveLength(1 + Object.keys(axiBus.roles).length);
  await runCommand(app, clearCanvas);
  expect(viewer().tab.content.rows).toMatchObject([{ name: 'cpu' }]);
});

test('next and previous step through the selected decoder, whose caption follows', async () => {
  const { viewer, decoders, captions, addSignals } = await decode(hangVcd);
  await addSignals('top.aclk');
  viewer().setView({ cursorA: 0n, selectedRows: [decoders()[0].id] });
  const seen = [];
  for (const direction of ['next', 'next', 'next', 'next', 'previous']) {
    await stepToEdge(viewer(), direction);
    seen.push([viewer().tab.view.cursorA, captions()[0].value]);
  }
  expect(seen).toEqual([
    [10n, 'R 4000_0010 → 2a'],
    [50n, 'R 4000_0014 → 1e05'],
    [90n, 'W 4000_0ffc ← 01 SLVERR'],
    [130n, 'R 4000_0024 unanswered'],
    [90n, 'W 4000_0ffc ← 01 SLVERR'],
  ]);
  viewer().setView({ cursorA: 40n });
  expect(captions()[0].value).toBeUndefined();
});

test('any feature gets a bus’s transactions, and one that gives up leaves the others theirs', async () => {
  const { app, viewer } = await decode(hangVcd, []);
  const controller = new AbortController();
  const [dropped, kept] = [{ signal: controller.signal }, {}].map((job) => transactionsOf(app, viewer(), axiBus, job));
  controller.abort();
  await expect(dropped).rejects.toThrow(Cancelled);
  expect((await kept).count).toBe(4);
  expect(await transactionsOf(app, viewer(), { ...axiBus })).toBe(await kept);
  await expect(transactionsOf(app, viewer(), withRole('aclk', 'gone'))).rejects.toThrow(InvalidBus);
});

test('past its bound, the cache forgets the result that has been unwatched longest', async () => {
  const scheduler = new Scheduler(await openVcd(hangVcd), 2 * 4096);
  const buses = ['rdata', 'wdata', 'araddr'].map((name) => withRole('rdata', name));
  for (const bus of buses) {
    const listener = vi.fn();
    const stop = scheduler.watch(bus, listener);
    await vi.waitFor(() => expect(listener.mock.lastCall[0].status).toBe('done'));
    stop();
  }
  const statuses = [];
  for (const bus of buses) scheduler.watch(bus, ({ status }) => statuses.push(status))();
  expect(statuses).toEqual(['running', 'done', 'done']);
});

test.each([
  ['115200', 115_200],
  [' 115,200 ', 115_200],
  ['1 000\u00a0000', 1_000_000],
  ['９６００', 9600],
  ['0.125', 0.125],
  ['0,125', '0,125'],
  ['9.600', '9.600'],
  ['9,6', '9,6'],
  ['', ''],
])('the form reads the baud rate %j as %j', (baud, expected) => {
  const uart = decoderFor('uart');
  const draft = draftOf(uart);
  expect(busFromDraft(uart, { ...draft, params: { ...draft.params, baud } }).params.baud).toBe(expected);
});
