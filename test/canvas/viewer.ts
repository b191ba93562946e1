import { expect, onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { rulerHeight } from '../../src/domain/scene/scene';
import { newSession, newSignalRow, newTab } from '../../src/domain/session/model';
import { viewportOf } from '../../src/domain/viewport/viewport';
import { windowAround } from '../../src/domain/viewport/window';
import { kindOf } from '../../src/state/waves/kinds';
import { rowContext, wavesOf, withVariables } from '../../src/state/waves/waves';
import { followVariables } from '../../src/state/workspace/variables';
import { createWorkspace } from '../../src/state/workspace/workspace';
import { createTranslator } from '../../src/ui/languages';
import { openVcd } from '../support/engine';

export const stage = { left: 100, width: 400, height: 380 };

/** A row's id is its name. */
export const rowOf = (name) => ({ ...newSignalRow(['top', name], 'hex'), id: name });

/** The state behind a canvas, on the real engine. */
export async function openViewer(vcd, names) {
  const trace = await openVcd(vcd);
  const app = { t: createTranslator('en').t, notice: createStore(() => null), task: createStore(() => null) };
  const tab = { ...newTab('', trace), content: { rows: names.map(rowOf), markers: [] } };
  const workspace = createWorkspace({}, trace, newSession('', '', tab));
  onTestFinished(() => workspace.close());
  await followVariables(app, workspace);
  const bounds = { start: trace.startTime, end: trace.endTime, width: stage.width };
  const context = () => rowContext(app, workspace);

  /** Reports a sight as the canvas does, and gives the frame that it would paint. */
  function look(range = bounds, scrollY = 0) {
    const viewport = viewportOf(range, bounds);
    const sight = { viewport, scrollY, width: stage.width, height: stage.height - rulerHeight };
    wavesOf(app, workspace).setState({ sight });
    return { ...stage, viewport, scrollY, cursors: context().tab.view };
  }

  /** Waits until the given rows, or all near the view, have data for the sight. */
  const caughtUp = (ids?) =>
    vi.waitFor(
      () => {
        const { sight, rows, loads } = context();
        for (const id of ids ??
          withVariables(
            rows.map(({ row }) => row).filter(({ kind }) => kind === 'signal'),
            context(),
          ).map((row) => row.id)) {
          expect(loads.get(id)?.window).toEqual(windowAround(sight.viewport, sight.width));
        }
      },
      { interval: 1, timeout: 20_000 },
    );

  const captions = () => context().rows.map(({ row }) => kindOf(row).caption(row, context()));

  return { app, trace, workspace, context, look, caughtUp, captions };
}
