import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner, Halves, Screen, SmallTile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAutoCopySwitch } from '@/hooks/useAutoCopySwitch';
import { MacHeader } from './MacHeader';
import { RecentTransfers } from './RecentTransfers';
import { SendClipboardTile } from './SendClipboardTile';
import { SetupCard } from './SetupCard';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const autoCopy = useAutoCopySwitch();
  const on = autoCopy.state === 'on';

  return (
    <Screen>
      <ScrollView>
        <View style={styles.top}>
          <MacHeader />
          <View style={styles.tiles}>
            <SendClipboardTile />
            <Halves>
              <SmallTile
                icon="upload-file"
                label="Send file"
                detail="Up to 2 GB"
                onPress={() => navigation.navigate('SendFile')}
              />
              <SmallTile
                role="switch"
                aria-checked={on}
                icon={on ? 'flash-on' : 'flash-off'}
                label="Auto-copy"
                detail={on ? 'On' : 'Off'}
                onPress={() => autoCopy.set(!on)}
              />
            </Halves>
          </View>
          {autoCopy.state === 'stopped' && (
            <Banner
              icon="flash-off"
              title="Auto-copy has stopped"
              body="Its accessibility service was turned off, so your copies are no longer sent by themselves."
              actions={{ Dismiss: () => autoCopy.set(false), 'Turn on again': () => autoCopy.set(true) }}
            />
          )}
          <SetupCard />
        </View>
        <RecentTransfers />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.gutter, padding: SPACE.gutter },
  tiles: { gap: SPACE.tiles },
});
