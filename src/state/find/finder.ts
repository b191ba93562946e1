import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Search } from '../../domain/find/compile';
import { findHit } from '../../domain/find/search';
import type { Direction } from '../../trace/messages';
import { viewerContext, type ViewerContext } from '../commands/command';
import { revealTime } from '../waves/view';
import { perWorkspace } from '../workspace/perWorkspace';

export interface Finder {
  /** The last condition, which outlasts the bar. */
  typed: string;
  /** While the bar is shown. Closing that aborts it. */
  active: { search: Search; controller: AbortController } | null;
  /** Of a step that takes a while. */
  fraction: number | null;
  /** Where the last step looked in vain. */
  exhausted: Direction | null;
}

export const finderOf = perWorkspace(() =>
  createStore<Finder>(() => ({ typed: '', active: null, fraction: null, exhausted: null })),
);

/** Each step has to start from where the one before it ended. */
const inTurn = pLimit(1);

export function stopFinding(context: ViewerContext): void {
  const finder = finderOf(context.app, context);
  finder.getState().active?.controller.abort();
  finder.setState({ active: null, exhausted: null });
}

export function startFinding(
  context: ViewerContext,
  typed: string,
  search: Search,
  direction: Direction,
): Promise<void> {
  stopFinding(context);
  finderOf(context.app, context).setState({ typed, active: { search, controller: new AbortController() } });
  return stepToHit(context, direction);
}

export async function askWhatToFind(context: ViewerContext, initial?: string): Promise<void> {
  const { app } = context;
  await app.screens.show('find', { initial: initial ?? finderOf(app, context).getState().typed });
}

/** Moves cursor A to the nearest hit. With nothing to look for, it asks. */
export function stepToHit(context: ViewerContext, direction: Direction): Promise<void> {
  const { app, trace, setView } = context;
  const finder = finderOf(app, context);
  const { active } = finder.getState();
  if (!active) return askWhatToFind(context);
  const job = { signal: active.controller.signal, onProgress: (fraction: number) => finder.setState({ fraction }) };
  return inTurn(async () => {
    const { cursorA } = viewerContext(app, context).tab.view;
    const finding = findHit(trace, active.search, cursorA, direction, job);
    const hit = await finding.finally(() => finder.setState({ fraction: null }));
    finder.setState({ exhausted: hit === null ? direction : null });
    if (hit === null) return;
    setView({ cursorA: hit });
    revealTime(context, hit);
  });
}
