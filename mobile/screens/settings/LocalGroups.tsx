import type { AutoCopyState } from '@hitherly/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { GrantRow } from '@/components/GrantRow';
import { Group, Row, SwitchRow } from '@/components/ui';
import { dateInWords, groupedCode } from '@/components/words';
import { useAttempt } from '@/hooks/useAttempt';
import { useAutoCopySwitch } from '@/hooks/useAutoCopySwitch';
import { useCurrentLink } from '@/hooks/useCurrentLink';
import { useHitherly } from '@/hooks/useHitherly';
import { useMirroringSummary } from '@/hooks/useMirroringSummary';

const AUTO_COPY_DETAILS: Record<AutoCopyState, string> = {
  off: 'Send what you copy without a tap',
  awaitingService: 'Not yet on in Accessibility settings',
  on: 'What you copy goes to your Mac',
  stopped: 'Its service has stopped',
};

export function ClipboardGroup(): ReactElement {
  const { state, set } = useAutoCopySwitch();
  return (
    <Group title="Clipboard" note="Text copied on the Mac always arrives by itself.">
      <SwitchRow
        icon="flash-on"
        title="Auto-copy"
        detail={AUTO_COPY_DETAILS[state]}
        on={state === 'on'}
        onChange={set}
      />
      <GrantRow grant="tile" />
    </Group>
  );
}

export function NotificationsGroup(): ReactElement {
  const navigation = useNavigation();
  const summary = useMirroringSummary();
  return (
    <Group title="Notifications">
      <Row
        icon="mark-chat-unread"
        title="Notification mirroring"
        detail={summary}
        onPress={() => navigation.navigate('Mirroring')}
      />
      <GrantRow grant="notifications" />
    </Group>
  );
}

export function ConnectionGroup(): ReactElement {
  const { settings } = useHitherly();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const link = useCurrentLink();
  const on = useStore(settings.state, ({ preferWifi }) => preferWifi);

  return (
    <Group title="Connection">
      <Row
        icon="swap-horiz"
        title="Current link"
        detail={link.name}
        onPress={() => navigation.navigate('Connection')}
      />
      <SwitchRow
        icon="wifi"
        title="Prefer Wi-Fi over Bluetooth"
        detail={on ? 'Everything tries Wi-Fi first' : 'Only large items try Wi-Fi first'}
        on={on}
        onChange={(preferWifi) => attempt(settings.change({ preferWifi }))}
      />
      <GrantRow grant="battery" />
    </Group>
  );
}

export function MacGroup(): ReactElement | null {
  const pairing = useStore(useHitherly().pairing.state);
  if (pairing.step !== 'paired') return null;

  return (
    <Group title="This Mac">
      <Row icon="laptop-mac" title={pairing.macName} detail={`Paired on ${dateInWords(pairing.pairedAt)}`} />
      <Row icon="lock-outline" title="Check code" detail={groupedCode(pairing.checkCode)} />
    </Group>
  );
}
