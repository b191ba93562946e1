import { delay } from 'es-toolkit';

import { Cancelled, type Job } from '../trace/engine';

const sliceMs = 6;

/** Visits the indexes from `from` up to `to` a batch at a time, and lets the screen draw between slices. */
export async function inSlices(
  from: number,
  to: number,
  visit: (from: number, to: number) => void,
  { signal, onProgress, batchSize = 128 }: Job & { batchSize?: number } = {},
): Promise<void> {
  let pauseAt = performance.now() + sliceMs;
  for (let at = from; at < to; at += batchSize) {
    if (performance.now() >= pauseAt) {
      onProgress?.(at / to);
      await delay(0);
      pauseAt = performance.now() + sliceMs;
    }
    if (signal?.aborted) throw new Cancelled();
    visit(at, Math.min(at + batchSize, to));
  }
}
