import type { InstalledApp, PostedNotification, Shade, ShadeEvent } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';
import native from '../modules/notification-listener';
import { crypto } from './crypto';
import { inFront } from './inFront';

const access = createStore<boolean>(() => native.hasAccess());
const checkAccess = (): void => access.setState(native.hasAccess());

native.addListener('onBinding', checkAccess);
// A listener that is not bound hears nothing, not even that its access is gone.
inFront.subscribe((isInFront) => {
  if (!isInFront) return;
  checkAccess();
  native.rebind();
});

export const shade: Shade = {
  access,
  active: async () => JSON.parse((await native.active()) ?? 'null') as PostedNotification[] | null,
  onEvent(listener) {
    const subscription = native.addListener('onShade', ({ json }) => listener(JSON.parse(json) as ShadeEvent));
    native.rebind();
    return () => subscription.remove();
  },
  reply: (key, text) => native.reply(crypto.toBytes(key, 'utf8'), crypto.toBytes(text, 'utf8')),
  installedApps: async () => JSON.parse(await native.installedApps()) as InstalledApp[],
  appIcon: (packageName) => native.appIcon(packageName),
};
