import type { StoreApi } from 'zustand/vanilla';

import { Cancelled, type Job } from '../trace/engine';
import type { App } from './app';

/** Work that the user waits for, behind a progress bar. */
export interface Task {
  title: string;
  fraction: number;
  cancel(): void;
}

export async function runTask<Result>(
  { task }: App,
  title: string,
  work: (job: Job) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  const onProgress = (fraction: number): void => task.setState({ title, fraction, cancel }, true);
  onProgress(0);
  try {
    return await work({ signal: controller.signal, onProgress });
  } finally {
    task.setState(null, true);
  }
}

/** One stage of a job, which takes its progress `from` one fraction `to` another. */
export function partOf({ signal, onProgress }: Job, from: number, to: number): Job {
  return { signal, onProgress: (fraction) => onProgress?.(from + (to - from) * fraction) };
}

/** Gives the store's state once that passes the test. */
export function until<State>(store: StoreApi<State>, test: (state: State) => boolean, { signal }: Job): Promise<State> {
  let stop: (() => void) | undefined;
  return new Promise<State>((resolve, reject) => {
    const check = (): void => {
      if (signal?.aborted) reject(new Cancelled());
      else if (test(store.getState())) resolve(store.getState());
    };
    stop = store.subscribe(check);
    signal?.addEventListener('abort', check);
    check();
  }).finally(() => stop?.());
}
