import type { Socket } from '../platform';
import type { Wire } from './transport';

/** A socket has one lane, so a frame is in order as soon as it is handed over. */
export const socketWire = (socket: Socket): Wire => ({
  send(frame, _lane, onSent) {
    socket.send(frame);
    onSent?.();
  },
  close: () => socket.close(),
});
