import type { InstalledApp } from '@hitherly/core';
import { type ReactElement, useCallback } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconDisc, SwitchRow } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { useLoaded } from '@/hooks/useLoaded';

export function AppRow({ packageName, label }: InstalledApp): ReactElement {
  const { mirroring } = useHitherly();
  const attempt = useAttempt();
  const enabled = useStore(mirroring.enabledApps, (apps) => packageName in apps);

  return (
    <SwitchRow
      icon={<AppIcon packageName={packageName} />}
      title={label}
      on={enabled}
      onChange={(on) => attempt(mirroring.setAppEnabled({ packageName, label }, on))}
    />
  );
}

/** Fetched as its row comes into view, so hundreds of apps cost no more than a screenful. */
function AppIcon({ packageName }: { packageName: string }): ReactElement {
  const { mirroring } = useHitherly();
  const icon = useLoaded(useCallback(() => mirroring.appIcon(packageName), [mirroring, packageName]));

  return icon.state === 'ready' && icon.value ? (
    <Image aria-hidden source={{ uri: icon.value }} fadeDuration={0} style={styles.icon} />
  ) : (
    <IconDisc name="apps" tone="plain" />
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40 },
});
