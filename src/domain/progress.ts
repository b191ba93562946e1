import type { Job } from '../trace/engine';

/** One stage of a job, which takes its progress `from` one fraction `to` another. */
export function partOf({ signal, onProgress }: Job, from: number, to: number): Job {
  return { signal, onProgress: (fraction) => onProgress?.(from + (to - from) * fraction) };
}

/** One of `count` stages of equal weight. */
export function nthPartOf(job: Job, index: number, count: number): Job {
  return partOf(job, index / count, (index + 1) / count);
}
