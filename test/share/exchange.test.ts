import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';

import { shareLimits } from '../../src/domain/share/limits';
import { observe } from '../../src/state/notes/observe';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { shareWaveform } from '../../src/state/share/send';
import { runVcd } from '../notes/fixture';
import { startTestApp } from '../support/app';
import { tickingVcd } from '../support/vcd';
import { addNote, appWith, editNote, send, textsOf, transactionsIn, unzipped } from './support';

async function annotated(vcd = runVcd()) {
  const sender = await appWith({ 'run.vcd': vcd });
  await addNote(sender, 'top.data', 30n, 'wrong data');
  return sender;
}

async function withSample() {
  const started = await startTestApp();
  await receiveSample(started.app);
  return started;
}

async function expectFreshNotes({ viewer }) {
  const { notes, trace } = viewer();
  for (const note of Object.values(notes))
    expect(await observe(trace, note)).toMatchObject({ value: note.recordedValue });
}

const contentsOf = ({ viewer }) => viewer().session.tabs.map(({ content }) => content);

test.each(['whole', 'signals'])('sharing %s restores the tabs and every transaction', async (choice) => {
  const sender = await withSample();
  const { name, bytes, state } = await send(sender, choice);
  expect([name, state.packed.bytes]).toEqual(['sample_soc.wavezip', bytes.length]);
  const receiver = await appWith({ 'renamed.bin': bytes });
  expect(receiver.viewer().session.tabs).toEqual(sender.viewer().session.tabs);
  expect(await transactionsIn(receiver)).toEqual(await transactionsIn(sender));
});

test('any time range shows the transactions that the sender has there, and no others', async () => {
  const sender = await withSample();
  const all = await transactionsIn(sender);
  const at = (thousandths) => (sender.viewer().trace.endTime * BigInt(thousandths)) / 1000n;
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(950)), fc.integer({ min: 1, max: 50 }), async (from, length) => {
      sender.viewer().setView({ zoomStart: at(from), zoomEnd: at(from + length) });
      const receiver = await appWith({ share: (await send(sender, 'view')).bytes });
      const { startTime, endTime } = receiver.viewer().trace;
      expect(startTime <= at(from) && endTime >= at(from + length)).toBe(true);
      expect(await transactionsIn(receiver)).toEqual(
        all.filter(({ start, end }) => end >= startTime && start <= endTime),
      );
    }),
    { numRuns: 15, examples: [[990, 5]] },
  );
});

test('a cut covers notes out of view, members of derived rows, the clock and filters', async () => {
  const gtkw = '@2022\n^1 /home/me/names.txt\ntop.data[7:0]\n@28\n#{pair} top.a top.b\n';
  const sender = await appWith({ 'run.vcd': runVcd(), 'run.gtkw': gtkw, 'names.txt': '00 IDLE\n2A BUSY\n' });
  await addNote(sender, 'top.valid', 70n, 'late');
  sender.viewer().edit('', ({ rows }) => void rows.pop());
  sender.viewer().setView({ cursorA: 30n, cursorB: 25n, clock: ['top', 'c'] });
  const { bytes } = await send(sender, 'cursors');
  const files = await unzipped(bytes);
  expect(Object.keys(files)).toEqual(['manifest.json', 'run.cut.fst', 'run.cut.gtkw', 'names.txt']);
  for (const secret of ['/home/me', sender.viewer().entry.id])
    expect(Object.values(files).join()).not.toContain(secret);

  const receiver = await appWith({ share: bytes });
  expect(receiver.viewer().trace).toMatchObject({ variableCount: 5, startTime: 25n, endTime: 70n });
  expect(contentsOf(receiver)).toEqual(contentsOf(sender));
  expect(await receiver.app.storage.filters.all()).toEqual(await sender.app.storage.filters.all());
  expect(textsOf(receiver)).toEqual(['late']);
  await expectFreshNotes(receiver);
});

test('an unfinished FST goes with its side file', async () => {
  const fixture = (name) => [name, readFileSync(`test/fixtures/formats/traces/${name}`)];
  const sender = await appWith(Object.fromEntries(['killed.fst', 'killed.fst.hier'].map(fixture)));
  const receiver = await appWith({ share: (await send(sender)).bytes });
  expect(receiver.viewer().entry.contentHash).toBe(sender.viewer().entry.contentHash);
});

test('a whole re-run in a share file gets the notes of the earlier run', async () => {
  const regression = await appWith({ 'run.vcd': runVcd({ data: '1' }) });
  const user = await annotated();
  await user.receive({ share: (await send(regression)).bytes });
  expect(user.app.library.getState().traces).toHaveLength(2);
  expect(textsOf(user)).toEqual(['wrong data']);
});

test('opening twice duplicates nothing, and undoes no edit', async () => {
  const { bytes } = await send(await annotated());
  const receiver = await appWith({ share: bytes });
  await editNote(receiver, 'wrong data', 'right after all');
  await receiver.addSignals('top.valid');
  await receiver.receive({ again: bytes });
  expect(textsOf(receiver)).toEqual(['right after all']);
  expect(receiver.viewer().tab.content.rows).toHaveLength(2);
  expect(receiver.app.library.getState()).toMatchObject({ traces: [{ fileName: 'run.vcd' }], sessions: [{}] });
  expect(await receiver.services.sandbox.list()).toHaveLength(1);
});

test.each(['1ns', '244ns'])('a reply to a cut merges into the whole trace, in units of %s', async (unit) => {
  const author = await annotated(runVcd().replace('1ns', unit));
  const colleague = await appWith({ share: (await send(author, 'signals')).bytes });
  await editNote(colleague, 'wrong data', 'their wording');
  await addNote(colleague, 'top.data', colleague.viewer().trace.endTime, 'their note');
  await editNote(author, 'wrong data', 'my wording');

  const reply = await send(colleague, 'view');
  await author.receive({ reply: reply.bytes });
  expect(author.app.notice.getState().message).toBe('2 notes were added to yours');
  await author.receive({ reply: reply.bytes });
  const all = ['my wording', 'their note', 'their wording'];
  expect(textsOf(author)).toEqual(all);
  expect(new Set(Object.values(author.viewer().notes).map(({ t0 }) => t0))).toEqual(new Set([30n, 100n]));
  expect(author.app.library.getState()).toMatchObject({ traces: [{ format: 'vcd' }], sessions: [{}] });
  await expectFreshNotes(author);

  await colleague.receive({ answer: (await send(author, 'signals')).bytes });
  expect(textsOf(colleague)).toEqual(all);
  await author.receive({ reply: (await send(colleague)).bytes });
  expect(textsOf(author)).toEqual(all);
});

test('the preset is whole while that fits a mail, and past the limit a smaller cut is offered', async () => {
  const sender = await appWith({ 'run.vcd': tickingVcd(20_000) });
  await sender.addSignals('top.clk');
  expect((await send(sender)).state.choice).toBe('whole');
  vi.spyOn(shareLimits, 'mail', 'get').mockReturnValue(10_000);
  vi.spyOn(shareLimits, 'file', 'get').mockReturnValue(20_000);
  expect((await send(sender)).state).toMatchObject({ choice: 'signals', status: 'ready' });
  const refused = await send(sender, 'whole');
  expect(refused.state.reason).toMatch(/the limit is 20 kB. Share less/);
  expect(refused.bytes).toBeUndefined();
});

test('closing the sheet sends nothing and leaves nothing', async () => {
  const { viewer, shared, services } = await annotated();
  await shareWaveform(viewer(), 'waveform');
  expect(shared).toEqual([]);
  expect(await services.sandbox.list()).toEqual([viewer().entry.id]);
});
