import type { Finding } from '../../domain/findings';
import { tabFor } from '../../domain/findings/tab';
import type { ViewerContext } from '../commands/command';
import { uncoverCanvas } from '../panes';
import { perWorkspace } from '../workspace/perWorkspace';
import { openTab, switchToTab } from '../workspace/tabs';

/** The id of the tab that was last built for each finding. */
export const findingTabsOf = perWorkspace(() => new WeakMap<Finding, string>());

/** Builds a tab for the finding, unless it still has one. */
export async function showFinding(context: ViewerContext, finding: Finding): Promise<void> {
  const { app, trace, store } = context;
  const built = await tabFor(trace, finding, {
    effectsTitle: app.t('findings.effects'),
    neighboursTitle: app.t('findings.neighbours'),
    format: app.settings.getState().defaultFormat,
  });
  // Asked only now, so that a double tap makes one tab.
  const tabIds = findingTabsOf(app, context);
  const open = store.getState().session.tabs.find(({ id }) => id === tabIds.get(finding));
  tabIds.set(finding, (open ?? built).id);
  if (open) switchToTab(context, open.id);
  else openTab(context, built);
  uncoverCanvas(app);
}
