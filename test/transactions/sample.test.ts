import { expect, test } from 'vitest';

import { decodeBus, detectBuses } from '../../src/domain/decoders';
import { fitLabels } from '../../src/domain/scene/labels';
import { busKey, busOf } from '../../src/domain/session/decoderRows';
import { signalRows } from '../../src/domain/session/rows';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { openFile } from '../support/engine';
import { startDecoding } from './viewer';

/** Of the waves, on a phone. */
const width = 270;

async function troublesIn(run) {
  const trace = await openFile(`sample/${run}.fst`);
  const found = [];
  for (const bus of await detectBuses(trace)) {
    const { count, errorCount, unanswered } = await decodeBus(trace, bus);
    expect(count).toBeGreaterThan(20);
    found.push(`${bus.protocol} ${errorCount} ${unanswered.length}`);
  }
  return found.sort();
}

async function openSample() {
  const started = await startDecoding();
  await receiveSample(started.app);
  return started;
}

/** Each decoder's labels that a phone shows whole. */
async function readableLabels({ settled, drawings, viewer }) {
  await settled();
  return drawings(width).map(({ labels, origin, unitsPerPixel }) => {
    const placement = { x: Number(origin - viewer().tab.view.zoomStart) / unitsPerPixel, stretch: 1 };
    const texts = fitLabels(labels, placement, { left: 0, width }).map(({ text }) => text);
    return texts.filter((text) => text.length > 3 && !text.endsWith('…'));
  });
}

test('the failing run has one error on each side of the bridge, and one hang', async () => {
  expect(await troublesIn('failing')).toEqual(['apb 1 0', 'axi4lite 1 1', 'i2c 0 0', 'spi 0 0', 'uart 0 0']);
});

test('the fixed run is healthy', async () => {
  expect(await troublesIn('fixed')).toEqual(['apb 0 0', 'axi4lite 0 0', 'i2c 0 0', 'spi 0 0', 'uart 0 0']);
});

test('the first tab has readable boxes for five buses on a phone', async () => {
  const labels = await readableLabels(await openSample());
  expect(labels.map(({ length }) => length > 0)).toEqual(Array(5).fill(true));
});

test('its decoders are the ones that detection proposes, so Add Decoder shows them as added', async () => {
  const { viewer, decoders } = await openSample();
  const detected = await detectBuses(viewer().trace);
  expect(decoders().map(busOf).map(busKey).sort()).toEqual(detected.map(busKey).sort());
});

test('the second tab shows the error and the hang, and no tab names a signal that is missing', async () => {
  const sample = await openSample();
  const { session, store, trace } = sample.viewer();
  store.setState({ session: { ...session, activeTabId: session.tabs[1].id } });
  expect((await readableLabels(sample))[0].join()).toMatch(/SLVERR.*never accepted/);
  const paths = session.tabs.flatMap(({ content }) => signalRows(content.rows)).map(({ path }) => path);
  expect(await trace.hierarchy.resolve(paths)).not.toContain(null);
});

test('opening the sample again keeps the work and duplicates nothing', async () => {
  const { app, viewer, services } = await openSample();
  viewer().edit('', ({ rows }) => rows.splice(1));
  await receiveSample(app);
  expect(viewer().tab.content.rows).toHaveLength(1);
  expect(app.library.getState()).toMatchObject({ traces: [{ isSample: true }], sessions: [{}] });
  expect(await services.sandbox.list()).toHaveLength(1);
});
