import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RestrictedSettingsHelp } from '@/components/RestrictedSettingsHelp';
import { Button, Group, SwitchRow, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { useMirroringSummary } from '@/hooks/useMirroringSummary';
import { useShell } from '@/hooks/useShell';

export function MirroringControls(): ReactElement {
  const { mirroring, settings } = useHitherly();
  const shell = useShell();
  const attempt = useAttempt();
  const summary = useMirroringSummary();
  const on = useStore(settings.state, ({ mirroringEnabled }) => mirroringEnabled);
  const access = useStore(mirroring.access);

  return (
    <>
      <Group>
        <SwitchRow
          title="Notification mirroring"
          detail={summary}
          on={on}
          onChange={(mirroringEnabled) => attempt(settings.change({ mirroringEnabled }))}
        />
        {!access && (
          <View style={styles.access}>
            <Text size="small" color="onSurfaceVariant">
              Hitherly needs notification access to show notifications on your Mac. Only the apps that you choose below
              are passed on.
            </Text>
            <Button label="Grant access" onPress={() => shell.openSystemScreen('notificationAccess')} />
          </View>
        )}
      </Group>
      {!access && <RestrictedSettingsHelp />}
    </>
  );
}

const styles = StyleSheet.create({
  access: { gap: 14, padding: SPACE.gutter },
});
