import type { BleEvents, BleLink, BleTarget, Clock, RadioState } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';
import type Bluetooth from '../../modules/bluetooth';
import { Pace } from './pace';
import { Scanner } from './scanner';

interface Attempt {
  step: 'scanning' | 'found';
  target: BleTarget;
  events: BleEvents;
  pace: Pace;
}

/** For calls that fail only when the radio has gone, which is reported anyway. */
const ignore = (): void => {};

export function createBleLink(native: typeof Bluetooth, clock: Clock): BleLink {
  const attempts = new Map<number, Attempt>();
  let lastId = 0;

  const scanner = new Scanner(clock, {
    start: (service) => void native.startScan(service).catch(() => failScan(service)),
    stop: () => void native.stopScan().catch(ignore),
  });

  const scanning = (): [number, Attempt][] => [...attempts].filter(([, { step }]) => step === 'scanning');

  function updateScan(): void {
    scanner.want(scanning().pop()?.[1].target.service ?? null);
  }

  function end(id: number): Attempt | undefined {
    const attempt = attempts.get(id);
    attempts.delete(id);
    attempt?.pace.stop();
    if (attempt?.step === 'found') native.disconnect(id).catch(ignore);
    return attempt;
  }

  function fail(ids: number[]): void {
    const ended = ids.map(end);
    updateScan();
    for (const attempt of ended) attempt?.events.onClose();
  }

  function failScan(service: string): void {
    scanner.reset();
    fail(scanning().flatMap(([id, { target }]) => (target.service === service ? [id] : [])));
  }

  native.addListener('onFound', ({ service }) => {
    for (const [id, attempt] of scanning()) {
      const { target } = attempt;
      if (target.service !== service) continue;
      attempt.step = 'found';
      // Some radios fail to connect while they are scanning.
      updateScan();
      native.connect(id, service, target.writeCharacteristic, target.notifyCharacteristic).catch(() => fail([id]));
    }
  });
  native.addListener('onScanFailed', ({ service }) => failScan(service));
  native.addListener('onOpen', ({ id, mtu }) => attempts.get(id)?.events.onOpen(mtu));
  native.addListener('onPacket', ({ id, packet }) => {
    const attempt = attempts.get(id);
    attempt?.pace.count(1);
    attempt?.events.onPacket(packet);
  });
  native.addListener('onClose', ({ id }) => fail([id]));

  const radio = createStore<RadioState>(() => native.watchRadio());
  native.addListener('onRadio', ({ state }) => {
    radio.setState(state, true);
    if (state === 'ready') return;
    // Android does not always report a disconnect when the adapter is switched off.
    scanner.reset();
    fail([...attempts.keys()]);
  });

  return {
    radio,
    connect(target, events) {
      const id = ++lastId;
      const pace = new Pace(clock, (busy) => void native.setHighPriority(id, busy).catch(ignore));
      attempts.set(id, { step: 'scanning', target, events, pace });
      if (radio.getState() === 'ready') updateScan();
      else void Promise.resolve().then(() => fail([id]));
      return {
        write(packets) {
          attempts.get(id)?.pace.count(packets.length);
          return native.write(id, packets);
        },
        close() {
          end(id);
          updateScan();
        },
      };
    },
  };
}
