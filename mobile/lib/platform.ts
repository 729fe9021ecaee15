import type { Platform } from '@hitherly/core';
import { deviceName, modelName } from 'expo-device';
import appConfig from '../app.json';
import { ble } from './ble';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { copyWatcher } from './copyWatcher';
import { crypto } from './crypto';
import { downloads } from './downloads';
import { inbox } from './inbox';
import { inFront } from './inFront';
import { lan } from './lan';
import { log } from './log';
import { network } from './network';
import { presence } from './presence';
import { screenOn } from './screenOn';
import { secrets } from './secrets';
import { serverAt } from './server';
import { shade } from './shade';
import { sources } from './sources';
import { storage } from './storage';

export const platform: Platform = {
  deviceName: deviceName || modelName || 'Android phone',
  packageName: appConfig.expo.android.package,
  clock,
  log,
  crypto,
  secrets,
  storage,
  screenOn,
  inFront,
  presence,
  network,
  lan,
  ble,
  server: serverAt(process.env.EXPO_PUBLIC_SERVER_URL, { httpsOnly: !__DEV__ }),
  push: null,
  clipboard,
  inbox,
  copyWatcher,
  sources,
  downloads,
  shade,
};
