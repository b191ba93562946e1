import { isEqual, noop } from 'es-toolkit';

import { otherRunRows } from '../../domain/compare/pairs';
import { activeTab, type OtherRunRow, type SignalRow } from '../../domain/session/model';
import { windowAround, type DataWindow } from '../../domain/viewport/window';
import { Cancelled, type Job } from '../../trace/engine';
import type { Time } from '../../trace/messages';
import type { App } from '../app';
import { openEntry, type OpenedTrace } from '../library/importTrace';
import { lookOf } from '../waves/kinds/otherRun';
import type { WavesStore } from '../waves/model';
import type { Workspace } from '../workspace/workspace';
import { fetchValue, fetchWave, type OtherLoad } from './otherWave';

interface Question {
  wave: { row: OtherRunRow; look: SignalRow; window: DataWindow };
  cursor: Time | null;
}

/** Keeps `otherLoads` in step with the view, one request at a time. A run stays open while the tab has a row of it. */
export function followOtherRuns(app: App, workspace: Workspace, waves: WavesStore): void {
  const runs = new Map<string, OpenedTrace>();
  const answered = new Map<string, Question>();
  let questions: Question[] = [];
  let working: { id: string; controller: AbortController } | null = null;
  let isClosed = false;

  const isWanted = (id: string): boolean => questions.some(({ wave }) => wave.row.id === id);

  function record(id: string, load: OtherLoad): void {
    const loads = [...waves.getState().otherLoads, [id, load] as const];
    waves.setState({ otherLoads: new Map(loads.filter(([each]) => isWanted(each))) });
  }

  async function open(run: string, job: Job): Promise<OpenedTrace | undefined> {
    const entry = app.library.getState().traces.find(({ contentHash }) => contentHash === run);
    if (entry && !runs.has(run)) runs.set(run, await openEntry(app, entry, job));
    return runs.get(run);
  }

  async function answer({ wave, cursor }: Question, signal: AbortSignal): Promise<OtherLoad> {
    const { row, look, window } = wave;
    const known = waves.getState().otherLoads.get(row.id);
    const onProgress = (fraction: number): void => record(row.id, { status: 'loading', fraction });
    const job = { signal, onProgress: known?.status === 'loaded' ? noop : onProgress };
    const other = await open(row.run, job);
    if (!other) return { status: 'runGone' };
    const both = { own: workspace, other };
    const load = known && isEqual(answered.get(row.id)?.wave, wave) ? known : await fetchWave(both, look, window, job);
    return load.status === 'loaded' ? { ...load, value: await fetchValue(both, load.variable, cursor) } : load;
  }

  async function closeUnusedRuns(): Promise<void> {
    if (runs.size === 0) return;
    const rows = isClosed ? [] : otherRunRows(activeTab(workspace.store.getState().session).content.rows);
    const unused = [...runs].filter(([run]) => !rows.some((row) => row.run === run));
    for (const [run] of unused) runs.delete(run);
    await Promise.all(unused.map(([, { trace }]) => trace.close()));
  }

  async function work(): Promise<void> {
    const question = questions.find((each) => !isEqual(each, answered.get(each.wave.row.id)));
    if (!question) return closeUnusedRuns();
    const { id } = question.wave.row;
    working = { id, controller: new AbortController() };
    const load = await answer(question, working.controller.signal).catch((error: unknown): OtherLoad | null =>
      error instanceof Cancelled ? null : { status: 'failed', error },
    );
    if (load && isWanted(id)) {
      answered.set(id, question);
      record(id, load);
    }
    working = null;
    void work();
  }

  function follow(): void {
    const { sight, rows } = waves.getState();
    if (!sight || isClosed) return;
    const window = windowAround(sight.viewport, sight.width);
    const cursor = activeTab(workspace.store.getState().session).view.cursorA;
    questions = rows.flatMap(({ row }) =>
      row.kind === 'otherRun' ? { wave: { row, look: lookOf(row, { app, rows }), window }, cursor } : [],
    );
    for (const id of answered.keys()) if (!isWanted(id)) answered.delete(id);
    if (!working) void work();
    else if (!isWanted(working.id)) working.controller.abort();
  }

  workspace.onClose(workspace.store.subscribe(follow));
  workspace.onClose(waves.subscribe((now, before) => now.sight !== before.sight && follow()));
  workspace.onClose(() => {
    [isClosed, questions] = [true, []];
    working?.controller.abort();
    return closeUnusedRuns();
  });
}
