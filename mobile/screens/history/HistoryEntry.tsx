import { isUnfinished, type Transfer } from '@hitherly/core';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TransferRow } from '@/components/transfer/TransferRow';
import { Icon } from '@/components/ui';
import { clockTime } from '@/components/words';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const DELETING_DRAG = 110;

interface Props {
  transfer: Transfer;
  onDelete(transfer: Transfer): void;
}

/** An unfinished item cannot be swiped away: that would look like a deletion while it is still going to be sent. */
export const HistoryEntry = memo(function HistoryEntry({ transfer, onDelete }: Props): ReactElement {
  const [swiped, setSwiped] = useState<Transfer>();
  const [mounts, setMounts] = useState(0);
  const when = clockTime(transfer.createdAt);

  // The list recycles rows. Only one that has been swiped must start afresh, and mounting one is slow.
  function startAfresh(): void {
    setSwiped(undefined);
    setMounts(mounts + 1);
  }

  function remove(): void {
    startAfresh();
    onDelete(transfer);
  }

  if (swiped && swiped.id !== transfer.id) startAfresh();
  if (isUnfinished(transfer)) return <TransferRow transfer={transfer} when={when} />;

  return (
    <Swipeable
      key={mounts}
      rightThreshold={DELETING_DRAG}
      overshootRight={false}
      renderRightActions={() => <Bin />}
      onSwipeableOpenStartDrag={() => setSwiped(transfer)}
      onSwipeableClose={() => setSwiped(undefined)}
      onSwipeableOpen={remove}
    >
      <TransferRow transfer={transfer} when={when} onDelete={remove} swiping={swiped === transfer} />
    </Swipeable>
  );
});

function Bin(): ReactElement {
  return (
    <View style={[styles.bin, { backgroundColor: usePalette().errorContainer }]}>
      <Icon name="delete-outline" color="onErrorContainer" />
    </View>
  );
}

const styles = StyleSheet.create({
  bin: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACE.groups },
});
