import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { colours, newId } from '../../src/domain/fields';
import { parseFilter } from '../../src/domain/filters/filter';
import { parseSaveFile } from '../../src/domain/gtkwave/parse';
import { baseFormats, newCommentRow, newGroupRow, newSignalRow, newTab } from '../../src/domain/session/model';
import { allRows } from '../../src/domain/session/rows';
import { runCommand } from '../../src/state/commands/command';
import { exportGtkwave } from '../../src/state/commands/gtkwave';
import { exportTab } from '../../src/state/gtkwave/exportTab';
import { importTab } from '../../src/state/gtkwave/importTab';
import { startTestApp } from '../support/app';
import { openVcd } from '../support/engine';
import { vcdOf } from '../support/vcd';
import { session, states, vcd } from './files';
import { imported } from './fixture';

const filters = [
  { id: 'one', name: 'my states.txt', entries: parseFilter(states) },
  { id: 'two', name: 'my states.txt', entries: [['0a', 'ten']] },
];

const label = fc
  .string({ unit: fc.constantFrom(...'aZ9 -#@[]*^"\\波é🙂'), minLength: 1 })
  .map((text) => text.trim())
  .filter(Boolean);
const pathOf = (...names) => fc.constantFrom(...names).map((name) => ['top', name]);
const format = fc.constantFrom(...baseFormats);
const height = fc.integer({ min: 2, max: 20 }).map((halves) => halves * 22);
const part = fc.oneof(
  fc.record({ path: pathOf('data', 'up', 'high', 'count'), bit: fc.nat(3), inverted: fc.boolean() }),
  fc.record({ path: pathOf('clk', '\\odd.name'), bit: fc.constant(null), inverted: fc.boolean() }),
);
const source = fc.oneof(
  fc.record({ path: pathOf('clk', 'state', 'up', 'level', 'count', '\\odd.name', 'high', 'stamp'), format }),
  fc.record({ path: label.map((name) => ['top', name]), parts: fc.array(part, { minLength: 2 }), format }),
  fc.nat(3).map((bit) => ({ path: ['top', `up[${3 - bit}]`], parts: [{ path: ['top', 'up'], bit, inverted: false }] })),
  fc.record({
    path: pathOf('data'),
    format,
    enumerated: fc.constant(true),
    enumFilterId: fc.constantFrom('one', 'two'),
  }),
  fc.record({ path: pathOf('count', 'stamp'), analog: fc.constant('float'), format: fc.constant('bin'), height }),
  fc
    .record({ path: pathOf('sample', 'level'), fracBits: fc.nat(16), unsigned: fc.boolean(), height })
    .map((curve) => ({ ...curve, analog: 'fixed', format: curve.unsigned ? 'udec' : 'sdec' })),
);
const style = fc.record({
  alias: fc.option(label),
  colour: fc.option(fc.constantFrom(...colours)),
  inverted: fc.boolean(),
  reversed: fc.boolean(),
});
const { rows } = fc.letrec((tie) => ({
  rows: fc.array(tie('row'), { maxLength: 5 }),
  row: fc.oneof(
    { maxDepth: 3 },
    fc.tuple(source, style).map((fields) => Object.assign(newSignalRow([], 'hex'), ...fields)),
    fc.option(label, { nil: '' }).map(newCommentRow),
    fc.tuple(label, tie('rows')).map(([name, members]) => newGroupRow(name, members)),
  ),
}));
const time = fc.bigInt(0n, 1000n);
const views = fc.record({
  rows,
  markers: fc.array(fc.record({ label, time }), { maxLength: 26 }),
  cursorA: fc.option(time),
  ends: fc.uniqueArray(time, { minLength: 2, maxLength: 2 }).map((ends) => ends.sort((a, b) => Number(a - b))),
  openScopes: fc.constantFrom([], [['top']]),
});

/** An id gives way to whether it is that of a closed group. */
function comparable({ content, view }) {
  const plain = (key, value) => {
    if (key === 'id') return view.collapsedGroups.includes(value);
    return typeof value === 'bigint' ? String(value) : value;
  };
  return JSON.parse(JSON.stringify({ content, view: { ...view, collapsedGroups: undefined } }, plain));
}

test('export and then import gives the same view', async () => {
  const trace = await openVcd(vcd);
  const roundTrip = fc.asyncProperty(views, async ({ rows, markers, ends: [zoomStart, zoomEnd], ...view }) => {
    const tab = newTab('any', trace);
    const closed = allRows(rows).filter(({ kind }, index) => kind === 'group' && index % 2 === 0);
    Object.assign(tab.content, { rows, markers: markers.map((marker) => ({ id: newId(), ...marker })) });
    Object.assign(tab.view, view, { zoomStart, zoomEnd, collapsedGroups: closed.map(({ id }) => id) });

    const [saveFile, ...others] = await exportTab(trace, tab, filters, 'run.vcd');
    const filterIn = (text) => filters.find(({ entries }) => String(entries) === String(parseFilter(text)));
    const named = new Map(others.map(({ name, text }) => [name, filterIn(text)]));
    const back = await importTab(trace, parseSaveFile(saveFile.text), named, 'any');
    expect(back.skipped).toEqual([]);
    expect(comparable(back.tab)).toEqual(comparable(tab));
  });
  await fc.assert(roundTrip, { numRuns: 300 });
});

test('spells names as GTKWave does, and an integer both ways', async () => {
  const trace = await openVcd(vcd);
  const tab = newTab('any', trace);
  tab.content.rows = ['clk', 'up', 'level', 'stamp'].map((name) => newSignalRow(['top', name], 'hex'));
  const [{ text }] = await exportTab(trace, tab, [], 'run.vcd');
  expect(text.match(/^top.*/gm)).toEqual(['top.clk', 'top.up[0:3]', 'top.level', 'top.stamp', 'top.stamp[63:0]']);
});

test('no name or label can start a line that has GTKWave run a program', async () => {
  const trace = await openVcd(vcd);
  const tab = newTab('any', trace);
  tab.content.rows = [newCommentRow('note\n^>1 program'), newSignalRow(['^>1 program'], 'hex')];
  const [{ text }] = await exportTab(trace, tab, [], 'run.vcd');
  expect(text).not.toMatch(/^\s*\^/m);
});

test('shares a lone file, or a zip when there are filters', async () => {
  const { app, shared, receive, services, viewer } = await imported(session, { 'states.txt': states });
  await runCommand(app, exportGtkwave);
  await receive({ 'run.vcd': vcd, 'plain.gtkw': '@28\ntop.clk' });
  await runCommand(app, exportGtkwave);

  expect(shared.map(({ name }) => name)).toEqual(['run.gtkw.zip', 'run.gtkw']);
  const entries = await new ZipReader(new Uint8ArrayReader(shared[0].bytes)).getEntries();
  expect(entries.map(({ filename }) => filename)).toEqual(['run.gtkw', 'states.txt']);
  expect(parseFilter(await entries[1].getData(new TextWriter()))).toEqual(parseFilter(states));
  expect(await services.sandbox.list()).toEqual([viewer().entry.id]);
});

test('its own zip imports as it is, filters and all', async () => {
  const sender = await imported(session, { 'states.txt': states });
  await runCommand(sender.app, exportGtkwave);

  const { app, receive, viewer, shown } = await startTestApp();
  await receive({ 'run.vcd': vcd, 'run.gtkw.zip': sender.shared[0].bytes });
  expect(shown).toEqual([]);
  expect(await app.storage.filters.all()).toMatchObject([{ name: 'states.txt', entries: parseFilter(states) }]);
  const outline = ({ tab }) => allRows(tab.content.rows).map((row) => [row.kind, Boolean(row.enumFilterId)]);
  expect(outline(viewer())).toEqual(outline(sender.viewer()));
});

test('names the bits of a joined bus as its pieces are declared, and reads them back', async () => {
  const declared = ['wire 1 a d [2]', 'wire 1 b d [1]', 'wire 1 c d [0]', 'wire 2 e p [3:2]', 'wire 2 f p [1:0]'];
  const trace = await openVcd(vcdOf(declared, '#0\n1a\n0b\n1c\nb10 e\nb01 f\n#10'));
  const tab = newTab('any', trace);
  const parts = [2, 0].flatMap((bit) => ['d', 'p'].map((name) => ({ path: ['top', name], bit, inverted: false })));
  const [d, p, mixed] = ['d', 'p', 'mixed'].map((name) => newSignalRow(['top', name], 'hex'));
  tab.content.rows = [d, p, { ...mixed, parts }];

  const [{ text }] = await exportTab(trace, tab, [], 'run.vcd');
  expect(text.match(/^(top|#).*/gm)).toEqual([
    'top.d[2:0]',
    '#{top.p[3:0]} (0)top.p[3:2] (1)top.p[3:2] (0)top.p[1:0] (1)top.p[1:0]',
    '#{mixed} top.d[2] (1)top.p[3:2] top.d[0] (1)top.p[1:0]',
  ]);
  const back = await importTab(trace, parseSaveFile(text), new Map(), 'any');
  const bitsOfP = [3, 2, 1, 0].map((bit) => ({ path: p.path, bit }));
  expect(back.tab.content.rows).toMatchObject([{ path: d.path, parts: null }, { parts: bitsOfP }, { parts }]);
});
