import type { Transfer } from '@hitherly/core';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useHitherly } from '@/hooks/useHitherly';
import { ProgressBar, Text } from '../ui';
import { fractionOf, progressInWords, titleOf } from './describe';

/** The only part of a row that watches progress, so that a moving file redraws nothing else. */
export function FileProgress({
  transfer,
  style,
}: {
  transfer: Transfer;
  style: StyleProp<ViewStyle>;
}): ReactElement | null {
  const reported = useStore(useHitherly().history.progress, (all) => all[transfer.id]);
  if (!reported && transfer.state === 'queued') return null;
  const progress = reported ?? { doneBytes: 0, bytesPerSecond: null };

  return (
    <View style={style}>
      <ProgressBar label={titleOf(transfer)} fraction={fractionOf(progress.doneBytes, transfer.sizeBytes)} />
      <Text size="caption" color="onSurfaceVariant">
        {progressInWords(transfer, progress)}
      </Text>
    </View>
  );
}
