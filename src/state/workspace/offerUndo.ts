import type { UndoEntry } from '../../domain/session/history';
import type { ViewerContext } from '../commands/command';
import { clearNotice, notify } from '../notices';
import { activeHistory, type Workspace } from './workspace';

/** Edits, and says so in a notice with Undo. The notice goes as soon as Undo would mean another edit. */
export function editOfferingUndo(
  { app, store, edit, undo }: ViewerContext,
  ...[label, change]: Parameters<Workspace['edit']>
): void {
  const latest = (): UndoEntry | undefined => activeHistory(store.getState()).done.at(-1);
  const before = latest();
  edit(label, change);
  const entry = latest();
  if (entry === before) return;

  const action = { title: app.t('rows.undo'), run: () => latest() === entry && undo() };
  notify(app, label, action);
  const stops = [
    store.subscribe(() => latest() !== entry && clearNotice(app)),
    app.notice.subscribe((): void => stops.forEach((stop) => stop())),
  ];
}
