import { addSignals, removeRows, shownPaths } from '../../domain/session/rows';
import type { Path, Scope, Variable, VariableKind } from '../../trace/messages';
import { joinPath, pathKey } from '../../trace/paths';
import type { ViewerContext } from '../commands/command';
import { Refusal } from '../errors';
import type { Anchor, MenuItem } from '../screens';

const mostAddedAtOnce = 10_000;

export function addVariables({ app, edit }: ViewerContext, variables: Variable[]): void {
  const { defaultFormat } = app.settings.getState();
  edit(app.t('tree.added', { count: variables.length }), (content) => addSignals(content, variables, defaultFormat));
}

export function removeVariable({ app, edit }: ViewerContext, { path }: Variable): void {
  edit(app.t('tree.removed', { name: path.at(-1) }), (content) =>
    removeRows(content, (row) => row.kind === 'signal' && pathKey(row.path) === pathKey(path)),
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
  const shown = shownPaths(context.tab.content.rows);
  addVariables(
    context,
    items.filter(({ path }) => !shown.has(pathKey(path))),
  );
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
  await screens.show('menu', { title: joinPath(scope.path), items, anchor });
}
