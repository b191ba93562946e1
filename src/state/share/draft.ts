// The file is made while its sheet is open, so the size that the user agrees to is the real one.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Job } from '../../trace/engine';
import type { App } from '../app';
import { describeError } from '../errors';
import type { ShareChoice } from './choices';
import type { Packed } from './pack';

/** `choice` is `null` until the preset is known. */
export type DraftState = { choice: ShareChoice | null } & (
  { status: 'packing'; fraction: number } | { status: 'ready'; packed: Packed } | { status: 'refused'; reason: string }
);

export interface ShareDraft {
  store: StoreApi<DraftState>;
  choose(choice: ShareChoice): void;
  /** Resolves once nothing more is being written. */
  stop(): Promise<void>;
}

export interface Prepared {
  choice: ShareChoice;
  packed: Packed;
}

/** It starts on the preset, for which `prepare` gets no choice. */
export function startDraft(
  { t }: App,
  prepare: (choice: ShareChoice | null, job: Job) => Promise<Prepared>,
): ShareDraft {
  const store = createStore<DraftState>(() => ({ choice: null, status: 'packing', fraction: 0 }));
  let controller = new AbortController();
  let work = Promise.resolve();

  function stop(): Promise<void> {
    controller.abort();
    return work;
  }

  function choose(choice: ShareChoice | null): void {
    const stopped = stop();
    const { signal } = (controller = new AbortController());
    const tell = (state: DraftState): void => void (signal.aborted || store.setState(state, true));
    const onProgress = (fraction: number): void => tell({ choice, status: 'packing', fraction });
    onProgress(0);
    work = stopped
      .then(() => prepare(choice, { signal, onProgress }))
      .then((prepared) => tell({ status: 'ready', ...prepared }))
      .catch((error: unknown) => tell({ choice, status: 'refused', reason: describeError(t, error) }));
  }

  choose(null);
  return { store, choose, stop };
}
