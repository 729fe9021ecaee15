import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { useShell } from '@/hooks/useShell';

const HEADING = { tone: 'accent', icon: 'speed', title: 'Wi-Fi would be much faster' } as const;

export function WifiHint(): ReactElement {
  const { connection, settings } = useHitherly();
  const shell = useShell();
  const attempt = useAttempt();
  const wifiIsUp = useStore(connection.state, ({ links }) => links.wifi.state === 'up');

  return wifiIsUp ? (
    <Banner
      {...HEADING}
      body="Small files take Bluetooth unless you prefer Wi-Fi. You can change this back in Settings."
      actions={{ 'Prefer Wi-Fi': () => void attempt(settings.change({ preferWifi: true })) }}
    />
  ) : (
    <Banner
      {...HEADING}
      body="Join the Mac’s Wi-Fi, or connect the Mac to this phone’s hotspot. Sending moves over by itself."
      actions={{ 'Open Wi-Fi settings': () => shell.openSystemScreen('wifi') }}
    />
  );
}
