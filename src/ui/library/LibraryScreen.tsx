import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { commandPalette } from '../../state/commands/general';
import type { SessionEntry, TraceEntry } from '../../state/library/entries';
import { deleteSession, renameSession } from '../../state/library/sessions';
import { deleteTrace, renameTrace } from '../../state/library/traces';
import { chooseEarlierRun } from '../../state/reruns/relink';
import { openFromLibrary } from '../../state/workspace/open';
import { CommandButtons, CommandIcon } from '../components/CommandButton';
import { Page, Section } from '../components/Page';
import { useApp } from '../context';
import { EntryRow } from './EntryRow';
import { startCommands } from './startCommands';
import { Welcome } from './Welcome';

function factsOf(t: TFunction, { format, sizeBytes }: TraceEntry, openedAt: number): string {
  return t('library.facts', { format: format.toUpperCase(), size: sizeBytes, opened: new Date(openedAt) });
}

function TraceRow({ trace }: { trace: TraceEntry }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  return (
    <EntryRow
      icon="activity"
      name={trace.fileName}
      facts={factsOf(t, trace, trace.openedAt)}
      onOpen={() => openFromLibrary(app, trace)}
      onRename={() => renameTrace(app, trace)}
      moreItems={[{ title: t('reruns.link'), icon: 'link', run: () => chooseEarlierRun(app, trace) }]}
      onDelete={() => deleteTrace(app, trace)}
    />
  );
}

function SessionRow({ session }: { session: SessionEntry }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const trace = useStore(app.library, ({ traces }) => traces.find(({ id }) => id === session.traceId));
  if (!trace) return null;
  const facts = factsOf(t, trace, session.updatedAt);
  return (
    <EntryRow
      icon="layers"
      name={session.name}
      facts={session.name === trace.fileName ? facts : `${trace.fileName}\n${facts}`}
      onOpen={() => openFromLibrary(app, trace, session.id)}
      onRename={() => renameSession(app, session)}
      onDelete={() => deleteSession(app, session)}
    />
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { traces, sessions } = useStore(useApp().library);
  if (traces.length === 0) return <Welcome />;
  return (
    <Page title={t('library.title')} action={<CommandIcon command={commandPalette} />}>
      <View style={styles.actions}>
        <CommandButtons commands={startCommands} style={styles.action} />
      </View>
      <Section title={t('library.traces')}>
        {traces.map((trace) => (
          <TraceRow key={trace.id} trace={trace} />
        ))}
      </Section>
      {sessions.length > 0 && (
        <Section title={t('library.sessions')}>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
