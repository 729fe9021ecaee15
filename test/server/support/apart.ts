import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { HeadlessPhone } from '../../../dev/headless/driver';
import { startNodeMac, type NodeMacOptions } from '../../../dev/mac/nodeMac';
import type { Mailbox } from '../../../dev/mailbox';
import { EMAIL } from './cloud';
import { eventually } from './eventually';

type Reachable = { url: string };

/** The real core on a phone and on a Mac: paired, signed in to one account, and with no local link left. */
export async function startApart(
  mailbox: Mailbox,
  phoneServer: Reachable,
  macServer: Reachable,
  { features, onClip }: Pick<NodeMacOptions, 'features' | 'onClip'> = {},
) {
  const folder = await mkdtemp(join(tmpdir(), 'hitherly-cloud-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  const clips = { onMac: [] as string[], onPhone: [] as string[] };

  const phone = new HeadlessPhone({ home: join(folder, 'phone'), server: phoneServer.url });
  onTestFinished(() => phone.kill());
  phone.on('clipboard', (text) => clips.onPhone.push(text));
  const mac = await startNodeMac({
    home: join(folder, 'mac'),
    serverUrl: macServer.url,
    features,
    onClip(text, sensitive) {
      clips.onMac.push(text);
      return onClip?.(text, sensitive);
    },
  });
  onTestFinished(mac.close);

  const link = async () => (await phone.state()).link;
  await phone.pair(mac.newCode());
  await eventually(link).toBe('wifi');
  await phone.do({ do: 'requestCode', email: EMAIL });
  await phone.do({ do: 'signIn', email: EMAIL, code: mailbox.codeFor(EMAIL)! });
  await mac.requestCode(EMAIL);
  await mac.signIn(EMAIL, mailbox.codeFor(EMAIL)!);

  await mac.sleep();
  mac.links.setOnline(true);
  await eventually(async () => [await link(), ...mac.state.getState().linksUp]).toEqual(['cloud', 'cloud']);

  return {
    folder,
    phone,
    mac,
    clips,
    link,
    phoneDownloads: join(folder, 'phone', 'Downloads'),
    cloudEnabled: async () => (await phone.state()).settings.cloudEnabled,
    /** The phone's History, oldest first. */
    history: async () =>
      (await phone.state()).transfers.map(({ direction, route, state }) => `${direction} ${route} ${state}`).reverse(),
  };
}
