import { assert, asyncProperty, array, constantFrom, string, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';

import { parseSaveFile } from '../../src/domain/gtkwave/parse';
import { newSession, sessionSchema } from '../../src/domain/session/model';
import { importTab } from '../../src/state/gtkwave/importTab';
import { openVcd } from '../support/engine';
import { header, session, states, vcd } from './files';
import { imported, namesAndValues } from './fixture';

const asWindowsSaves = (text) => `\ufeff${text.replaceAll('\n', ' \r\n')}`;

test.each([String, asWindowsSaves])('brings the view that was saved (%#)', async (save) => {
  const started = await imported(save(session), { 'states.txt': save(states) });
  const { tab, session: stored } = started.viewer();
  expect(started.shown).toEqual([]);
  expect(stored.sourceGtkw).toBe('view.gtkw');
  expect(tab.content).toMatchObject({
    markers: [{ label: 'fault here', time: 400n }],
    rows: [
      { path: ['top', 'clk'], colour: 'yellow' },
      { name: '制御', rows: [{ colour: null }, { format: 'udec', colour: 'red' }, { rows: [{ format: 'hex' }] }] },
      { kind: 'comment', text: '' },
      { kind: 'comment', text: 'Curves' },
      { analog: 'fixed', fracBits: 8, unsigned: false, height: 88 },
    ],
  });
  const collapsedGroups = [tab.content.rows[1].rows[2].id];
  expect(tab.view).toMatchObject({
    zoomStart: 100n,
    zoomEnd: 612n,
    cursorA: 200n,
    openScopes: [['top']],
    collapsedGroups,
  });
  expect(await namesAndValues(started)).toEqual(expect.arrayContaining(['state=実行中', 'bytes in=10', 'sample=1.5']));
});

test('selects, joins, inverts and reverses bits', async () => {
  const rows = {
    '@28\n(4)top.data[7:0]': 'data[3]=1',
    '(0)top.up[0:3]': 'up[0]=1',
    '(0)top.data[3:0]': 'data[3]=1',
    'top.high[4]': 'high[4]=1',
    '#{two words} top.clk (0)top.state[1:0] top.\\odd.name': 'two words=101',
    '#{top.state[1:0]} top.state[1] top.state[0]': 'state=01',
    ':pair top.clk 0 40 top.clk 0 0': 'pair=01',
    '@68\ntop.up[0:3]': 'up=0111',
    '@a8\n+back top.up[0:3]': 'back=0001',
  };
  const started = await imported(header + Object.keys(rows).join('\n'));
  expect(await namesAndValues(started)).toEqual(Object.values(rows));
  expect(started.viewer().tab.content.rows[5].parts).toBeNull();
});

test('finds names as other simulators spell them, and by pattern', async () => {
  const { viewer, skipped } = await imported(`${header}TOP.Data[7:0]\ntop.top.clk\ntop.up\ntop.s.*e$\nTOP\\.cou*`);
  expect(viewer().tab.content.rows.map(({ path }) => path[1])).toEqual([
    'data',
    'clk',
    'up',
    'state',
    'sample',
    'count',
  ]);
  expect(skipped).toEqual([]);
});

test('lists all that it skips, and marks the rows whose meaning is lost', async () => {
  const lines = ['*-5.0 100 99000', '[color] 1', 'top.gone', 'top.clk', '[future] 1', '@2g', '#{cat} top.clk top.lost'];
  lines.push('\\(a*\\)*b', '>50', 'top.up', '>0', '@4022', '^>1 /bin/decode', 'top.data', '@2000022', 'top.high');
  lines.push('@10000022', 'top.count', '@2028', '^1 states.txt', 'top.state', '!100000@@', '?"0001', 'top.up', '!!');
  const { viewer, skipped } = await imported(lines.join('\n'));
  expect(skipped).toEqual([
    'unmatchedSignal top.gone',
    'unmatchedSignal top.lost',
    'unsupportedPattern \\(a*\\)*b',
    'timeShift top.up',
    'processFilter top.data',
    'unsupportedFormat top.high',
    'transactionFilter top.count',
    'missingFilter states.txt',
    'outsideTrace 99 ns A',
    'unknownDirective [future] 1',
    'unreadableLine @2g',
    'savedSearch !100000@@',
  ]);
  const { rows } = viewer().tab.content;
  const caveats = [null, 'timeShift', 'processFilter', 'unsupportedFormat', 'transactionFilter', 'missingFilter'];
  expect(rows.map(({ caveat }) => caveat)).toEqual(caveats);
  expect(rows[0].colour).toBeNull();
});

test('keeps the rows of unbalanced groups, and the bits of a vector only if they were on show', async () => {
  const expanded = (flags) => `@${flags}\ntop.state[1:0]\n@28\n(0)top.state[1:0]\n@1001200\n-group_end\n`;
  const { viewer } = await imported(`@1000200\n-stray\n@800200\n-open\n${expanded('c00022')}${expanded('800022')}`);
  const rows = ['state', 'state', 'state[1]'].map((name) => ({ path: ['top', name] }));
  expect(viewer().tab.content.rows).toMatchObject([{ name: 'open', rows }]);
});

test('any lines give a session that can be stored, with its view inside the trace', async () => {
  const trace = await openVcd(vcd);
  const starts = constantFrom(...'@*>^-+#:(!', '[timestart] ', '[size] ', '[fpshift_count] ', '[color] ', '*-1e9 ', '');
  const ends = constantFrom('top.data', '-5', '9'.repeat(24), '40008000', '800200', '{a} top.level top.clk', '');
  const line = tuple(starts, ends, string({ maxLength: 2 })).map((parts) => parts.join(''));
  await assert(
    asyncProperty(array(line, { maxLength: 30, size: 'max' }), async (lines) => {
      const { tab } = await importTab(trace, parseSaveFile(lines.join('\n')), new Map(), 'any');
      z.encode(sessionSchema, newSession('trace', 'any', tab));
      const { zoomStart, zoomEnd } = tab.view;
      expect(0n <= zoomStart && zoomStart < zoomEnd && zoomEnd <= 1000n).toBe(true);
    }),
  );
});
