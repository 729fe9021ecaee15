import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useShell } from '@/hooks/useShell';
import { Button, Icon, Steps, Text, Touchable } from './ui';

const QUESTION = 'Does Android say “Restricted setting”?';
const STEPS = [
  'Open Hitherly’s app info.',
  'Tap the three dots at the top, then Allow restricted settings.',
  'Come back here and try again.',
];

/** Android locks accessibility and notification access for an app that did not come from a store. */
export function RestrictedSettingsHelp(): ReactElement {
  const shell = useShell();
  const [open, setOpen] = useState(false);

  return (
    <View style={[styles.card, { backgroundColor: usePalette().surfaceContainer }]}>
      <Touchable label={QUESTION} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.question}>
        <Text size="small" color="onSurfaceVariant" medium style={styles.words}>
          {QUESTION}
        </Text>
        <Icon name={open ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {open && (
        <View style={styles.answer}>
          <Steps steps={STEPS} />
          <Button kind="soft" label="Open app info" onPress={() => shell.openSystemScreen('app')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.group, overflow: 'hidden' },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 14,
  },
  words: { flex: 1 },
  answer: { gap: 14, padding: SPACE.gutter, paddingTop: 0 },
});
