import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { attempt } from '../../state/errors';
import { showPanel } from '../../state/panes';
import { rerunNewsOf } from '../../state/reruns/news';
import { setEarlierRun } from '../../state/reruns/relink';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { useApp, useWorkspace } from '../context';
import { useNoteCount, useStaleCount } from './useCounts';

/** Tells of a new link, with Undo, or offers one. */
export function RerunBanner(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const workspace = useWorkspace();
  const news = rerunNewsOf(app, workspace);
  const earlier = useStore(news);
  if (!earlier) return null;
  const linked = workspace.entry.rerunOf === earlier.id;
  const run = { name: earlier.fileName, when: t('reruns.importedAt', { when: new Date(earlier.importedAt) }) };
  return (
    <Banner
      icon="link"
      message={t(linked ? 'reruns.linked' : 'reruns.offer', run)}
      onDismiss={() => news.setState(null, true)}
    >
      <Button
        kind="quiet"
        title={t(linked ? 'rows.undo' : 'reruns.accept')}
        onPress={() => void attempt(app, () => setEarlierRun(app, workspace.entry, linked ? null : earlier))}
      />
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
