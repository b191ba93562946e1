import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { countCycles, zoomToCursors } from '../../src/state/commands/measuring';
import { cyclesIn } from '../../src/state/measure/cycles';
import { openVcd } from '../support/engine';
import { vcdOf } from '../support/vcd';
import { openCounter } from './support';

test('cycles are a clock’s real rising edges, through gating, repeats and X', async () => {
  const running = fc.integer({ min: 1, max: 3000 }).map((cycles) => '01'.repeat(cycles));
  const upset = fc.string({ unit: fc.constantFrom(...'0011xz'), maxLength: 9 });
  const clock = fc.array(fc.oneof(running, upset), { maxLength: 8 }).map((parts) => `1${parts.join('')}0`);
  const ends = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 10, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(clock, ends, async (levels, pairs) => {
      const body = Array.from(levels, (level, time) => `#${time}\n${level}c`).join('\n');
      const trace = await openVcd(vcdOf(['wire 1 c clk'], body));
      for (const pair of [...pairs, [0, levels.length - 1]]) {
        const [start, end] = pair.map((time) => time % levels.length).sort((one, other) => one - other);
        const rises = levels.slice(start, end + 1).split('01').length - 1;
        expect(await cyclesIn(trace, ['top', 'clk'], { start: BigInt(start), end: BigInt(end) })).toBe(BigInt(rises));
      }
    }),
    { numRuns: 25 },
  );
});

test('a clock is offered once under all its names, and stays with the tab', async () => {
  const { viewer, run, shown, choose } = await openCounter();
  await run(countCycles);
  expect(shown.at(-1).items.map(({ title }) => title)).toEqual(['clk', 'No clock']);
  await choose('clk');
  expect(await cyclesIn(viewer().trace, viewer().tab.view.clock, { start: 10n, end: 70n })).toBe(3n);
});

test('a clock that is missing from the trace, or a bus there, gives no count', async () => {
  const { trace } = (await openCounter()).viewer();
  const span = { start: 0n, end: 100n };
  expect(await cyclesIn(trace, ['tb', 'gone'], span)).toBeNull();
  expect(await cyclesIn(trace, ['tb', 'counter', 'count'], span)).toBeNull();
});

test('Zoom to A–B shows both cursors with a margin, in either order, inside the trace', async () => {
  const { viewer, run } = await openCounter();
  viewer().setView({ cursorA: 600n, cursorB: 500n });
  await run(zoomToCursors);
  expect(viewer().tab.view).toMatchObject({ zoomStart: 490n, zoomEnd: 610n });
  viewer().setView({ cursorA: 0n, cursorB: 100n });
  await run(zoomToCursors);
  expect(viewer().tab.view).toMatchObject({ zoomStart: 0n, zoomEnd: 120n });
});
