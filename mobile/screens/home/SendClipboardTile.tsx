import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Spinner, Text, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useMacName } from '@/hooks/useHitherly';
import type { SendOutcome } from './sendOutcome';
import { useSendClipboard } from './useSendClipboard';

export function SendClipboardTile(): ReactElement {
  const macName = useMacName();
  const { outcome, send } = useSendClipboard();
  const looks: Record<SendOutcome, { icon?: IconName; status: string }> = {
    idle: { icon: 'content-paste-go', status: 'Then paste on your Mac' },
    sending: { status: 'Sending…' },
    waiting: { icon: 'schedule', status: `Waiting for ${macName}` },
    sent: { icon: 'check-circle', status: 'Sent to Mac' },
    failed: { icon: 'error-outline', status: 'Could not send' },
  };
  const { icon, status } = looks[outcome];

  return (
    <Tile tone="strong" label="Send clipboard" accessibilityHint={status} onPress={send} style={styles.tile}>
      <View style={styles.picture}>
        {icon ? <Icon name={icon} size={44} color="onPrimary" /> : <Spinner color="onPrimary" />}
      </View>
      <Text size="title" color="onPrimary" medium centered>
        Send clipboard
      </Text>
      <View aria-live="polite">
        <Text size="small" color="onPrimary" centered numberOfLines={2}>
          {status}
        </Text>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 168, gap: 2, padding: SPACE.gutter },
  picture: { height: 44, justifyContent: 'center', marginBottom: 10 },
});
