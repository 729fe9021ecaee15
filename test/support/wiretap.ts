import type { Frame, Route } from '@hitherly/core';
import { FrameJoiner } from '@hitherly/core/protocol/packets';
import { Signal } from '@hitherly/core/util/signal';
import { nodeCrypto } from '@hitherly/dev/node/crypto';
import type { Side } from './medium';

export interface Header {
  id: string;
  type: string;
  seq: number;
}

export interface Sighting extends Header {
  route: Route;
  from: Side;
}

/** What anyone on the link can read of a frame. */
export function headerOf(frame: Frame): Header {
  const head = typeof frame === 'string' ? frame.slice(0, 300) : Buffer.from(frame.subarray(2, 300)).toString('latin1');
  const [, id = '', type = '', seq] = /"id":"(.*?)","type":"(.*?)","seq":(\d+)/.exec(head) ?? [];
  return { id, type, seq: Number(seq) };
}

/** Notes every frame that either device sends, on any route. */
export class Wiretap {
  readonly sightings: Sighting[] = [];
  readonly sent = new Signal<[Sighting, Frame]>();
  private readonly joiners = { phone: new FrameJoiner(nodeCrypto), mac: new FrameJoiner(nodeCrypto) };

  frame(route: Route, frame: Frame, from: Side): void {
    const sighting = { ...headerOf(frame), route, from };
    this.sightings.push(sighting);
    this.sent.emit(sighting, frame);
  }

  packet(packet: Uint8Array, from: Side): void {
    const result = this.joiners[from].add(packet);
    if (typeof result === 'object') this.frame('bluetooth', result.frame, from);
  }

  of(type: string, from: Side = 'phone'): Sighting[] {
    return this.sightings.filter((sighting) => sighting.type === type && sighting.from === from);
  }
}
