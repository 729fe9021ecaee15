import { createSimulatedRadio, type SimulatedRadio } from '@hitherly/dev/device/radio';
import { Medium, type Attach, type Side } from './medium';
import type { VirtualClock } from './virtualClock';

const BYTES_PER_SECOND = 20 * 1024;
const LATENCY_MS = 15;

export interface LossyBle {
  link: SimulatedRadio;
  medium: Medium;
  /** The chances, for each packet, that it is lost and that the connection drops. */
  chances: { loss: number; disconnect: number };
  suffered: { losses: number; disconnects: number };
}

/** A BleLink with a real radio's speed, whose faults come from `random`, so a seed repeats them. */
export function createLossyBle(
  clock: VirtualClock,
  random: () => number,
  answer: (attach: Attach) => void,
  tap: (packet: Uint8Array, from: Side) => void,
): LossyBle {
  const medium = new Medium(clock, BYTES_PER_SECOND, LATENCY_MS, (packet, from) => tap(packet as Uint8Array, from));
  const chances = { loss: 0, disconnect: 0 };
  const suffered = { losses: 0, disconnects: 0 };
  medium.fate = () => {
    const draw = random();
    if (draw >= chances.disconnect + chances.loss) return 'pass';
    suffered[draw < chances.disconnect ? 'disconnects' : 'losses']++;
    if (draw < chances.disconnect) clock.after(0, () => medium.disconnect());
    return 'lose';
  };
  return { link: createSimulatedRadio((events) => medium.dial(events, answer)), medium, chances, suffered };
}
