import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '@/components/Drawings';
import { Banner, Button, type Point, Points, Screen, TaskPage, Text } from '@/components/ui';
import { useHitherly } from '@/hooks/useHitherly';
import type { ScreenProps } from '@/navigation/routes';

const POINTS: readonly Point[] = [
  {
    icon: 'content-paste',
    title: 'Copy there, paste here',
    body: 'What you copy on your Mac is ready on your phone. One tap sends it the other way.',
  },
  {
    icon: 'devices',
    title: 'Files and notifications too',
    body: 'Share files both ways, and answer your phone’s messages from the Mac.',
  },
  {
    icon: 'lock-outline',
    title: 'For your eyes only',
    body: 'End-to-end encrypted over Wi-Fi or Bluetooth, with no account needed.',
  },
];

export function WelcomeScreen({ navigation }: ScreenProps): ReactElement {
  const endedBy = useStore(useHitherly().pairing.state, (state) =>
    state.step === 'unpaired' ? state.endedBy : undefined,
  );

  return (
    <Screen>
      <TaskPage
        buttons={
          <>
            <Button label="Pair with Mac" icon="qr-code-scanner" onPress={() => navigation.navigate('Pair')} />
            <Button kind="text" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
          </>
        }
      >
        {endedBy !== undefined && (
          <Banner icon="link-off" body={`${endedBy} unpaired from this phone. Pair again to keep them in sync.`} />
        )}
        <View style={styles.pitch}>
          <View style={styles.heading}>
            <Logo />
            <Text role="heading" size="display" color="primary">
              Welcome to{'\n'}
              <Text size="display" medium>
                Hitherly
              </Text>
            </Text>
          </View>
          <Points points={POINTS} />
        </View>
      </TaskPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'space-evenly', gap: 24 },
  heading: { gap: 20 },
});
