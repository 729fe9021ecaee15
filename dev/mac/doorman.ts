import type { Frame } from '@hitherly/core';
import { Session, type SessionContext } from '@hitherly/core/links/session';
import type { Transport, WireEvents } from '@hitherly/core/links/transport';

export interface Doorman {
  /** Returns the frame that answers it, or null if the frame is not part of pairing. */
  answerPairing(frame: Frame): Promise<string> | null;
  /** Null while no phone is paired. */
  context(): SessionContext | null;
  onChange(session: Session): void;
}

/** Takes a connection from anyone. It becomes a session only when a frame on it opens under the phone's key. */
export function admit(transport: Transport, doorman: Doorman): void {
  let inner: WireEvents | null = null;

  function beginSession(context: SessionContext): void {
    const dial: Transport['dial'] = (events) => {
      inner = events;
      return wire;
    };
    const session: Session = new Session(context, { ...transport, dial }, () => doorman.onChange(session));
    inner?.onOpen();
  }

  function greet(frame: Frame): void {
    const context = doorman.context();
    const answer = doorman.answerPairing(frame);
    if (answer) {
      answer.then(
        (ack) => wire.send(ack, 'urgent'),
        () => wire.close(),
      );
    } else if (context && typeof context.sealer.open(frame) !== 'string') {
      beginSession(context);
    }
  }

  const wire = transport.dial({
    onOpen: () => undefined,
    onVacant: () => undefined,
    onTrickle: () => inner?.onTrickle(),
    onClose: (reason) => inner?.onClose(reason),
    onFrame(frame) {
      if (!inner) greet(frame);
      inner?.onFrame(frame);
    },
  });
}
