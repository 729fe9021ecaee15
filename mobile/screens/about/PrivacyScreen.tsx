import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DeleteAccountRow } from '@/components/DeleteAccountRow';
import { Button, Group, type Point, Points, Screen, TaskPage, Text } from '@/components/ui';
import { useHitherly } from '@/hooks/useHitherly';
import type { ScreenProps } from '@/navigation/routes';

const POINTS: readonly Point[] = [
  {
    icon: 'lock-outline',
    title: 'Encrypted end to end',
    body: 'Everything is sealed before it leaves. The keys are made on your phone and your Mac, and never leave them.',
  },
  {
    icon: 'wifi',
    title: 'Nearby stays nearby',
    body: 'Over Wi-Fi and Bluetooth your devices talk directly, with no account, server or internet.',
  },
  {
    icon: 'smartphone',
    title: 'What this phone keeps',
    body: 'History holds file names, app names and the first 80 characters of copied text, but never a notification’s text or a copy marked as a password. Unsent items wait for up to 24 hours.',
  },
  {
    icon: 'cloud-queue',
    title: 'What the server keeps',
    body: 'Only if you use cloud sync: your email and what is needed to sign you in. The relay sees when data passes, how much, and from which address. It cannot read it and stores none of it.',
  },
  {
    icon: 'delete-outline',
    title: 'Deleting your data',
    body: 'Clear all empties History. Unpair erases the keys and the queue. Delete account and data removes you from the server.',
  },
];

export function PrivacyScreen({ navigation }: ScreenProps): ReactElement {
  // Settings needs a pairing and an account outlives one, so it can be deleted from here too.
  const signedIn = useStore(useHitherly().account.state, ({ step }) => step === 'signedIn');

  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      <TaskPage buttons={<Button kind="soft" label="Done" onPress={navigation.goBack} />}>
        <Text size="lead">
          Only your own devices can read what you sync. Hitherly has no ads, analytics or tracking.
        </Text>
        <Points points={POINTS} />
        {signedIn && (
          <Group>
            <DeleteAccountRow />
          </Group>
        )}
      </TaskPage>
    </Screen>
  );
}
