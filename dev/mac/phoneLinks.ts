import type { Frame, Platform, Socket, SocketEvents } from '@hitherly/core';
import type { Delivery } from '@hitherly/core/delivery/delivery';
import type { AccountFeature } from '@hitherly/core/features/account';
import { bluetoothTransport } from '@hitherly/core/links/bluetooth';
import { cloudRetryMs } from '@hitherly/core/links/cloud';
import { Link } from '@hitherly/core/links/link';
import type { Session, SessionContext } from '@hitherly/core/links/session';
import type { Transport } from '@hitherly/core/links/transport';
import { wifiTransport } from '@hitherly/core/links/wifi';
import { Sealer } from '@hitherly/core/protocol/envelope';
import { relayChannelOf } from '@hitherly/core/protocol/keys';
import { createSimulatedRadio } from '../device/radio';
import { admit } from './doorman';

interface Sources {
  platform: Pick<Platform, 'clock' | 'crypto' | 'log'>;
  delivery: Delivery;
  account: AccountFeature;
  greeting: SessionContext['greeting'];
  answerPairing(frame: Frame): Promise<string> | null;
}

/** The Mac's end of the links. It never dials the phone, and it waits in the relay's room while signed in. */
export class PhoneLinks {
  private readonly admitted = new Set<Session>();
  private context: SessionContext | null = null;
  private cloud: Link | null = null;
  private online = true;

  constructor(private readonly sources: Sources) {}

  /** Closes every link of the previous key. */
  switchKey(sharedKey: Uint8Array | null): void {
    const { platform, delivery, account, greeting } = this.sources;
    const { cloud } = this;
    this.context = this.cloud = null;
    cloud?.reset();
    for (const session of [...this.admitted]) session.close('not_needed');
    if (sharedKey) {
      this.context = {
        clock: platform.clock,
        log: platform.log,
        // Only the phone checks an idle link, because only it knows when that is worth its battery.
        screenOn: { getState: () => false },
        ids: delivery.ids,
        sealer: new Sealer(platform.crypto, sharedKey),
        greeting,
        hasItems: delivery.queue.hasOutgoing,
        isNews: () => false,
        onGreeted: () => undefined,
        onMessage: (message, session) => void delivery.receiver.receive(message, session),
      };
      const channel = relayChannelOf(platform.crypto, sharedKey);
      const transport = (): Transport | null => (this.online ? account.relay(channel) : null);
      const obstacle = (): 'cloud_off' | null => (transport() ? null : 'cloud_off');
      this.cloud = new Link(this.context, delivery.router, { obstacle, transport, retryMs: cloudRetryMs }, () =>
        this.review(),
      );
    }
    this.review();
  }

  /** Takes a connection that the phone has opened. Over Bluetooth, each of its frames is one packet. */
  accept(route: 'wifi' | 'bluetooth', attach: (events: SocketEvents<'unreachable'>) => Socket): void {
    const { answerPairing, platform } = this.sources;
    const transport =
      route === 'wifi'
        ? wifiTransport({ dial: (_address, events) => attach(events) }, '')
        : bluetoothTransport(createSimulatedRadio(attach), platform.crypto, '');
    admit(transport, { answerPairing, context: () => this.context, onChange: (session) => this.follow(session) });
  }

  /** Says `hello` on every link, which tells the phone of a new address or name. */
  announce(): void {
    for (const session of this.sources.delivery.router.sessions.values()) session.probe();
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.review();
  }

  review(): void {
    this.cloud?.review();
    this.sources.delivery.router.changed.emit();
  }

  private follow(session: Session): void {
    const { sessions } = this.sources.delivery.router;
    const earlier = sessions.get(session.route);
    if (session.state === 'closed') this.admitted.delete(session);
    else this.admitted.add(session);
    if (session.state === 'up' && earlier !== session) {
      sessions.set(session.route, session);
      earlier?.close('not_needed');
    }
    this.review();
  }
}
