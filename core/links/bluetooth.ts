import type { BleConnection, BleLink, Crypto, Frame } from '../platform';
import {
  FrameCutter,
  FrameJoiner,
  NOTIFY_CHARACTERISTIC,
  packetBytesFor,
  WRITE_CHARACTERISTIC,
  type Lane,
} from '../protocol/packets';
import type { Transport, Wire, WireEvents } from './transport';

/** About 50 ms of air time: the longest that a clip waits behind a file. */
const BATCH_BYTES = 1024;

type Radio = Pick<BleLink, 'connect'>;

class BluetoothWire implements Wire {
  private readonly lanes: Record<Lane, { cutter: FrameCutter; onSent?: () => void }[]> = { urgent: [], bulk: [] };
  private readonly connection: BleConnection;
  private state: 'idle' | 'writing' | 'closed' = 'idle';
  private packetBytes = 0;

  constructor(
    radio: Radio,
    private readonly crypto: Crypto,
    service: string,
    private readonly events: WireEvents,
  ) {
    const joiner = new FrameJoiner(crypto);
    this.connection = radio.connect(
      { service, writeCharacteristic: WRITE_CHARACTERISTIC, notifyCharacteristic: NOTIFY_CHARACTERISTIC },
      {
        onOpen: (mtu) => {
          this.packetBytes = packetBytesFor(mtu);
          events.onOpen();
        },
        onPacket: (packet) => {
          const result = joiner.add(packet);
          if (result === 'incomplete') events.onTrickle();
          else if (result === 'too_large') this.fail();
          else events.onFrame(result.frame);
        },
        onClose: () => this.fail(),
      },
    );
  }

  send(frame: Frame, lane: Lane, onSent?: () => void): void {
    this.lanes[lane].push({ cutter: new FrameCutter(this.crypto, frame, lane), onSent });
    if (this.state === 'idle') this.writeBatch();
  }

  close(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.connection.close();
  }

  private writeBatch(): void {
    if (this.state === 'closed') return;
    const packets: Uint8Array[] = [];
    while ((packets.length + 1) * this.packetBytes <= BATCH_BYTES) {
      const lane = this.lanes.urgent.length > 0 ? this.lanes.urgent : this.lanes.bulk;
      const head = lane[0];
      if (!head) break;
      packets.push(head.cutter.next(this.packetBytes));
      if (head.cutter.finished) lane.shift()?.onSent?.();
    }
    this.state = packets.length > 0 ? 'writing' : 'idle';
    if (this.state === 'idle') return;
    this.connection.write(packets).then(
      () => this.writeBatch(),
      () => this.fail(),
    );
  }

  private fail(): void {
    if (this.state === 'closed') return;
    this.close();
    this.events.onClose('unreachable');
  }
}

export const bluetoothTransport = (radio: Radio, crypto: Crypto, service: string): Transport => ({
  route: 'bluetooth',
  handshakeMs: 15_000,
  answerMs: 5000,
  waitsForPeer: false,
  dial: (events) => new BluetoothWire(radio, crypto, service, events),
});
