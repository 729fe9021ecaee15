import { Alarm } from '../util/alarm';
import { DAY } from '../util/time';
import type { Cargo } from './entry';
import type { DeliveryParts } from './parts';

/** Counted from when the item was queued, so one that waited its 24 hours can be retried for a day more. */
const RETRY_LIFE_MS = 2 * DAY;

/** Lets go of a transfer's text or source file as soon as nothing can send it any more. Returns the check. */
export function limitRetention({ platform, queue, archive }: DeliveryParts): () => void {
  const { clock, sources, log } = platform;

  function release(cargo: Cargo | null): void {
    if (cargo?.form !== 'upload') return;
    const users = [...queue.all(), ...archive.retryable()];
    if (users.some((user) => user.cargo.form === 'upload' && user.cargo.uri === cargo.uri)) return;
    sources.release(cargo.uri).catch(() => log('could not release a file'));
  }

  function endRetries(): void {
    for (const entry of archive.retryable()) {
      const leftMs = entry.transfer.createdAt + RETRY_LIFE_MS - clock.now();
      if (leftMs > 0 && entry.pairingId === queue.pairingId) {
        alarm.ringWithin(Math.min(leftMs, RETRY_LIFE_MS));
      } else {
        void archive.add({ ...entry, cargo: null, transfer: { ...entry.transfer, canRetry: false } });
        release(entry.cargo);
      }
    }
  }

  const alarm = new Alarm(clock, endRetries);
  archive.cargoDropped.listen(release);
  queue.finished.listen(({ transfer, cargo }) => (transfer.canRetry ? alarm.ringWithin(DAY) : release(cargo)));
  return endRetries;
}
