import type { UndoEntry } from '../../domain/session/history';
import type { ViewerContext } from '../commands/command';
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
  app.notice.setState({ message: label, action }, true);
  const stops = [
    store.subscribe(() => latest() !== entry && app.notice.setState(null, true)),
    app.notice.subscribe((): void => stops.forEach((stop) => stop())),
  ];
}
