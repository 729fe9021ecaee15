import { Refusal, type Hitherly, type Route, type Settings, type Transfer } from '@hitherly/core';
import { z } from 'zod';
import { fileAt } from '../node/files';
import type { HeadlessDevice } from './device';

const text = z.string();
const flag = z.boolean().optional();

export const command = z.discriminatedUnion('do', [
  z.object({ do: z.enum(['confirm', 'sendClipboard', 'deleteAccount', 'signOut', 'unpair', 'state', 'memory']) }),
  z.object({ do: z.literal('scan'), code: text }),
  z.object({ do: z.literal('copy'), text, sensitive: z.boolean().default(false) }),
  z.object({ do: z.literal('sendFiles'), paths: z.array(text) }),
  z.object({ do: z.enum(['cancel', 'retry']), transfer: text }),
  z.object({
    do: z.literal('set'),
    preferWifi: flag,
    autoCopy: flag,
    cloudEnabled: flag,
    mirroringEnabled: flag,
    apps: z.array(text).optional(),
  }),
  z.object({
    do: z.literal('notify'),
    key: text,
    pkg: text,
    title: text.nullable().default(null),
    text: text.nullable().default(null),
    canReply: z.boolean().default(false),
    ongoing: z.boolean().default(false),
  }),
  z.object({ do: z.literal('dismiss'), key: text }),
  z.object({ do: z.literal('requestCode'), email: text }),
  z.object({ do: z.literal('signIn'), email: text, code: text }),
]);

export type Command = z.output<typeof command>;

export interface PhoneState {
  macName: string | null;
  link: Route | 'offline';
  clipboard: string;
  settings: Pick<Settings, 'preferWifi' | 'autoCopy' | 'autoCopyConsentAt' | 'cloudEnabled' | 'mirroringEnabled'>;
  transfers: readonly Transfer[];
  replies: readonly { key: string; reply: string }[];
}

async function look(app: Hitherly, device: HeadlessDevice): Promise<PhoneState> {
  const pairing = app.pairing.state.getState();
  const { preferWifi, autoCopy, autoCopyConsentAt, cloudEnabled, mirroringEnabled } = app.settings.state.getState();
  return {
    macName: pairing.step === 'paired' ? pairing.macName : null,
    link: app.connection.state.getState().current,
    clipboard: device.clipboard.text(),
    settings: { preferWifi, autoCopy, autoCopyConsentAt, cloudEnabled, mirroringEnabled },
    transfers: (await app.history.page(null, Infinity)).transfers,
    replies: device.shade.state.getState().replies,
  };
}

async function set(app: Hitherly, device: HeadlessDevice, changes: Extract<Command, { do: 'set' }>): Promise<void> {
  const { preferWifi, autoCopy, cloudEnabled, mirroringEnabled, apps } = changes;
  if (preferWifi !== undefined) await app.settings.change({ preferWifi });
  if (cloudEnabled !== undefined) await app.account.setCloudEnabled(cloudEnabled);
  if (autoCopy === false) await app.autoCopy.turnOff();
  if (autoCopy) {
    await app.autoCopy.agree();
    device.copyWatcher.setRunning(true);
  }
  if (mirroringEnabled !== undefined) await app.settings.change({ mirroringEnabled });
  if (!apps) return;
  for (const packageName of new Set([...Object.keys(app.mirroring.enabledApps.getState()), ...apps])) {
    await app.mirroring.setAppEnabled({ packageName, label: packageName }, apps.includes(packageName));
  }
}

/** Does what the user would, and returns what the answer adds. */
export async function perform(app: Hitherly, device: HeadlessDevice, order: Command): Promise<object | void> {
  switch (order.do) {
    case 'scan': {
      await app.pairing.scan(order.code);
      const state = app.pairing.state.getState();
      return state.step === 'comparing' ? { macName: state.macName, checkCode: state.checkCode } : undefined;
    }
    case 'confirm':
    case 'unpair':
      return app.pairing[order.do]();
    case 'copy':
      return device.copy({ kind: 'text', text: order.text, sensitive: order.sensitive });
    case 'sendClipboard':
      return void (await app.sendClipboard());
    case 'sendFiles': {
      const transfers = await app.sendFiles(order.paths.map(fileAt));
      const error = transfers.every(({ state }) => state === 'failed') && transfers[0]?.error;
      if (error) throw new Refusal('refused', error);
      return;
    }
    case 'cancel':
    case 'retry':
      return app.history[order.do](order.transfer);
    case 'set':
      return set(app, device, order);
    case 'notify':
      return device.shade.post(order);
    case 'dismiss':
      return device.shade.dismiss(order.key);
    case 'requestCode':
      return app.account.requestCode(order.email);
    case 'signIn':
      return app.account.signIn(order.email, order.code);
    case 'signOut':
    case 'deleteAccount':
      return app.account[order.do]();
    case 'state':
      return look(app, device);
    case 'memory':
      return { residentBytes: process.memoryUsage.rss() };
  }
}
