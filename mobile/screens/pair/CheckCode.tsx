import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MacDrawing } from '@/components/Drawings';
import { Button, Message, TaskPage, Text } from '@/components/ui';
import { groupedCode } from '@/components/words';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  macName: string;
  code: string;
  /** Confirmed on the phone, and waiting for the Mac. */
  confirmed: boolean;
  onConfirm(): void;
  onReject(): void;
  onCancel(): void;
}

export function CheckCode({ macName, code, confirmed, onConfirm, onReject, onCancel }: Props): ReactElement {
  const buttons = confirmed ? (
    <>
      <Button busy kind="soft" label="Waiting for your Mac…" onPress={onConfirm} />
      <Button kind="text" label="Cancel" onPress={onCancel} />
    </>
  ) : (
    <>
      <Button label="Confirm" onPress={onConfirm} />
      <Button kind="text" label="Codes don't match" onPress={onReject} />
    </>
  );

  return (
    <TaskPage buttons={buttons}>
      <Message
        picture={<MacDrawing lit />}
        title={macName}
        body={confirmed ? 'If your Mac asks, confirm this code there too.' : 'Does your Mac show the same code?'}
      >
        <View style={[styles.plate, { backgroundColor: usePalette().secondaryContainer }]}>
          <Text testID="check-code" medium centered style={styles.code}>
            {groupedCode(code)}
          </Text>
        </View>
      </Message>
    </TaskPage>
  );
}

const styles = StyleSheet.create({
  plate: { alignSelf: 'stretch', paddingVertical: 22, borderRadius: RADIUS.tile },
  code: { fontSize: 44, lineHeight: 52, letterSpacing: 5, fontVariant: ['tabular-nums'] },
});
