import { throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Merged, type Entry, type Source } from '../../domain/transactions/merged';
import { Search } from '../../domain/transactions/search';
import type { App } from '../app';
import { attempt } from '../errors';
import type { WavesState } from '../waves/model';
import { wavesOf } from '../waves/waves';
import { perWorkspace } from '../workspace/perWorkspace';
import type { Workspace } from '../workspace/workspace';
import { wordsOf } from './words';

/** The active tab's transactions, as far as they are decoded and filtered. */
export interface Table {
  filter: string;
  answered: Merged;
  unanswered: Merged;
  /** Whether more rows can still come. */
  isBusy: boolean;
  /** The transaction last chosen, in the table or on the canvas. */
  picked: Entry | null;
}

const publishEveryMs = 120;

export function sourcesOf({ decodings }: Pick<WavesState, 'decodings'>): Source[] {
  return [...decodings].flatMap(([{ id, name }, { timeline }]) => (timeline ? [{ id, name, timeline }] : []));
}

const isSameSource = (one: Source, other: Source): boolean =>
  one.id === other.id && one.name === other.name && one.timeline === other.timeline;

function createTable(app: App, workspace: Workspace): StoreApi<Table> {
  const waves = wavesOf(app, workspace);
  const none = new Merged([]);
  const table = createStore<Table>(() => ({
    filter: '',
    answered: none,
    unanswered: none,
    isBusy: false,
    picked: null,
  }));
  let searches: Search[] = [];
  let searching = new AbortController();

  function publish(): void {
    const [answered, unanswered] = (['answered', 'unanswered'] as const).map(
      (section) => new Merged(searches.map((search) => ({ source: search.source, subset: search.matches(section) }))),
    );
    const isDecoding = [...waves.getState().decodings.values()].some(({ status }) => status === 'running');
    table.setState({ answered, unanswered, isBusy: isDecoding || searches.some(({ isDone }) => !isDone) });
  }

  async function search(resumable: Search[]): Promise<void> {
    searching.abort();
    const { signal } = (searching = new AbortController());
    searches = sourcesOf(waves.getState()).map(
      (source) =>
        resumable.find((earlier) => isSameSource(earlier.source, source)) ??
        new Search(source, table.getState().filter, wordsOf(app.t)),
    );
    const onProgress = throttle(publish, publishEveryMs, { signal });
    table.setState({ isBusy: true });
    for (const each of searches) if (!each.isDone) await each.catchUp({ signal, onProgress });
    publish();
  }

  const searchOn = (resumable: Search[]): void => void attempt(app, () => search(resumable));
  table.subscribe((now, before) => now.filter !== before.filter && searchOn([]));
  workspace.onClose(waves.subscribe((now, before) => now.decodings !== before.decodings && searchOn(searches)));
  workspace.onClose(() => searching.abort());
  searchOn([]);
  return table;
}

/** Set its `filter`, and the rest follows. It outlives the panel, which a phone closes to show each transaction. */
export const tableOf = perWorkspace(createTable);
