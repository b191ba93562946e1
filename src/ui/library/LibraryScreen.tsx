import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { commandPalette } from '../../state/commands/general';
import { describeEntry } from '../../state/library/describe';
import type { SessionEntry, TraceEntry } from '../../state/library/entries';
import { deleteSession, renameSession } from '../../state/library/sessions';
import { deleteTrace, renameTrace } from '../../state/library/traces';
import { chooseEarlierRun } from '../../state/reruns/relink';
import { openFromLibrary } from '../../state/workspace/open';
import { CommandIcon } from '../components/CommandButton';
import { ListPage } from '../components/Page';
import { useApp } from '../context';
import { EntryRow } from './EntryRow';
import { OpenBar } from './OpenBar';
import { useRestingLibrary } from './useRestingLibrary';
import { Welcome } from './Welcome';

function TraceRow({ trace }: { trace: TraceEntry }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  return (
    <EntryRow
      icon="activity"
      name={trace.fileName}
      facts={describeEntry(t, trace)}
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
  const facts = describeEntry(t, trace, session.updatedAt);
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
  const { traces, sessions } = useRestingLibrary();
  if (traces.length === 0) return <Welcome />;
  return (
    <ListPage<TraceEntry | SessionEntry>
      title={t('library.title')}
      action={<CommandIcon command={commandPalette} />}
      footer={<OpenBar />}
      sections={[
        { title: t('library.traces'), data: traces },
        { title: t('library.sessions'), data: sessions },
      ]}
      rowOf={(entry) => ('traceId' in entry ? <SessionRow session={entry} /> : <TraceRow trace={entry} />)}
    />
  );
}
