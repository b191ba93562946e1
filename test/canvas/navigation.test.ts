import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { placeCursor, stepToEdge } from '../../src/state/waves/cursors';
import { centreOn, revealRow, selectNeighbour, zoomBy, zoomTo } from '../../src/state/waves/view';
import { galleryVcd, manySignalsVcd } from './fixture';
import { openViewer } from './viewer';

async function shown(vcd, names) {
  const viewer = await openViewer(vcd, names);
  viewer.look();
  await viewer.caughtUp();
  return { ...viewer, view: () => viewer.context().tab.view };
}

test.each([
  [8n, 10n],
  [10n, 10n],
  [13n, 10n],
  [14n, 14n],
  [27n, 30n],
])('a cursor aimed at %d lands on %d of the touched row', async (time, landed) => {
  const { context, view } = await shown(galleryVcd, ['clk', 'valid']);
  await placeCursor(context(), 'cursorA', { time, reach: 3, y: 50 });
  expect(view()).toMatchObject({ cursorA: landed, selectedRows: ['valid'] });
});

test('quick steps each reach another edge: of the selected rows, else of all', async () => {
  const { app, context, view } = await shown(galleryVcd, ['clk', 'valid']);
  await Promise.all(range(3).map(() => stepToEdge(context(), 'next')));
  expect(view().cursorA).toBe(15n);
  context().setView({ selectedRows: ['valid'], zoomStart: 10n, zoomEnd: 20n });
  await stepToEdge(context(), 'next');
  expect(view()).toMatchObject({ cursorA: 30n, zoomStart: 25n, zoomEnd: 35n });
  await stepToEdge(context(), 'next');
  expect([view().cursorA, app.notice.getState().message]).toEqual([30n, 'No later edge']);
  await stepToEdge(context(), 'previous');
  expect(view().cursorA).toBe(10n);
});

test('moves stay within the trace and the zoom limits', async () => {
  const { context, view } = await shown(galleryVcd, ['clk']);
  zoomTo(context(), { start: 50n, end: 50n });
  expect(view()).toMatchObject({ zoomStart: 48n, zoomEnd: 52n });
  centreOn(context(), 100n);
  expect(view()).toMatchObject({ zoomStart: 96n, zoomEnd: 100n });
  zoomBy(context(), 0.001);
  context().setView({ cursorA: 20n });
  zoomBy(context(), 2);
  expect(view()).toMatchObject({ zoomStart: 10n, zoomEnd: 60n });
});

test('a row is revealed by the least scrolling', async () => {
  const names = range(40).map((index) => `s${index}`);
  const { context, view } = await shown(manySignalsVcd(40), names);
  revealRow(context(), 's7');
  expect(view().scrollY).toBe(0);
  revealRow(context(), 's20');
  expect(view().scrollY).toBe(13 * 44);
  selectNeighbour(context(), -1);
  selectNeighbour(context(), -1);
  expect(view()).toMatchObject({ selectedRows: ['s12'], scrollY: 12 * 44 });
});
