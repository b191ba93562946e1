import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Unsubscribe } from '../../services';
import type { App } from '../../state/app';
import type { RowContext } from '../../state/waves/kinds/kind';
import { rowContext, wavesOf } from '../../state/waves/waves';
import type { Workspace } from '../../state/workspace/workspace';
import { useApp, useWorkspace } from '../context';

type Select<Part> = (context: RowContext) => Part;

/** Tells the listener of a part of what the canvas shows: now, and whenever its content changes. */
export function watchWaves<Part>(
  app: App,
  workspace: Workspace,
  select: Select<Part>,
  listener: (part: Part) => void,
): Unsubscribe {
  let last: Part | undefined;
  function check(): void {
    const part = select(rowContext(app, workspace));
    const changed = !isEqual(part, last);
    last = part;
    if (changed) listener(part);
  }
  check();
  const stops = [wavesOf(app, workspace).subscribe(check), workspace.store.subscribe(check)];
  return () => stops.forEach((stop) => stop());
}

/** `select` must keep its identity between renders. */
export function useWaves<Part>(select: Select<Part>): Part {
  const app = useApp();
  const workspace = useWorkspace();
  const [part, setPart] = useState(() => select(rowContext(app, workspace)));
  useEffect(() => watchWaves(app, workspace, select, setPart), [app, workspace, select]);
  return part;
}
