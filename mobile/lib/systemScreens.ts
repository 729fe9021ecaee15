import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';
import type { SystemScreen } from '../shell';
import { presence } from './presence';

const ACTIONS: Record<Exclude<SystemScreen, 'app'>, ActivityAction> = {
  accessibility: ActivityAction.ACCESSIBILITY_SETTINGS,
  notificationAccess: ActivityAction.NOTIFICATION_LISTENER_SETTINGS,
  bluetooth: ActivityAction.BLUETOOTH_SETTINGS,
  wifi: ActivityAction.WIFI_SETTINGS,
};

/** The refusal of a second tap. */
const ALREADY_OPENING = 'E_ACTIVITY_ALREADY_STARTED';

export function openSystemScreen(screen: SystemScreen): void {
  const opening = screen === 'app' ? Linking.openSettings() : startActivityAsync(ACTIONS[screen]);
  opening.catch(({ code }: { code?: string }) => {
    if (code !== ALREADY_OPENING) presence.toast('That screen would not open. Find it in your phone’s Settings.');
  });
}
