import type { BleLink, RadioState, Socket, SocketEvents } from '@hitherly/core';
import { createStore } from 'zustand/vanilla';

/** Gives packets of 244 bytes. */
const MTU = 247;

export interface SimulatedRadio extends BleLink {
  setRadio(state: RadioState): void;
}

export interface RadioSocket extends Socket {
  /** Resolves when all that was sent has left. A socket without it is as fast as it is fed. */
  drained?(): Promise<void>;
}

/** Bluetooth over a socket: each binary message is one packet, and the peer is in range while the socket opens. */
export function createSimulatedRadio(dial: (events: SocketEvents<string>) => RadioSocket): SimulatedRadio {
  const radio = createStore<RadioState>(() => 'ready');
  return {
    radio,
    setRadio: (state) => radio.setState(state, true),
    connect(_target, events) {
      const socket = dial({
        onOpen: () => events.onOpen(MTU),
        onFrame(packet) {
          if (typeof packet !== 'string') events.onPacket(packet);
        },
        onClose: () => events.onClose(),
      });
      return {
        async write(packets) {
          for (const packet of packets) socket.send(packet);
          await socket.drained?.();
        },
        close: () => socket.close(),
      };
    },
  };
}
