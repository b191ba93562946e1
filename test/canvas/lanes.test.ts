import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { lanesOf } from '../../src/domain/scene/lanes';

const at = (...lefts) => lefts.map((left) => ({ left, width: 44 }));

test('labels rise only when they would overlap, and those past the last lane are left out', () => {
  expect(lanesOf(at(100, 0, 44), 2)).toEqual([0, 0, 0]);
  expect(lanesOf(at(10, 0, 20, 50), 2)).toEqual([1, 0, -1, 0]);
});

test('no two labels of a lane overlap', () => {
  const label = fc.record({ left: fc.nat(400), width: fc.integer({ min: 44, max: 140 }) });
  const property = fc.property(fc.array(label), (labels) => {
    const placed = lanesOf(labels, 3).map((lane, index) => ({ ...labels[index], lane }));
    for (const one of placed.filter(({ lane }) => lane >= 0)) {
      const covered = placed.filter(
        ({ lane, left }) => lane === one.lane && left >= one.left && left < one.left + one.width,
      );
      expect(covered).toEqual([one]);
    }
  });
  fc.assert(property, { seed: 1 });
});
