import { isUnfinished, type Crypto, type Lan, type Route, type Transfer } from '@hitherly/core';
import { Sealer } from '@hitherly/core/protocol/envelope';
import type { Ack, Message } from '@hitherly/core/protocol/messages';
import { nodeCrypto } from '@hitherly/dev/node/crypto';
import { createCipheriv, createHash } from 'node:crypto';
import seedrandom from 'seedrandom';
import { VirtualMac, VirtualPhone } from './devices';
import { createLossyBle, type LossyBle } from './lossyBle';
import { Medium, type Attach } from './medium';
import { VirtualClock } from './virtualClock';
import { SIGN_IN_CODE, VirtualRelay } from './virtualRelay';
import { Wiretap } from './wiretap';

const EMAIL = 'owner@hitherly.test';

function seededCrypto(seed: number): Crypto {
  const stream = createCipheriv('aes-256-ctr', createHash('sha256').update(String(seed)).digest(), Buffer.alloc(16));
  return { ...nodeCrypto, random: (length) => stream.update(Buffer.alloc(length)) };
}

export interface WorldOptions {
  seed?: number;
  bluetooth?: boolean;
  cloud?: boolean;
  /** False for a Mac that takes only JSON chunks. */
  binary?: boolean;
}

/** The real core and the Mac stand-in, with real encryption, on a virtual clock and virtual links. */
export class World {
  readonly clock = new VirtualClock();
  readonly wire = new Wiretap();
  readonly wifi = new Medium(this.clock, 25_000_000, 3, (frame, from) => this.wire.frame('wifi', frame, from));
  readonly relay = new VirtualRelay(this.clock, (frame, from) => this.wire.frame('cloud', frame, from));
  /** Others on the network, by address. */
  readonly strangers = new Map<string, (attach: Attach) => void>();
  mdns = false;

  readonly random: () => number;
  readonly bytes: (length: number) => Uint8Array;
  readonly ble: LossyBle;
  readonly phone: VirtualPhone;
  readonly mac: VirtualMac;

  constructor({ seed = 1, bluetooth = false, binary = true }: WorldOptions = {}) {
    const crypto = seededCrypto(seed);
    this.random = seedrandom.alea(String(seed));
    this.bytes = crypto.random;
    this.ble = createLossyBle(this.clock, this.random, this.macAnswers('bluetooth'), (packet, from) =>
      this.wire.packet(packet, from),
    );
    this.ble.link.setRadio(bluetooth ? 'ready' : 'off');
    this.mac = new VirtualMac(this.clock, crypto, this.relay.serverFor('mac'));
    this.mac.features = binary ? ['binary'] : [];
    this.phone = new VirtualPhone(this.clock, crypto, this.relay.serverFor('phone'), {
      lan: this.lan(),
      ble: this.ble.link,
    });
  }

  static async unpaired(options?: WorldOptions): Promise<World> {
    const world = new World(options);
    await Promise.all([world.phone.start(), world.mac.start()]);
    return world;
  }

  /** With every local link up. */
  static async paired(options?: WorldOptions): Promise<World> {
    const world = await World.unpaired(options);
    await world.pair();
    if (options?.cloud) await world.signIn();
    await world.clock.advance(1000);
    return world;
  }

  readonly pair = async (): Promise<void> => {
    await this.clock.finish(this.phone.app.pairing.scan(this.mac.app.newCode()));
    await this.clock.finish(this.phone.app.pairing.confirm());
  };

  readonly signIn = async (): Promise<void> => {
    await this.phone.app.account.signIn(EMAIL, SIGN_IN_CODE);
    await this.mac.app.signIn(EMAIL, SIGN_IN_CODE);
  };

  /** The link that Home names. */
  readonly link = (): Route | 'offline' => this.phone.app.connection.state.getState().current;

  /** Lets time pass until the transfer has ended for its sender, and returns it as it then is. */
  readonly ended = async (transfer: Transfer, limitMs?: number): Promise<Transfer> => {
    const sender = transfer.id.startsWith('p-') ? this.phone : this.mac;
    await this.clock.until(() => !isUnfinished(sender.now(transfer) ?? transfer), limitMs);
    return sender.now(transfer)!;
  };

  readonly sealer = (): Sealer =>
    new Sealer(nodeCrypto, Buffer.from(this.phone.disk.keystore.get('shared-key')!, 'base64'));

  /** Sends any message to the phone over Wi-Fi under the shared key, and returns its ack, if one comes. */
  readonly askPhone = async (message: Omit<Message, 'seq'> & { seq?: number }): Promise<Ack | undefined> => {
    const sealer = this.sealer();
    let ack: Ack | undefined;
    const stop = this.wire.sent.listen(({ from }, frame) => {
      const { id, type, body } = sealer.open(frame) as Message;
      if (id === message.id && type === 'ack' && from === 'phone') ack = body as Ack;
    });
    this.wifi.inject(sealer.seal({ seq: 0, ...message }), 'phone');
    await this.clock.advance(10);
    stop();
    return ack;
  };

  private macAnswers(route: 'wifi' | 'bluetooth'): (attach: Attach) => void {
    return (attach) => this.mac.answer(route, attach);
  }

  private lan(): Lan {
    const nobody = () => undefined;
    return {
      dial: (address, events) =>
        this.wifi.dial(
          events,
          address === this.mac.address ? this.macAnswers('wifi') : (this.strangers.get(address) ?? nobody),
        ),
      discover: (_type, onFound) =>
        this.clock.after(100, () => this.mdns && this.mac.running && onFound(this.mac.app.id, this.mac.address)),
    };
  }
}
