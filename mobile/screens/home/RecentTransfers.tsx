import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransferRow } from '@/components/transfer/TransferRow';
import { GroupTitle, Text } from '@/components/ui';
import { momentInWords } from '@/components/words';
import { SPACE } from '@/constants/theme';
import { useHitherly } from '@/hooks/useHitherly';
import { useToday } from '@/hooks/useToday';
import { useWhileInFront } from '@/hooks/useWhileInFront';

export function RecentTransfers(): ReactElement {
  const transfers = useWhileInFront(useHitherly().history.recent);
  const today = useToday();

  return (
    <View style={styles.list}>
      <GroupTitle style={styles.title}>Recent</GroupTitle>
      {transfers.map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} when={momentInWords(transfer.createdAt, today)} />
      ))}
      {transfers.length === 0 && (
        <View style={styles.empty}>
          <Text medium centered>
            Nothing sent yet.
          </Text>
          <Text size="small" color="onSurfaceVariant" centered>
            Copy some text on your Mac, then paste it here.
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 8 },
  title: { paddingBottom: 4 },
  empty: { gap: 2, padding: SPACE.groups },
});
