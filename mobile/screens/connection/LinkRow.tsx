import { type LinkStatus, type Route, ROUTE_NAMES } from '@hitherly/core';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconDisc, type IconName, Text } from '@/components/ui';
import { useAskFor } from '@/hooks/useAskFor';
import { useHitherly } from '@/hooks/useHitherly';
import { useSetCloudSync } from '@/hooks/useSetCloudSync';
import { useShell } from '@/hooks/useShell';
import { describeLink, type Remedy } from './describeLink';

const ICONS: Record<Route, IconName> = { wifi: 'wifi', bluetooth: 'bluetooth', cloud: 'cloud-queue' };

/** A try that fails the same way changes nothing on screen, so the button itself shows that it was made. */
const TRYING_SHOWN_MS = 1500;

interface Props {
  route: Route;
  status: LinkStatus;
  lanAddress: string | null;
}

export function LinkRow({ route, status, lanAddress }: Props): ReactElement {
  const { state, why, remedy } = describeLink(route, status, lanAddress);
  const up = status.state === 'up';

  return (
    <View style={styles.row}>
      <IconDisc name={ICONS[route]} tone={up ? 'strong' : 'plain'} />
      <View style={styles.words}>
        <View accessible>
          <View style={styles.heading}>
            <Text medium>{ROUTE_NAMES[route]}</Text>
            <Text size="small" color={up ? 'success' : 'onSurfaceVariant'} medium>
              {state}
            </Text>
          </View>
          <Text size="small" color="onSurfaceVariant">
            {why}
          </Text>
        </View>
        {remedy && <RemedyButton remedy={remedy} hint={ROUTE_NAMES[route]} />}
      </View>
    </View>
  );
}

function RemedyButton({ remedy, hint }: { remedy: Remedy; hint: string }): ReactElement {
  const { connection } = useHitherly();
  const shell = useShell();
  const askFor = useAskFor();
  const setCloudSync = useSetCloudSync();
  const [trying, setTrying] = useState(false);

  useEffect(() => {
    if (!trying) return;
    const timer = setTimeout(() => setTrying(false), TRYING_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [trying]);

  const remedies: Record<Remedy, () => void> = {
    'Open Wi-Fi settings': () => shell.openSystemScreen('wifi'),
    'Open Bluetooth settings': () => shell.openSystemScreen('bluetooth'),
    'Allow Nearby devices': () => askFor('nearby'),
    'Turn on cloud sync': () => setCloudSync(true),
    'Try again': () => {
      setTrying(true);
      connection.retry();
    },
  };

  return (
    <View style={styles.remedy}>
      <Button kind="text" label={remedy} hint={hint} busy={trying} onPress={remedies[remedy]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, padding: 14 },
  words: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  remedy: { alignItems: 'flex-start', marginLeft: -12, marginBottom: -12 },
});
