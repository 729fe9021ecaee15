import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { GrantRow, SETUP_GRANTS } from '@/components/GrantRow';
import { GroupTitle, IconButton } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { usePalette } from '@/hooks/usePalette';
import { useShell } from '@/hooks/useShell';

export function SetupCard(): ReactElement | null {
  const { settings } = useHitherly();
  const palette = usePalette();
  const attempt = useAttempt();
  const dismissed = useStore(settings.state, ({ setupDismissed }) => setupDismissed);
  const grants = useStore(useShell().grants);
  const left = SETUP_GRANTS.filter((grant) => grants[grant] !== 'granted');
  if (dismissed || left.length === 0) return null;

  return (
    <View style={[styles.card, { backgroundColor: palette.surfaceContainer }]}>
      <View style={styles.bar}>
        <GroupTitle style={styles.title}>Finish setting up</GroupTitle>
        <IconButton
          label="Dismiss set-up"
          icon="close"
          onPress={() => attempt(settings.change({ setupDismissed: true }), 'You can finish any time in Settings')}
        />
      </View>
      {left.map((grant) => (
        <GrantRow key={grant} grant={grant} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6, borderRadius: RADIUS.tile, overflow: 'hidden' },
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  title: { flex: 1 },
});
