import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Hitherly } from '@hitherly/core';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LoadFailure } from '@/components/LoadFailure';
import { Screen, SnackbarHost, TaskPage } from '@/components/ui';
import { HitherlyContext } from '@/hooks/useHitherly';
import { useLoaded } from '@/hooks/useLoaded';
import { ShellContext } from '@/hooks/useShell';
import { Navigation } from '@/navigation/Navigation';
import type { Shell } from './shell';

interface Props {
  /** Gives the running core. Called again after a failure, it tries again. */
  start: () => Promise<Hitherly>;
  shell: Shell;
}

export function App(props: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <Started {...props} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Draws nothing, which leaves the splash up, until there is a whole screen to show. */
function Started({ start, shell }: Props): ReactElement | null {
  const core = useLoaded(start);
  const [iconsLoaded, iconsError] = useFonts(MaterialIcons.font);
  if (core.state === 'loading' || !(iconsLoaded || iconsError)) return null;

  return (
    <View role="main" style={styles.fill} onLayout={() => shell.hideSplash()}>
      {core.state === 'failed' ? (
        <Screen>
          <TaskPage>
            <LoadFailure title="Hitherly could not start" {...core} />
          </TaskPage>
        </Screen>
      ) : (
        <HitherlyContext value={core.value}>
          <ShellContext value={shell}>
            <SnackbarHost>
              <Navigation />
            </SnackbarHost>
          </ShellContext>
        </HitherlyContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
