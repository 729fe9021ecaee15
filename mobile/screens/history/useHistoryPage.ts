import type { HistoryPage, TransferKind } from '@hitherly/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useHitherly } from '@/hooks/useHitherly';
import type { Loaded } from '@/hooks/useLoaded';

const PAGE_SIZE = 50;

/** Reads only as far as the user has scrolled, and follows changes only while the screen is in front. */
export function useHistoryPage(kinds: readonly TransferKind[] | null): { page: Loaded<HistoryPage>; loadMore(): void } {
  const { history } = useHitherly();
  const [page, setPage] = useState<Loaded<HistoryPage>>({ state: 'loading' });
  const [limit, setLimit] = useState(PAGE_SIZE);

  useFocusEffect(
    useCallback(() => {
      let latest = 0;
      function load(): void {
        const run = ++latest;
        history.page(kinds, limit).then(
          (value) => run === latest && setPage({ state: 'ready', value }),
          (error: unknown) => run === latest && setPage({ state: 'failed', error, retry: load }),
        );
      }
      load();
      const stop = history.revision.subscribe(load);
      return () => {
        latest++;
        stop();
      };
    }, [history, kinds, limit]),
  );

  function loadMore(): void {
    if (page.state === 'ready' && page.value.hasMore) setLimit(page.value.transfers.length + PAGE_SIZE);
  }

  return { page, loadMore };
}
