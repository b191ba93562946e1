import { activeTab, type Row } from '../../domain/session/model';
import { addSignals, allRows, removeRows, shownPaths } from '../../domain/session/rows';
import type { Path, Scope, Variable, VariableKind } from '../../trace/messages';
import { isInScope, joinPath, pathKey } from '../../trace/paths';
import type { ViewerContext } from '../commands/command';
import { Refusal } from '../errors';
import type { Anchor, MenuItem } from '../screens';
import { revealRow } from '../waves/view';
import { editOfferingUndo } from './offerUndo';

export const mostAddedAtOnce = 10_000;

export function addVariables(context: ViewerContext, variables: Variable[]): void {
  const { app, edit, store } = context;
  const { defaultFormat } = app.settings.getState();
  edit(app.t('tree.added', { count: variables.length }), (content) => addSignals(content, variables, defaultFormat));
  const firstAdded = activeTab(store.getState().session).content.rows.at(-variables.length);
  if (firstAdded && variables.length > 0) revealRow(context, firstAdded.id);
}

export function removeVariable(context: ViewerContext, { path }: Variable): void {
  editOfferingUndo(context, context.app.t('tree.removed', { name: path.at(-1) }), (content) =>
    removeRows(content, (row) => 'path' in row && pathKey(row.path) === pathKey(path)),
  );
}

export function toggleScope({ tab, setView }: ViewerContext, scope: Path): void {
  const others = tab.view.openScopes.filter((open) => pathKey(open) !== pathKey(scope));
  setView({ openScopes: others.length < tab.view.openScopes.length ? others : [...others, scope] });
}

async function addAll(context: ViewerContext, scope: Path, descend: boolean, kinds: VariableKind[]): Promise<void> {
  const { total, items } = await context.trace.hierarchy.variablesIn({
    scope,
    descend,
    kinds,
    start: 0,
    count: mostAddedAtOnce,
  });
  if (total > items.length) throw new Refusal(context.app.t('tree.tooMany', { most: mostAddedAtOnce }));
  const tab = context.store.getState().session.tabs.find(({ id }) => id === context.tab.id);
  const shown = shownPaths(tab?.content.rows ?? []);
  addVariables(
    context,
    items.filter(({ path }) => !shown.has(pathKey(path))),
  );
}

function removingAll(context: ViewerContext, scope: Path): MenuItem {
  const { t } = context.app;
  const isRemoved = (row: Row): boolean => 'path' in row && isInScope(row.path, scope);
  const count = allRows(context.tab.content.rows).filter(isRemoved).length;
  return {
    title: t('tree.removeAll'),
    icon: 'listX',
    detail: t('common.number', { number: count }),
    disabled: count === 0,
    destructive: true,
    run: () => editOfferingUndo(context, t('tree.removedAll', { count }), (content) => removeRows(content, isRemoved)),
  };
}

export async function showScopeMenu(
  context: ViewerContext,
  scope: Scope,
  kinds: VariableKind[],
  anchor?: Anchor,
): Promise<void> {
  const { t, screens } = context.app;
  const adding = (title: string, count: number, descend: boolean): MenuItem => ({
    title,
    icon: descend ? 'listTree' : 'listPlus',
    detail: t('common.number', { number: count }),
    disabled: count === 0,
    run: () => addAll(context, scope.path, descend, kinds),
  });
  const items = [adding(t('tree.addAll'), scope.ownVariables, false)];
  if (scope.allVariables > scope.ownVariables) items.push(adding(t('tree.addAllBelow'), scope.allVariables, true));
  items.push(removingAll(context, scope.path));
  await screens.show('menu', { title: joinPath(scope.path), items, anchor });
}
