import type { Delivery } from '../../delivery/delivery';
import type { Clock } from '../../platform';

const PATIENCE_MS = 1500;

/** Sends `unpair` on every link that is up, and waits a moment for the first ack. */
export function sayFarewell({ router, ids }: Delivery, clock: Clock): Promise<void> {
  const message = { id: ids.next(), type: 'unpair', seq: 0, body: {} };
  const sessions = [...router.sessions.values()].filter(({ state }) => state === 'up');
  return new Promise((over) => {
    if (sessions.length === 0) return over();
    for (const session of sessions) session.send(message, { onAck: () => over(), onLost: over });
    clock.after(PATIENCE_MS, over);
  });
}
