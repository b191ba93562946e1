import type { StoreApi } from 'zustand/vanilla';

import { Cancelled, type Job } from '../trace/engine';
import type { App } from './app';

/** Work that the user waits for, behind a progress bar. */
export interface Task {
  title: string;
  fraction: number;
  cancel(): void;
}

/** The oldest first. */
const runningIn = new WeakMap<App['task'], Set<Task>>();

/** Of several tasks at once, `task` holds the one that began last. */
export async function runTask<Result>(
  { task }: App,
  title: string,
  work: (job: Job) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const own: Task = { title, fraction: 0, cancel: () => controller.abort() };
  const running = (runningIn.get(task) ?? new Set()).add(own);
  runningIn.set(task, running);

  function showLatest(): void {
    const latest = [...running].at(-1);
    task.setState(latest ? { ...latest } : null, true);
  }
  function onProgress(fraction: number): void {
    own.fraction = fraction;
    showLatest();
  }

  showLatest();
  try {
    return await work({ signal: controller.signal, onProgress });
  } finally {
    running.delete(own);
    showLatest();
  }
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
