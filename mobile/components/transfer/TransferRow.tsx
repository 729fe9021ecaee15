import { canCancel, isUnfinished, type Transfer } from '@hitherly/core';
import { memo, type ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { usePalette } from '@/hooks/usePalette';
import { useShell } from '@/hooks/useShell';
import { Button, Text, Touchable, useSnackbar } from '../ui';
import { factsOf, KIND_NAMES, titleOf } from './describe';
import { FileProgress } from './FileProgress';
import { TransferIcon } from './TransferIcon';

interface Props {
  transfer: Transfer;
  /** Its time, worded to suit the list. */
  when?: string;
  /** Offered to screen readers, which cannot swipe. */
  onDelete?(): void;
  /** While it is set, letting go is not a tap. */
  swiping?: boolean;
}

export const TransferRow = memo(function TransferRow(props: Props): ReactElement {
  const { history } = useHitherly();
  const attempt = useAttempt();
  const { transfer } = props;
  const { id, kind, state, error, canRetry } = transfer;
  const hint = titleOf(transfer);

  return (
    <View testID="transfer" style={{ backgroundColor: usePalette().surface }}>
      <View style={styles.line}>
        <Summary {...props} />
        {canCancel(transfer) && (
          <Button kind="text" label="Cancel" hint={hint} onPress={() => attempt(history.cancel(id))} />
        )}
        {canRetry && <Button kind="text" label="Retry" hint={hint} onPress={() => attempt(history.retry(id))} />}
      </View>
      {kind === 'file' && isUnfinished(transfer) && <FileProgress key={id} transfer={transfer} style={styles.under} />}
      {error !== undefined && (
        <Text size="small" color={state === 'failed' ? 'error' : 'onSurfaceVariant'} style={styles.under}>
          {error}
        </Text>
      )}
    </View>
  );
});

/** What the item is. For a received file it is also the button that opens it. */
function Summary({ transfer, when, onDelete, swiping }: Props): ReactElement {
  const shell = useShell();
  const say = useSnackbar();
  const attempt = useAttempt();
  const { kind, direction, state, localUri, mimeType = 'application/octet-stream' } = transfer;
  const title = titleOf(transfer);
  const facts = when ? [...factsOf(transfer), when] : factsOf(transfer);
  const label = [KIND_NAMES[kind], title, ...facts].join(', ');

  const readerActions: AccessibilityProps | undefined = onDelete && {
    accessibilityActions: [{ name: 'delete', label: 'Delete' }],
    onAccessibilityAction: ({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(),
  };

  async function open(uri: string): Promise<void> {
    if (!(await shell.openFile(uri, mimeType))) say({ text: 'This file is no longer in Downloads' });
  }

  const content = (
    <>
      <TransferIcon transfer={transfer} />
      <View style={styles.words}>
        <Text numberOfLines={1} ellipsizeMode={kind === 'file' ? 'middle' : 'tail'}>
          {title}
        </Text>
        <Text size="small" color="onSurfaceVariant">
          {facts.join(' · ')}
        </Text>
      </View>
    </>
  );

  return localUri && direction === 'in' && state === 'done' ? (
    <Touchable
      label={label}
      accessibilityHint="Opens the file"
      disabled={swiping}
      onPress={() => attempt(open(localUri))}
      style={styles.summary}
      {...readerActions}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.summary} {...readerActions}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', paddingRight: 4 },
  summary: {
    flexGrow: 1,
    flexBasis: 230,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingLeft: SPACE.gutter,
    paddingRight: 12,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  under: { gap: 4, marginTop: -4, paddingLeft: 72, paddingRight: SPACE.gutter, paddingBottom: 10 },
});
