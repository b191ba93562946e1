import { sortBy } from 'es-toolkit';

import type { Timescale } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import { formatTime } from '../../trace/time';
import type { Layout } from '../scene/layout';
import { bubbleSize } from './bubbleSize';
import type { Note, Notes } from './model';
import { homesIn } from './rows';
import { changeOf, type Observations } from './staleness';

/** A note on the row that `top` and `height` describe. */
export interface SceneNote extends Pick<Note, 'id' | 'kind' | 't0' | 't1' | 'colour'> {
  top: number;
  height: number;
  stale: boolean;
  label: string;
  size: ReturnType<typeof bubbleSize>;
}

export function inTimeOrder(notes: Notes): Note[] {
  return sortBy(Object.values(notes), ['t0', 'createdAt', 'originId']);
}

/** Its text on one line. Without any, it tells its length or its time. */
export function labelOf({ text, t0, t1 }: Note, timescale: Timescale): string {
  const length = t1 === null ? null : t1 > t0 ? t1 - t0 : t0 - t1;
  return text.replace(/\s+/g, ' ').trim() || formatTime(length ?? t0, timescale);
}

/** The notes whose signals the layout has. */
export function sceneNotes(
  notes: Notes,
  observations: Observations,
  layout: Layout,
  timescale: Timescale,
): SceneNote[] {
  const listed = inTimeOrder(notes);
  if (listed.length === 0) return [];
  const homes = homesIn(layout);
  return listed.flatMap((note) => {
    const home = homes.get(pathKey(note.signalPath));
    if (!home) return [];
    const { id, kind, t0, t1, colour } = note;
    const stale = changeOf(note, observations) !== undefined;
    const label = labelOf(note, timescale);
    return {
      id,
      kind,
      t0,
      t1,
      colour,
      top: home.top,
      height: home.height,
      stale,
      label,
      size: bubbleSize(label, stale),
    };
  });
}
