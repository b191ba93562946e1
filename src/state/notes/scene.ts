import { sceneNotes, type SceneNote } from '../../domain/notes/sceneNotes';
import type { Layout } from '../../domain/scene/layout';
import type { ViewerContext } from '../commands/command';
import { layoutOf } from '../waves/kinds';

const latest = new WeakMap<Layout, Pick<ViewerContext, 'notes' | 'observations'> & { shown: SceneNote[] }>();

/** The active tab's notes. It is the same list until they change, since each new one is sent to the UI thread. */
export function shownNotes({ tab, notes, observations, trace }: ViewerContext): SceneNote[] {
  const layout = layoutOf(tab);
  const known = latest.get(layout);
  if (known?.notes === notes && known.observations === observations) return known.shown;
  const shown = sceneNotes(notes, observations, layout, trace.timescale);
  latest.set(layout, { notes, observations, shown });
  return shown;
}
