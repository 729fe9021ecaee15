import { DefaultTheme, type InitialState, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { DialogHost } from '@/components/ui';
import { useHitherly } from '@/hooks/useHitherly';
import { useIsDark, usePalette } from '@/hooks/usePalette';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { PrivacyScreen } from '@/screens/about/PrivacyScreen';
import { AutoCopyScreen } from '@/screens/autoCopy/AutoCopyScreen';
import { ConnectionSheet } from '@/screens/connection/ConnectionSheet';
import { MirroringScreen } from '@/screens/mirroring/MirroringScreen';
import { PairScreen } from '@/screens/pair/PairScreen';
import { SendFileScreen } from '@/screens/sendFile/SendFileScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const MID_PAIRING: InitialState = { routes: [{ name: 'Welcome' }, { name: 'Pair' }] };

function useNavigationTheme(): Theme {
  const { primary, surface, onSurface, outlineVariant, error } = usePalette();
  return {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {
      primary,
      background: surface,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: error,
    },
  };
}

/** The pairing decides which screens exist, so Home cannot be reached without one. */
export function Navigation(): ReactElement {
  const step = useStore(useHitherly().pairing.state, (state) => state.step);
  const paired = step === 'paired';
  const era = paired ? 'paired' : 'unpaired';
  const [initialState] = useState(paired || step === 'unpaired' ? undefined : MID_PAIRING);

  return (
    <DialogHost scope={era}>
      <NavigationContainer theme={useNavigationTheme()} initialState={initialState} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {paired ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen
                name="Connection"
                component={ConnectionSheet}
                options={{ presentation: 'transparentModal', animation: 'fade' }}
              />
              <Stack.Screen name="SendFile" component={SendFileScreen} />
              <Stack.Screen name="AutoCopy" component={AutoCopyScreen} />
              <Stack.Screen name="Mirroring" component={MirroringScreen} />
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="Pair" component={PairScreen} />
            </>
          )}
          <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={era} />
        </Stack.Navigator>
      </NavigationContainer>
    </DialogHost>
  );
}
