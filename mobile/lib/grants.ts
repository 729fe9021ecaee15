import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { AppState, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { createStore } from 'zustand/vanilla';
import appConfig from '../app.json';
import power from '../modules/power';
import presence from '../modules/presence';
import tile from '../modules/tile';
import type { Grant, GrantState, Shell } from '../shell';
import { inFront } from './inFront';
import { log } from './log';

interface Gate {
  isGranted(): boolean | Promise<boolean>;
  /** Resolves to whether the system would show its prompt again. Null where it has none. */
  prompt: (() => Promise<boolean>) | null;
}

const { BLUETOOTH_CONNECT, BLUETOOTH_SCAN, CAMERA, NEARBY_WIFI_DEVICES, POST_NOTIFICATIONS } =
  PermissionsAndroid.PERMISSIONS;

/** It brought the permissions for notices and nearby Wi-Fi, and the prompt that adds a tile. */
const fromAndroid13 = Number(Platform.Version) >= 33;

const holds = async (...permissions: Permission[]): Promise<boolean> =>
  (await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);

const request = async (...permissions: Permission[]): Promise<boolean> =>
  !Object.values(await PermissionsAndroid.requestMultiple(permissions)).includes('never_ask_again');

async function requestExemption(): Promise<boolean> {
  const data = `package:${appConfig.expo.android.package}`;
  await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, { data });
  return true;
}

const gates: Record<Grant, Gate> = {
  camera: { isGranted: () => holds(CAMERA), prompt: () => request(CAMERA) },
  nearby: {
    isGranted: () => holds(BLUETOOTH_SCAN, BLUETOOTH_CONNECT),
    prompt: () => request(BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ...(fromAndroid13 ? [NEARBY_WIFI_DEVICES] : [])),
  },
  notifications: {
    isGranted: () => presence.mayPost(),
    prompt: fromAndroid13 ? () => request(POST_NOTIFICATIONS) : null,
  },
  battery: { isGranted: () => power.isExempt(), prompt: requestExemption },
  tile: { isGranted: () => tile.isAdded(), prompt: fromAndroid13 ? () => tile.offer() : null },
};

const store = createStore<Record<Grant, GrantState>>(() => ({
  camera: 'askable',
  nearby: 'askable',
  notifications: 'askable',
  battery: 'askable',
  tile: 'askable',
}));

/** Android tells that it will not prompt again only in its answer to a request, so `blocked` is remembered. */
async function refresh(grant: Grant, wouldPrompt?: boolean): Promise<boolean> {
  const granted = await gates[grant].isGranted();
  const before = store.getState()[grant];
  const askable = gates[grant].prompt !== null && (wouldPrompt ?? before !== 'blocked');
  const state: GrantState = granted ? 'granted' : askable ? 'askable' : 'blocked';
  if (state !== before) store.setState({ [grant]: state });
  return granted;
}

function refreshAll(): void {
  for (const grant of Object.keys(gates) as Grant[]) refresh(grant).catch(() => log('grant check failed'));
}

refreshAll();
inFront.subscribe((active) => active && refreshAll());
// The shade, where a tile is added by hand, takes the focus but leaves the app in front.
AppState.addEventListener('focus', refreshAll);

export const grants: Shell['grants'] = store;

export const ask: Shell['ask'] = async (grant) => refresh(grant, await gates[grant].prompt?.().catch(() => false));
