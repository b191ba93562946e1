import { useEffect, useState } from 'react';

import { attempt } from '../../state/errors';
import type { Page } from '../../trace/messages';
import { useApp } from '../context';

const stepRows = 50;

export type PageSource<Item> = (range: { start: number; count: number }) => Promise<Page<Item>>;

interface PagedRows<Item> {
  /** Unknown until the first page is in. */
  total: number | undefined;
  itemAt(index: number): Item | undefined;
  onTopRow(index: number): void;
}

/** Holds the rows around a `VirtualList`'s position. The old ones stay until the new ones are in, so nothing blinks. */
export function usePagedRows<Item>(source: PageSource<Item>): PagedRows<Item> {
  const app = useApp();
  const [top, onTopRow] = useState(0);
  const [page, setPage] = useState<Page<Item> & { start: number }>();
  const start = Math.max(0, Math.floor(top / stepRows) - 1) * stepRows;

  useEffect(() => {
    let wanted = true;
    void attempt(app, async () => {
      const next = await source({ start, count: 4 * stepRows });
      if (wanted) setPage({ ...next, start });
    });
    return () => void (wanted = false);
  }, [app, source, start]);

  return { total: page?.total, itemAt: (index) => page?.items[index - page.start], onTopRow };
}
