import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { attempt } from '../../state/errors';
import { openFromLibrary } from '../../state/workspace/open';
import { CommandButtons } from '../components/CommandButton';
import { ListRow } from '../components/ListRow';
import { Page, Section } from '../components/Page';
import { useApp } from '../context';
import { startCommands } from './startCommands';
import { Welcome } from './Welcome';

export function LibraryScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const { traces } = useStore(app.library);
  if (traces.length === 0) return <Welcome />;
  return (
    <Page title={t('library.title')}>
      <CommandButtons commands={startCommands} />
      <Section title={t('library.traces')}>
        {traces.map((trace) => (
          <ListRow
            key={trace.id}
            icon="activity"
            title={trace.fileName}
            subtitle={t('library.facts', {
              format: trace.format.toUpperCase(),
              size: trace.sizeBytes,
              opened: new Date(trace.openedAt),
            })}
            onPress={() => void attempt(app, () => openFromLibrary(app, trace), trace.fileName)}
          />
        ))}
      </Section>
    </Page>
  );
}
