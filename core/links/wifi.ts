import type { Lan } from '../platform';
import { socketWire } from './socketWire';
import type { Transport } from './transport';

export const wifiTransport = (lan: Pick<Lan, 'dial'>, address: string): Transport => ({
  route: 'wifi',
  handshakeMs: 1500,
  answerMs: 1500,
  waitsForPeer: false,
  dial: (events) => socketWire(lan.dial(address, events)),
});
