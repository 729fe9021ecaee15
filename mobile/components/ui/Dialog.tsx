import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, WIDTH } from '@/constants/theme';
import { requiredContext } from '@/hooks/requiredContext';
import { usePalette } from '@/hooks/usePalette';
import { Button } from './Button';
import { Scrim } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  body: string;
  /** Without it the dialog only informs. */
  confirm?: { label: string; destructive?: boolean; onPress(): void };
}

const [DialogContext, useDialog] = requiredContext<(question: Question) => void>('A dialog');
export { useDialog };

/** An open question is dropped when `scope` changes, because the screen that asked it is gone. */
export function DialogHost({ scope, children }: PropsWithChildren<{ scope: string }>): ReactElement {
  const [question, setQuestion] = useState<Question>();
  const [lastScope, setLastScope] = useState(scope);
  if (scope !== lastScope) {
    setLastScope(scope);
    setQuestion(undefined);
  }

  return (
    <DialogContext value={setQuestion}>
      {children}
      {question && <Dialog {...question} onClose={() => setQuestion(undefined)} />}
    </DialogContext>
  );
}

function Dialog({ title, body, confirm, onClose }: Question & { onClose(): void }): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.stage}>
        <Scrim onPress={onClose} />
        <View style={[styles.dialog, { backgroundColor: usePalette().surfaceContainer }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" size="title">
              {title}
            </Text>
            <Text size="small" color="onSurfaceVariant">
              {body}
            </Text>
            <View style={styles.buttons}>
              <Button kind="text" label={confirm ? 'Cancel' : 'OK'} onPress={onClose} />
              {confirm && (
                <Button
                  kind="text"
                  label={confirm.label}
                  color={confirm.destructive ? 'error' : 'primary'}
                  onPress={() => {
                    onClose();
                    confirm.onPress();
                  }}
                />
              )}
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.groups,
    paddingVertical: 56,
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: WIDTH.task, borderRadius: RADIUS.dialog, overflow: 'hidden' },
  content: { gap: 14, padding: SPACE.groups, paddingBottom: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8, marginRight: -8 },
});
