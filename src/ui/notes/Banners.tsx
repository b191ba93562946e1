import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { inTimeOrder } from '../../domain/notes/sceneNotes';
import { viewerContext } from '../../state/commands/command';
import { nextNote, previousNote } from '../../state/commands/notes';
import { compareWith } from '../../state/compare/comparison';
import { attempt } from '../../state/errors';
import { describeArrival } from '../../state/library/describe';
import { describeChange } from '../../state/notes/changes';
import { currentNoteOf } from '../../state/notes/navigate';
import { showPanel } from '../../state/panes';
import { rerunNewsOf } from '../../state/reruns/news';
import { setEarlierRun } from '../../state/reruns/relink';
import { Banner } from '../components/Banner';
import { Button, IconButton } from '../components/Button';
import { CommandIcons } from '../components/CommandButton';
import { useApp, useViewerAction, useWorkspace, useWorkspaceState } from '../context';
import { useRoomForPanes } from '../theme/useTheme';
import { useNoteCount, useStaleCount } from './useCounts';

/** Tells of a new link, with Compare and Undo, or offers one. */
export function RerunBanner(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const workspace = useWorkspace();
  const act = useViewerAction();
  const news = rerunNewsOf(app, workspace);
  const earlier = useStore(news);
  if (!earlier) return null;
  const linked = workspace.entry.rerunOf === earlier.id;
  const run = { name: earlier.fileName, when: describeArrival(t, earlier) };
  const toggleLink = (): void => void attempt(app, () => setEarlierRun(app, workspace.entry, linked ? null : earlier));
  return (
    <Banner
      icon="link"
      message={t(linked ? 'reruns.linked' : 'reruns.offer', run)}
      onDismiss={() => news.setState(null, true)}
    >
      {linked ? (
        <>
          <Button kind="quiet" title={t('compare.title')} onPress={() => act(compareWith, earlier)} />
          <IconButton label={t('rows.undo')} icon="undo2" tone="accent" onPress={toggleLink} />
        </>
      ) : (
        <Button kind="quiet" title={t('reruns.accept')} onPress={toggleLink} />
      )}
    </Banner>
  );
}

export function StaleNotesBanner(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [dismissed, setDismissed] = useState(false);
  const count = useNoteCount();
  const stale = useStaleCount();
  if (dismissed || stale === 0) return null;
  return (
    <Banner message={t('notes.changed', { stale, count })} onDismiss={() => setDismissed(true)}>
      <Button kind="quiet" title={t('notes.review')} onPress={() => showPanel(app, 'notes')} />
    </Banner>
  );
}

/** On a phone the list has to make way for the canvas, so the stepping goes on here. */
export function NoteStepper(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const workspace = useWorkspace();
  const current = currentNoteOf(app, workspace);
  const notes = useWorkspaceState((state) => state.notes);
  const note = notes[useStore(current) ?? ''];
  const change = useWorkspaceState(() => note && describeChange(viewerContext(app, workspace), note));
  if (useRoomForPanes() || !note) return null;
  const listed = inTimeOrder(notes);
  const position = t('notes.position', { number: listed.indexOf(note) + 1, total: listed.length });
  return (
    <Banner
      icon="messageSquare"
      message={change ? `${position}\n${change}` : position}
      onDismiss={() => current.setState(null)}
    >
      <CommandIcons commands={[previousNote, nextNote]} />
    </Banner>
  );
}
