// After a change of look, run with UPDATE_PICTURES=1 and look at the files that changed.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { newCommentRow, newGroupRow } from '../../src/domain/session/model';
import { sceneOf } from '../../src/state/waves/waves';
import { createKit, recordFrame } from '../../src/ui/canvas/skiaPainter';
import { hasGlyphs, SkiaScenes } from '../../src/ui/canvas/skiaScene';
import { themes } from '../../src/ui/theme/themes';
import { curvesVcd } from '../rows/fixture';
import { loadSkia } from '../support/skia';
import { loadWorklet } from '../support/worklets';
import { clock, gallery, galleryVcd, signal, vcdOfSignals } from './fixture';
import { openViewer, stage } from './viewer';

const { skia, font } = await loadSkia();

async function paint({ look, caughtUp, context }, { theme = 'dark', range = undefined, record = recordFrame } = {}) {
  const frame = look(range);
  await caughtUp();
  const { scene } = new SkiaScenes(skia, font).next(sceneOf(context()));
  const surface = skia.Surface.Make(stage.left + stage.width, stage.height);
  surface.getCanvas().drawPicture(record(createKit(skia, font, themes[theme]), scene, frame));
  return surface.makeImageSnapshot();
}

function expectPicture(image, name) {
  const path = join(__dirname, 'pictures', `${name}.png`);
  if (process.env.UPDATE_PICTURES) writeFileSync(path, image.encodeToBytes());
  const expected = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(readFileSync(path))).readPixels();
  expect(image.readPixels().filter((channel, index) => channel !== expected[index]).length).toBe(0);
}

async function openGallery() {
  const viewer = await openViewer(galleryVcd, Object.keys(gallery));
  viewer.workspace.setView({ cursorA: 10n, cursorB: 30n, selectedRows: ['valid'] });
  return viewer;
}

test.each(['dark', 'light'])('every kind of value, in the %s theme', async (theme) => {
  expectPicture(await paint(await openGallery(), { theme }), `gallery-${theme}`);
});

test('painting needs only worklets, as on a phone’s UI thread', async () => {
  const record = loadWorklet(join(__dirname, '../../src/ui/canvas/skiaPainter.ts'), 'recordFrame');
  expectPicture(await paint(await openGallery(), { record }), 'gallery-dark');
});

test('dense regions, a glitch, a coloured row and a dump-off gap', async () => {
  const clk = clock(2, 7000);
  clk.changes.push([3001, 'x'], [5001, 'z']);
  const glitch = signal('wire 1', { 0: '0', 2000: '1', 2001: '0' });
  const bus = signal('wire 8', { 0: 'b1', 4000: 'bx', 4001: 'b10' });
  const gap = '$dumpoff xc0 xc1 bx c2 $end\n#9000\n$dumpon 0c0 1c1 b11 c2 $end\n#10000\n';
  const viewer = await openViewer(vcdOfSignals({ clk, glitch, bus }, 7000) + gap, ['clk', 'glitch', 'bus']);
  viewer.workspace.edit('', ({ rows }) => (rows[2].colour = 'violet'));
  expectPicture(await paint(viewer), 'dense');
});

test('single femtoseconds past 2^53, with both cursors on one edge', async () => {
  const start = 2n ** 53n;
  const pulse = signal('wire 1', { 0: '0', [`${start + 1n}`]: '1', [`${start + 2n}`]: '0' });
  const viewer = await openViewer(vcdOfSignals({ pulse }, 2n * start, '1fs'), ['pulse']);
  viewer.workspace.setView({ cursorA: start + 1n, cursorB: start + 1n });
  expectPicture(await paint(viewer, { range: { start, end: start + 5n } }), 'femtoseconds');
});

test('fixed-point, float and real curves with their gaps, and a dense one as a band', async () => {
  const viewer = await openViewer(curvesVcd, ['dac', 'gain', 'level', 'noise']);
  viewer.workspace.edit('', ({ rows: [dac, gain, level, noise] }) => {
    Object.assign(dac, { analog: 'fixed', fracBits: 8 });
    Object.assign(gain, { analog: 'float', colour: 'blue' });
    Object.assign(level, { analog: 'float', height: 44 });
    Object.assign(noise, { analog: 'fixed', height: 132 });
  });
  expectPicture(await paint(viewer), 'curves');
});

test('nested groups, a closed one and a blank', async () => {
  const viewer = await openViewer(galleryVcd, ['clk', 'valid', 'sda', 'data']);
  const [clk, valid, sda, data] = viewer.context().tab.content.rows;
  const closed = newGroupRow('closed', [sda]);
  const outer = newGroupRow('outer', [clk, newGroupRow('inner', [valid])]);
  viewer.workspace.edit('', (content) => (content.rows = [outer, newCommentRow(''), closed, data]));
  viewer.workspace.setView({ collapsedGroups: [closed.id], selectedRows: [closed.id], cursorA: 30n });
  expectPicture(await paint(viewer), 'groups');
});

test('a path is made once, and handed back when its row has gone', async () => {
  const { look, caughtUp, context } = await openGallery();
  look();
  await caughtUp();
  const scenes = new SkiaScenes(skia, font);
  const whole = sceneOf(context());
  const [gone, kept] = scenes.next(whole).scene.rows;
  const { scene, unused } = scenes.next({ ...whole, rows: sceneOf(context()).rows.slice(1) });
  expect(scene.rows[0].drawing).toBe(kept.drawing);
  expect(unused.map((path) => gone.drawing.figures.findIndex(({ shape }) => shape === path))).toEqual([0, 1]);
});

test('the font has the canvas’s own signs, and no Chinese or emoji', () => {
  expect(['µs…', '等待', 'ok😀'].map((text) => hasGlyphs(font, text))).toEqual([true, false, false]);
});
