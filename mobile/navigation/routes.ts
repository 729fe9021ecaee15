import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Home' | 'History' | 'Settings', undefined>;

export type StackRoutes = Record<
  'Welcome' | 'Pair' | 'Tabs' | 'Connection' | 'SendFile' | 'AutoCopy' | 'Mirroring' | 'SignIn' | 'About' | 'Privacy',
  undefined
>;

export type ScreenProps = NativeStackScreenProps<StackRoutes>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into its declaration
    interface RootParamList extends StackRoutes {}
  }
}
