import { isUnfinished, type Transfer } from '@hitherly/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useCurrentLink } from '@/hooks/useCurrentLink';
import { useHitherly, useMacName } from '@/hooks/useHitherly';
import { batchInWords, isSlowOverBluetooth } from './batch';
import { WifiHint } from './WifiHint';

export function BatchHeader({ transfers, toCome }: { transfers: readonly Transfer[]; toCome: number }): ReactElement {
  const macName = useMacName();
  const { online } = useCurrentLink();
  const slow = useStore(useHitherly().history.progress, (progress) => isSlowOverBluetooth(transfers, progress));
  const meanwhile = online
    ? 'Sending goes on if you leave this screen.'
    : `Waiting for ${macName}. Files leave as soon as it is back.`;

  return (
    <View style={styles.header}>
      <View accessible>
        <Text size="lead" medium>
          {batchInWords(transfers, toCome)}
        </Text>
        <Text size="small" color="onSurfaceVariant">
          {toCome > 0 || transfers.some(isUnfinished) ? meanwhile : `Sent files are in Downloads on ${macName}.`}
        </Text>
      </View>
      {slow && <WifiHint />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.gutter, paddingHorizontal: SPACE.gutter, paddingTop: 4, paddingBottom: 12 },
});
