import * as fc from 'fast-check';

import { viewportOf, zoomed } from '../../src/domain/viewport/viewport';

export const place = fc.integer({ min: 0, max: 1000 }).map((part) => part / 1000);

const time = fc.integer({ min: 1, max: 63 }).chain((bits) => fc.bigInt(0n, 2n ** BigInt(bits) - 1n));

/** Any view, at any zoom, of a trace of any extent. */
export const view = fc
  .record({ start: time, length: time, width: fc.integer({ min: 200, max: 2000 }), zoom: fc.nat(640), at: place })
  .map(({ start, length, width, zoom, at }) => {
    const bounds = { start, end: start + length, width };
    return { bounds, viewport: zoomed(viewportOf(bounds, bounds), 2 ** (zoom / 10), at, at, bounds) };
  });
