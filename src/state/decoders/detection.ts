import { groupBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { detectBuses, type DetectedBus } from '../../domain/decoders';
import { pathKey } from '../../trace/paths';
import type { App } from '../app';
import { perWorkspace } from '../workspace/perWorkspace';
import type { Workspace } from '../workspace/workspace';

export interface Detection {
  status: 'idle' | 'running' | 'done' | 'failed';
  fraction: number;
  buses: DetectedBus[];
  /** By the scope's `pathKey`. */
  byScope: ReadonlyMap<string, DetectedBus[]>;
  error?: unknown;
}

export const detectionOf = perWorkspace(() =>
  createStore<Detection>(() => ({ status: 'idle', fraction: 0, buses: [], byScope: new Map() })),
);

/** Looks for the trace's buses once, for all who ask. Closing the trace stops it. */
export async function startDetection(app: App, workspace: Workspace): Promise<void> {
  const detection = detectionOf(app, workspace);
  if (detection.getState().status !== 'idle') return;
  detection.setState({ status: 'running' });
  try {
    const onProgress = (fraction: number): void => detection.setState({ fraction });
    const buses = await detectBuses(workspace.trace, { onProgress, inBackground: true });
    const byScope = new Map(Object.entries(groupBy(buses, ({ scope }) => pathKey(scope))));
    detection.setState({ status: 'done', buses, byScope });
  } catch (error) {
    detection.setState({ status: 'failed', error });
  }
}
