import { ROUTES, type Platform } from '@hitherly/core';
import { openDelivery } from '@hitherly/core/delivery/delivery';
import type { DeliveryPlatform } from '@hitherly/core/delivery/parts';
import { Records } from '@hitherly/core/delivery/records';
import { openAccount } from '@hitherly/core/features/account';
import { ClipExchange } from '@hitherly/core/features/clipboard/clipExchange';
import { sayFarewell } from '@hitherly/core/features/pairing/farewell';
import { openSettings } from '@hitherly/core/features/settings';
import { OK, type Ack } from '@hitherly/core/protocol/messages';
import { createStore } from 'zustand/vanilla';
import type { Mac, MacNotification, MacState } from './api';
import { openMacPairing, type KnownPhone } from './macPairing';
import { PhoneLinks } from './phoneLinks';

export interface MacPlatform extends DeliveryPlatform, Pick<Platform, 'server'> {
  name: string;
  /** Without `binary`, it is a Mac that takes only JSON chunks. */
  features: string[];
  lanAddress(): string | null;
  /** Called for each clip from the phone, before it is acked. */
  onClip?(text: string, sensitive: boolean): void | Promise<void>;
}

export interface RunningMac extends Mac {
  id: string;
  links: PhoneLinks;
}

/** A Mac made of the core's protocol and delivery code. Like the core, it runs wherever it is given a platform. */
export async function startMac(platform: MacPlatform): Promise<RunningMac> {
  const { crypto, name, features } = platform;
  const records = await Records.open(platform);
  const settings = await openSettings(records);
  const account = await openAccount(platform, settings);
  const delivery = await openDelivery(platform, records, 'm-', () => ({ preferWifi: true, cloudEnabled: true }));
  const { router, receiver, ledger } = delivery;
  const pairing = await openMacPairing(platform, records);
  const links = new PhoneLinks({
    platform,
    delivery,
    account,
    greeting: () => ({ features, name, lan: platform.lanAddress() ?? undefined }),
    answerPairing: pairing.answer,
  });

  const state = createStore<MacState>(() => ({
    name,
    phoneName: null,
    checkCode: null,
    linksUp: [],
    clipboard: '',
    notifications: [],
    downloads: [],
    email: null,
  }));

  function describe(): void {
    const { paired, candidate } = pairing.phones.getState();
    const signIn = account.state.getState();
    const up = ROUTES.filter((route) => router.isUp(route));
    state.setState({
      phoneName: paired?.name ?? null,
      checkCode: (candidate ?? paired)?.checkCode ?? null,
      // The phone leaves the relay without a word when a local link is up.
      linksUp: up.filter((route) => route !== 'cloud' || up.length === 1),
      email: signIn.step === 'signedIn' ? signIn.email : null,
    });
  }

  function serve(phone: KnownPhone | null): void {
    delivery.belongTo(phone?.pairingId ?? null);
    state.setState({ notifications: [] });
    links.switchKey(phone && crypto.toBytes(phone.sharedKey, 'base64'));
  }

  const clips = await ClipExchange.open(delivery, platform, {
    async write(text, sensitive) {
      await platform.onClip?.(text, sensitive);
      state.setState({ clipboard: text });
      return true;
    },
  });

  const showBanners = (id: string, key: string, ...banners: MacNotification[]): Promise<Ack> =>
    ledger.once(id, async () => {
      const others = state.getState().notifications.filter((shown) => shown.key !== key);
      state.setState({ notifications: [...others, ...banners] });
      return OK;
    });
  receiver.handle('notif', ({ id, body }) => showBanners(id, body.key, body));
  receiver.handle('notif_remove', ({ id, body }) => showBanners(id, body.key));
  receiver.handle('unpair', async ({ afterAck }) => {
    afterAck(() => void pairing.forget().catch(() => platform.log('could not forget the phone')));
    return OK;
  });
  delivery.queue.finished.listen(({ transfer: { localUri: uri, fileName } }) => {
    if (uri && fileName) state.setState({ downloads: [...state.getState().downloads, { uri, name: fileName }] });
  });

  router.changed.listen(describe);
  for (const watched of [settings.state, account.state]) watched.subscribe(() => links.review());
  pairing.phones.subscribe(({ paired }, before) => (paired === before.paired ? describe() : serve(paired)));
  serve(pairing.phones.getState().paired);

  return {
    id: pairing.macId,
    links,
    state,
    history: delivery.history,
    requestCode: account.requestCode,
    signIn: account.signIn,
    signOut: account.signOut,
    newCode: (lifetimeSeconds = 300) => pairing.newCode(name, platform.lanAddress(), lifetimeSeconds),
    sendFiles: (files) => delivery.fileSender.send(files),
    async copy(text, sensitive = false) {
      state.setState({ clipboard: text });
      return text && pairing.phones.getState().paired ? clips.send({ text, sensitive }) : null;
    },
    reply(key, reply) {
      const shownAs = { kind: 'reply', sizeBytes: crypto.toBytes(reply, 'utf8').length } as const;
      return delivery.outbox.send({ type: 'reply', body: { key, reply }, lane: `reply ${key}`, shownAs });
    },
    async unpair(silently = false) {
      if (!silently) await sayFarewell(delivery, platform.clock);
      await pairing.forget();
    },
  };
}
