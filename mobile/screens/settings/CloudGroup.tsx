import type { AccountState } from '@hitherly/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Group, Row, SwitchRow, useDialog } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useHitherly } from '@/hooks/useHitherly';
import { useSetCloudSync } from '@/hooks/useSetCloudSync';

const detailOf = (session: AccountState): string =>
  session.step === 'signedOut' && session.expired
    ? 'Your session ended, so this was turned off. Turn it on to sign in again.'
    : 'Reach your Mac when you are apart';

export function CloudGroup(): ReactElement {
  const { account, settings } = useHitherly();
  const showDialog = useDialog();
  const attempt = useAttempt();
  const setCloudSync = useSetCloudSync();
  const session = useStore(account.state);
  const on = useStore(settings.state, ({ cloudEnabled }) => cloudEnabled);

  const confirmSignOut = (): void =>
    showDialog({
      title: 'Sign out?',
      body: 'Cloud sync turns off. Wi-Fi and Bluetooth keep working.',
      confirm: { label: 'Sign out', onPress: () => attempt(account.signOut(), 'Signed out') },
    });

  return (
    <Group title="Cloud sync" note="The relay passes on encrypted data. It cannot read it, and stores none of it.">
      <SwitchRow icon="cloud-queue" title="Cloud sync" detail={detailOf(session)} on={on} onChange={setCloudSync} />
      {session.step === 'signedIn' && (
        <Row icon="logout" title="Sign out" detail={session.email} onPress={confirmSignOut} />
      )}
    </Group>
  );
}
