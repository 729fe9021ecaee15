import type { ConfigContext, ExpoConfig } from 'expo/config';
import app from './app.json';
import palette from './constants/palette.json';

/** 1.2.3 becomes 1002003, so a later version always has the higher code. */
function versionCodeOf(version: string): number {
  if (!/^\d{1,3}(\.\d{1,3}){2}$/.test(version)) throw new Error(`The version must look like 1.2.3, not "${version}".`);
  return version.split('.').reduce((code, part) => code * 1000 + Number(part), 0);
}

/** Adds to app.json what comes from the version and the palette, and the plugins. */
export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  primaryColor: palette.light.primary,
  android: {
    ...config.android,
    versionCode: versionCodeOf(app.expo.version),
    adaptiveIcon: { ...config.android?.adaptiveIcon, backgroundColor: palette.seed },
  },
  plugins: [
    // Below 31 a Bluetooth scan needs the location permission. The Mac speaks ws://, with every message sealed.
    ['expo-build-properties', { android: { minSdkVersion: 31, usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: palette.light.surface,
        dark: { backgroundColor: palette.dark.surface },
      },
    ],
    ['./plugins/withPalette.ts', palette],
    ['./plugins/withStorageLimit.ts', { megabytes: 1024 }],
    './plugins/withoutDeviceTransfer.ts',
    './plugins/withReleaseRules.ts',
  ],
});
