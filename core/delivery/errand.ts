import type { Router } from '../links/router';
import type { Session } from '../links/session';
import type { Route } from '../links/status';
import type { Clock, Stop } from '../platform';
import { SMALL_ITEM_BYTES } from '../protocol/limits';
import type { Ack, Message } from '../protocol/messages';
import { backoff, MINUTE } from '../util/time';

export interface Errand {
  message: Message;
  sizeBytes: number;
  wantedAt: number;
  /** The route that it is on, or null while it waits for one. */
  onRoute?(route: Route | null): void;
  onAck(ack: Ack): void;
}

/** Sends one message by the best route, and again by the next whenever that one fails it, until it is acked. */
export function runErrand(router: Router, clock: Clock, errand: Errand): Stop {
  const { message, sizeBytes, wantedAt } = errand;
  // A copy on a quiet link may yet arrive, so it stays here and is not sent on that link again.
  const copies = new Map<Session, Stop>();
  const lostOn = new Set<Route>();
  let rounds = 0;
  let stopPause: Stop | null = null;

  function advance(): void {
    for (const session of copies.keys()) if (session.state === 'closed') copies.delete(session);
    const carrying = [...copies.keys()].filter(({ state }) => state === 'up').pop();
    const session = router.pick(sizeBytes, wantedAt, lostOn) ?? router.pick(sizeBytes, wantedAt);
    // A large message can take a minute on Bluetooth, and holds up all that is behind it.
    const overtakes = sizeBytes >= SMALL_ITEM_BYTES && session?.route === 'wifi' && !copies.has(session);
    if (carrying && !overtakes) return errand.onRoute?.(carrying.route);

    if (!session || (stopPause && lostOn.has(session.route))) return errand.onRoute?.(null);
    const onAck = (ack: Ack): void => {
      stop();
      errand.onRoute?.(session.route);
      errand.onAck(ack);
    };
    copies.set(session, session.send(message, { onAck, onLost: () => handleLoss(session) }));
    errand.onRoute?.(session.route);
  }

  function handleLoss(session: Session): void {
    copies.delete(session);
    lostOn.add(session.route);
    if (!router.pick(sizeBytes, wantedAt, lostOn)) {
      stopPause ??= clock.after(backoff(rounds++, 100, MINUTE), () => {
        stopPause = null;
        lostOn.clear();
        advance();
      });
    }
    advance();
  }

  function stop(): void {
    stopListening();
    stopPause?.();
    for (const forget of copies.values()) forget();
  }

  const stopListening = router.changed.listen(advance);
  advance();
  return stop;
}
