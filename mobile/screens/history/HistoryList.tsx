import type { Transfer } from '@hitherly/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadFailure } from '@/components/LoadFailure';
import { GroupTitle, ListPage, Message, Spinner } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { byDay, type DayHeading } from './byDay';
import type { Filter } from './filters';
import { HistoryEntry } from './HistoryEntry';
import { useHistoryPage } from './useHistoryPage';
import type { UndoableDelete } from './useUndoableDelete';

export function HistoryList({ filter, hidden, remove }: UndoableDelete & { filter: Filter }): ReactElement {
  const { page, loadMore } = useHistoryPage(filter.kinds);
  const today = useToday();

  const lines = useMemo(() => {
    const transfers =
      page.state === 'ready' ? page.value.transfers.filter((transfer) => !hidden.includes(transfer)) : [];
    return byDay(transfers, today);
  }, [page, hidden, today]);

  const renderLine = useCallback(
    ({ item }: { item: DayHeading | Transfer }): ReactElement =>
      'day' in item ? (
        <GroupTitle style={styles.day}>{item.day}</GroupTitle>
      ) : (
        <HistoryEntry transfer={item} onDelete={remove} />
      ),
    [remove],
  );

  if (page.state === 'failed') {
    return (
      <ListPage>
        <LoadFailure title="History could not be read" {...page} />
      </ListPage>
    );
  }
  if (page.state === 'loading') return <Loading />;
  if (lines.length === 0 && !page.value.hasMore) {
    return (
      <ListPage>
        <Message {...filter.empty} />
      </ListPage>
    );
  }

  return (
    <FlashList
      data={lines}
      renderItem={renderLine}
      keyExtractor={({ id }) => id}
      getItemType={(line) => ('day' in line ? 'day' : 'transfer')}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: SPACE.gutter }}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={page.value.hasMore ? Loading : null}
    />
  );
}

function Loading(): ReactElement {
  return (
    <View style={styles.loading}>
      <Spinner size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACE.gutter, paddingBottom: 4 },
  loading: { padding: SPACE.groups },
});
