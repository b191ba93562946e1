import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { newSignalRow, sessionSchema } from '../../src/domain/session/model';
import { distinguisher } from '../../src/domain/session/rowNames';
import { clearCanvas } from '../../src/state/commands/editing';
import { addMarker } from '../../src/state/commands/measuring';
import * as rows from '../../src/state/commands/rows';
import { addDecoder } from '../../src/state/decoders/edits';
import { dropSelected } from '../../src/state/rows/drag';
import { showRowMenu } from '../../src/state/rows/menu';
import { pressRow } from '../../src/state/waves/pressRow';
import { revealRow } from '../../src/state/waves/view';
import { manySignalsVcd } from '../canvas/fixture';
import { scopedNames, scopedVcd } from './fixture';
import { showRows } from './viewer';

const names = (count) => range(count).map((index) => `s${index}`);

/** `s0 g(s1 s2) s3`, each row 44 pixels high. */
async function showGroup() {
  const view = await showRows(manySignalsVcd(4), names(4));
  view.select('s2', 's1');
  await view.run(rows.group, 'g');
  return view;
}

test('groups nest, close, are renamed and come apart', async () => {
  const { viewer, select, run, row, outline, captions } = await showGroup();
  select('g', 's2', 's3');
  await run(rows.group, 'outer');
  expect(outline()).toBe('s0 outer(g(s1 s2) s3)');
  await pressRow(viewer(), row('g'));
  expect(captions().map(({ name }) => name)).toEqual(['s0', 'outer', 'g', 's3']);
  await run(rows.rename, '总线');
  expect(outline()).toBe('s0 总线(g(s1 s2) s3)');
  await run(rows.ungroup);
  expect(outline()).toBe('s0 g(s1 s2) s3');
});

test('Move Down visits every place, and Move Up retraces them', async () => {
  const { select, run, outline } = await showGroup();
  const places = [
    's0 g(s1 s2) s3',
    'g(s0 s1 s2) s3',
    'g(s1 s0 s2) s3',
    'g(s1 s2 s0) s3',
    'g(s1 s2) s0 s3',
    'g(s1 s2) s3 s0',
  ];
  select('s0');
  for (const [command, route] of [
    [rows.moveDown, places],
    [rows.moveUp, places.toReversed()],
  ]) {
    for (const place of [...route.slice(1), route.at(-1)]) {
      await run(command);
      expect(outline()).toBe(place);
    }
  }
});

test.each([
  [['s3'], -50, 's3 s0 g(s1 s2)'],
  [['s3'], 80, 's0 g(s3 s1 s2)'],
  [['s3', 's0'], 170, 'g(s1 s2 s0 s3)'],
  [['s1'], 180, 's0 g(s2) s1 s3'],
  [['g'], 900, 's0 s3 g(s1 s2)'],
  [['g'], 120, 's0 g(s1 s2) s3'],
  [['s0', 's3'], 900, 'g(s1 s2) s0 s3'],
])('%j dropped at %i gives %s', async (selected, y, expected) => {
  const { viewer, select, outline } = await showGroup();
  select(...selected);
  dropSelected(viewer(), y);
  expect(outline()).toBe(expected);
});

test('a closed group is stepped over, and opens for a row dropped on it', async () => {
  const { viewer, select, run, outline } = await showGroup();
  await run(rows.toggleGroup);
  select('s0');
  await run(rows.moveDown);
  expect(outline()).toBe('g(s1 s2) s0 s3');
  dropSelected(viewer(), 22);
  expect(outline()).toBe('g(s0 s1 s2) s3');
  expect(viewer().tab.view.collapsedGroups).toEqual([]);
});

test('after Select Several, taps add and take away until none is left', async () => {
  const { viewer, select, run, row } = await showGroup();
  const tapAll = async (...tapped) => {
    for (const name of tapped) await pressRow(viewer(), row(name));
    return viewer().tab.view.selectedRows;
  };
  select('s0');
  await run(rows.selectSeveral);
  expect(await tapAll('g', 's3', 's0')).toEqual([row('g').id, row('s3').id]);
  expect(await tapAll('g', 's3', 's1', 's2')).toEqual([row('s2').id]);
});

test('the menu offers what suits the rows, and acts on all that are selected', async () => {
  const { viewer, select, run, row, shown } = await showRows(scopedVcd, scopedNames);
  const menuOf = async (name) => {
    await showRowMenu(viewer(), row(name));
    return shown.at(-1).items.map(({ title }) => title);
  };
  expect(await menuOf('down')).toEqual(expect.arrayContaining(['Format', 'Analog', 'Colour', 'Remove', 'Group']));
  expect(await menuOf('clk')).not.toContain('Analog');
  select('clk', 'up');
  expect(await menuOf('up')).not.toContain('Rename');
  expect(shown.at(-1).title).toBe('2 rows');
  await run(rows.colour, 'Violet');
  expect(['clk', 'down', 'up'].map((name) => row(name).colour)).toEqual(['violet', null, 'violet']);
});

test('Clear Canvas keeps markers, the view and a decoder inside a group', async () => {
  const { viewer, select, run, outline } = await showGroup();
  addDecoder(viewer(), { name: 'bus', protocol: 'uart', roles: {}, params: {} });
  select('g', 'bus');
  await run(rows.group, 'outer');
  await run(addMarker);
  const { view } = viewer().tab;
  await run(clearCanvas);
  expect(outline()).toBe('bus');
  expect(viewer().tab.content.markers).toHaveLength(1);
  expect(viewer().tab.view).toBe(view);
});

test('a row that is revealed opens the groups around it', async () => {
  const { viewer, run, row } = await showGroup();
  await run(rows.toggleGroup);
  await run(rows.group, 'outer');
  await run(rows.toggleGroup);
  expect(viewer().tab.view.collapsedGroups).toHaveLength(2);
  revealRow(viewer(), row('s2').id);
  expect(viewer().tab.view.collapsedGroups).toEqual([]);
});

test('an added signal is scrolled into view', async () => {
  const { viewer, addSignals } = await showRows(manySignalsVcd(31), names(30));
  await addSignals('top.s30');
  expect(viewer().tab.view.scrollY).toBe(31 * 44 - 440);
});

/** A bar stands where a narrow column cuts first. */
test.each([
  ['tb.cpu.valid tb.dma.valid tb.clk tb.clk', 'cpu.valid dma.valid clk clk'],
  ['tb.c0.alu.q tb.c1.alu.q', 'c0.q c1.q'],
  ['c0.alu.q c1.alu.q c0.fpu.q', 'c0.alu.q c1.alu.q fpu.q'],
  ['q tb.q', 'q tb.q'],
  ['t.mem_axi_wvalid t.mem_axi_wready t.memory', 'mem_axi_|wvalid mem_axi_|wready memory'],
  ['t.registerFile[10] t.registerFile[11]', 'register|File[10] register|File[11]'],
])('%s are told apart as %s', (paths, expected) => {
  const signals = paths.split(' ').map((path) => newSignalRow(path.split('.'), 'hex'));
  const told = signals.map(distinguisher(signals)).map(({ scope, sharedLength }, index) => {
    const name = signals[index].path.at(-1);
    return (scope && `${scope}.`) + [name.slice(0, sharedLength), name.slice(sharedLength)].filter(Boolean).join('|');
  });
  expect(told.join(' ')).toBe(expected);
});

test('a session written by hand needs only kinds, names and paths for its rows', () => {
  const group = { kind: 'group', name: 'g', rows: [{ kind: 'signal', path: ['top', 'a'] }, { kind: 'comment' }] };
  const tab = { id: 't', title: '', content: { rows: [group] }, view: { zoomStart: '0', zoomEnd: '9' } };
  const { tabs } = sessionSchema.parse({ id: '', traceId: '', name: '', activeTabId: 't', tabs: [tab], updatedAt: 0 });
  const [signal, blank] = tabs[0].content.rows[0].rows;
  expect(signal).toEqual({ ...newSignalRow(['top', 'a'], 'hex'), id: expect.any(String) });
  expect(blank).toEqual({ kind: 'comment', text: '', id: expect.not.stringMatching(signal.id) });
});
