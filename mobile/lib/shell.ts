import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import appConfig from '../app.json';
import type { Shell } from '../shell';
import { clipboard } from './clipboard';
import { ask, grants } from './grants';
import { openFile } from './receivedFile';
import { Scanner } from './Scanner';
import { pickFiles } from './sources';
import { openSystemScreen } from './systemScreens';

const HAPTICS = { success: AndroidHaptics.Confirm, error: AndroidHaptics.Reject } as const;

export const shell: Shell = {
  version: appConfig.expo.version,
  Scanner,
  grants,
  ask,
  openSystemScreen,
  pickFiles,
  openFile,
  copyText: async (text) => void (await clipboard.write(text, false)),
  vibrate: (outcome) => void performAndroidHapticsAsync(HAPTICS[outcome]),
  hideSplash: hide,
};
