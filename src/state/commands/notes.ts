import { changeOf } from '../../domain/notes/staleness';
import { staleNotes } from '../notes/changes';
import { writeNote } from '../notes/editor';
import { acceptChanges } from '../notes/edits';
import { stepToNote } from '../notes/navigate';
import { togglePanel } from '../panes';
import { chooseEarlierRun, setEarlierRun } from '../reruns/relink';
import { viewerCommand, type ViewerContext } from './command';

const hasNotes = ({ notes }: ViewerContext): boolean => Object.keys(notes).length > 0;

export const addNote = viewerCommand({
  title: 'notes.add',
  shortTitle: 'notes.note',
  icon: 'messageSquarePlus',
  shortcuts: ['n'],
  run: writeNote,
});

export const showNotes = viewerCommand({
  title: 'notes.title',
  icon: 'messageSquare',
  run: ({ app }) => togglePanel(app, 'notes'),
});

export const previousNote = viewerCommand({
  title: 'notes.previous',
  icon: 'arrowUp',
  shortcuts: ['k'],
  enabled: hasNotes,
  run: (context) => stepToNote(context, -1),
});

export const nextNote = viewerCommand({
  title: 'notes.next',
  icon: 'arrowDown',
  shortcuts: ['j'],
  enabled: hasNotes,
  run: (context) => stepToNote(context, 1),
});

export const acceptAllChanges = viewerCommand({
  title: 'notes.acceptAll',
  icon: 'checkCheck',
  enabled: ({ notes, observations }) =>
    Object.values(notes).some((note) => typeof changeOf(note, observations) === 'object'),
  run: (context) => acceptChanges(context, staleNotes(context)),
});

export const linkToEarlierRun = viewerCommand({
  title: 'reruns.link',
  icon: 'link',
  run: ({ app, entry }, anchor) => chooseEarlierRun(app, entry, anchor),
});

export const unlinkFromEarlierRun = viewerCommand({
  title: 'reruns.unlink',
  icon: 'unlink',
  enabled: ({ entry }) => entry.rerunOf !== null,
  run: ({ app, entry }) => setEarlierRun(app, entry, null),
});
