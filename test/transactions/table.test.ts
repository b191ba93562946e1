import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { Merged } from '../../src/domain/transactions/merged';
import { allBut, only } from '../../src/domain/transactions/subset';
import { exportCsv } from '../../src/state/decoders/exportCsv';
import { pickOnCanvas, showNextError, showOnCanvas } from '../../src/state/decoders/navigate';
import { sourcesOf } from '../../src/state/decoders/table';
import { placeCursor } from '../../src/state/waves/cursors';
import { axiBus, axiVcd, hangVcd, manyReadsVcd, read, readData, write, writeResponse } from './axi';
import { decode, labelOf } from './viewer';

const [first, second, failed, hung] = ['R 4000_0010 → 2a', 'R 4000_0014 → 1e05', 'W 4000_0ffc ← 01', 'R 4000_0024'];

test('the filter finds words and numbers however they are spelled', async () => {
  const { listed } = await decode(hangVcd);
  expect(await listed()).toEqual([[first, second, failed], [hung]]);
  expect(await listed('  CPU  Read ')).toEqual([[first, second], [hung]]);
  expect(await listed('unanswered')).toEqual([[], [hung]]);
  for (const filter of [
    'error',
    'slverr',
    '0x40000FFC',
    '4000_0ffc',
    "32'h4000_0ffc",
    '0x0000000040000ffc',
    'ＦＦＣ',
  ]) {
    expect(await listed(filter), filter).toEqual([[failed], []]);
  }
  for (const filter of ['read ffc', '.*', '(', '_']) expect(await listed(filter), filter).toEqual([[], []]);
});

test('any stretch of a merged list is that of all its parts, sorted by start', async () => {
  const total = 40;
  const [{ timeline }] = sourcesOf((await decode(manyReadsVcd(total))).context());
  const all = [...Array(total).keys()];
  const part = fc.record({ rows: fc.subarray(all), byExclusion: fc.boolean() });
  fc.assert(
    fc.property(fc.array(part, { maxLength: 5 }), fc.nat(120), fc.nat(80), (chosen, from, length) => {
      const parts = chosen.map(({ rows, byExclusion }, id) => ({
        source: { id, timeline },
        subset: byExclusion
          ? allBut(
              timeline.transactions,
              total,
              all.filter((row) => !rows.includes(row)),
            )
          : only(timeline.transactions, rows),
      }));
      const sorted = sortBy(
        chosen.flatMap(({ rows }, id) => rows.map((row) => ({ id, row }))),
        ['row'],
      );
      const merged = new Merged(parts);
      const entries = merged.slice(from, from + length);
      expect(entries.map(({ source: { id }, row }) => ({ id, row }))).toEqual(sorted.slice(from, from + length));
      entries.forEach((_, offset) => expect(merged.indexOf(merged.at(from + offset))).toBe(from + offset));
    }),
  );
});

test('showing a transaction centres it, and zooms in if it is too narrow to read', async () => {
  const { viewer, table, drawings } = await decode(manyReadsVcd(2000));
  drawings(300);
  showOnCanvas(viewer(), table().getState().answered.at(1000));
  const { zoomStart, zoomEnd, cursorA } = viewer().tab.view;
  expect([cursorA, (zoomStart + zoomEnd) / 2n]).toEqual([20_010n, 20_015n]);
  expect(drawings(300)[0].labels.map(({ text }) => text)).toContain('R fa0 → 06');
});

test('a tap on an overlay picks the transaction in that lane, and offers the table', async () => {
  const vcd = axiVcd([{ ...read(0x10), ...write(0x20, 7) }, {}, { ...readData(5), ...writeResponse() }]);
  const { app, viewer, table } = await decode(vcd);
  for (const [y, label] of [
    [10, 'R 10 → 05'],
    [35, 'W 20 ← 07'],
  ]) {
    await placeCursor(viewer(), 'cursorA', { time: 8n, reach: 3, y });
    pickOnCanvas(viewer(), y);
    expect(labelOf(table().getState().picked)).toBe(label);
    expect(app.notice.getState()).toMatchObject({ message: label, action: { title: 'Show in Table' } });
  }
});

test('Next Error visits every error and unanswered request of every decoder, and starts over', async () => {
  const { viewer, table } = await decode(hangVcd, [axiBus, { ...axiBus, name: 'twin' }]);
  const visits = Array.from({ length: 5 }, () => {
    showNextError(viewer());
    return `${viewer().tab.view.cursorA} ${table().getState().picked.source.name}`;
  });
  expect(visits).toEqual(['90 cpu', '90 twin', '130 cpu', '130 twin', '90 cpu']);
});

test('the CSV file holds the filtered rows, and nothing that a spreadsheet would run or convert', async () => {
  const { viewer, table, shared } = await decode(hangVcd, [{ ...axiBus, name: '=总线("a",\n1)' }]);
  table().setState({ filter: 'read' });
  await exportCsv(viewer());
  const name = `"'=总线(""a"",\n1)"`;
  expect(shared).toMatchObject([{ name: 'bus.csv', mimeType: 'text/csv' }]);
  expect(Buffer.from(shared[0].bytes).toString().split('\r\n')).toEqual([
    '\ufeffStart (ns),End (ns),Decoder,Type,Address,Data,Text,Status,Reason',
    `10,30,${name},read,0x40000010,0x0000002a,,ok,`,
    `50,70,${name},read,0x40000014,0x00001e05,,ok,`,
    `130,160,${name},read,0x40000024,,,unanswered,`,
    '',
  ]);
});
