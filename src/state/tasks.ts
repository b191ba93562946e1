import type { Job } from '../trace/engine';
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
