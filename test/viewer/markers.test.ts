import { expect, test } from 'vitest';

import { clearCanvas, redo, undo } from '../../src/state/commands/editing';
import { addMarker, nextMarker, previousMarker } from '../../src/state/commands/measuring';
import { dropMarker } from '../../src/state/measure/markers';
import { openFromLibrary } from '../../src/state/workspace/open';
import { openCounter } from './support';

async function withMarkersAt(...times) {
  const opened = await openCounter();
  for (const cursorA of times) {
    opened.viewer().setView({ cursorA });
    await opened.run(addMarker);
  }
  const markers = () => opened.viewer().tab.content.markers.map(({ label, time }) => `${label} ${time}`);
  return { ...opened, markers };
}

test('a marker goes at cursor A, or without one in the middle of the view', async () => {
  const { viewer, run, markers } = await withMarkersAt(30n);
  viewer().setView({ cursorA: null, zoomStart: 100n, zoomEnd: 300n });
  await run(addMarker);
  expect(markers()).toEqual(['M1 30', 'M2 200']);
});

test('adding, renaming and moving are one undo entry each', async () => {
  const { viewer, run, answers, choose, markers } = await withMarkersAt(30n);
  answers.prompt = () => '复位 해제';
  await run(addMarker);
  await choose('Rename Marker');
  await dropMarker(viewer(), viewer().tab.content.markers[0], { time: 75n, reach: 0, y: null });
  expect(markers()).toEqual(['复位 해제 75']);
  for (const before of [['复位 해제 30'], ['M1 30'], []]) {
    await run(undo);
    expect(markers()).toEqual(before);
  }
  await run(redo);
  expect(markers()).toEqual(['M1 30']);
});

test('removing a marker offers Undo on the spot', async () => {
  const { app, run, choose, markers } = await withMarkersAt(30n, 50n);
  await run(addMarker);
  await choose('Remove Marker');
  expect(markers()).toEqual(['M1 30']);
  expect(app.notice.getState().message).toBe('Removed marker M2');
  app.notice.getState().action.run();
  expect(markers()).toEqual(['M1 30', 'M2 50']);
});

test('markers are visited in order of time, and the view follows', async () => {
  const { app, viewer, run } = await withMarkersAt(1500n, 0n, 700n);
  viewer().setView({ cursorA: null, zoomStart: 0n, zoomEnd: 100n });
  for (const time of [0n, 700n, 1500n, 1500n]) {
    await run(nextMarker);
    expect(viewer().tab.view.cursorA).toBe(time);
  }
  expect(app.notice.getState().message).toBe('No later marker');
  await run(previousMarker);
  expect(viewer().tab.view).toMatchObject({ cursorA: 700n, zoomStart: 650n, zoomEnd: 750n });
});

test('markers outlast Clear Canvas and reopening', async () => {
  const { app, viewer, run, markers } = await withMarkersAt(30n);
  await run(clearCanvas);
  await openFromLibrary(app, viewer().entry);
  expect(markers()).toEqual(['M1 30']);
});
