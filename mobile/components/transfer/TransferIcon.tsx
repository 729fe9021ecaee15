import type { Transfer } from '@hitherly/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Icon, IconDisc } from '../ui';
import { iconOf } from './describe';

function toneOf({ state, direction }: Transfer): Tone {
  if (state === 'failed') return 'error';
  if (state === 'queued') return 'warning';
  if (state === 'cancelled') return 'plain';
  return direction === 'out' ? 'soft' : 'accent';
}

/** The kind of item, with a small arrow for its direction. */
export function TransferIcon({ transfer }: { transfer: Transfer }): ReactElement {
  return (
    <View>
      <IconDisc name={iconOf(transfer)} tone={toneOf(transfer)} />
      <View style={[styles.arrow, { backgroundColor: usePalette().surface }]}>
        <Icon name={transfer.direction === 'out' ? 'arrow-upward' : 'arrow-downward'} size={14} color="onSurface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', right: -4, bottom: -4, padding: 2, borderRadius: 9 },
});
