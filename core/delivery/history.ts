import { createStore } from 'zustand/vanilla';
import type { HistoryApi, HistoryPage } from '../api';
import { Refusal } from '../refusal';
import { Alarm } from '../util/alarm';
import { Turns } from '../util/turns';
import { carries, type Entry } from './entry';
import type { FileReceiver } from './files/fileReceiver';
import type { FileSender } from './files/fileSender';
import type { Outbox } from './outbox';
import type { DeliveryParts } from './parts';
import { canCancel, type Transfer, type TransferKind } from './transfer';

const RECENT_COUNT = 20;
const REDRAW_MS = 100;

interface Carriers {
  outbox: Outbox;
  fileSender: FileSender;
  fileReceiver: FileReceiver;
}

/** The queue and the archive as the one list that the user sees, and what they can do to its entries. */
export async function openHistory(parts: DeliveryParts, carriers: Carriers): Promise<HistoryApi> {
  const { queue, archive, records, progress } = parts;
  const { clock, log } = parts.platform;

  async function page(kinds: readonly TransferKind[] | null, limit: number): Promise<HistoryPage> {
    const unfinished = (): Entry[] => queue.all().filter(({ transfer }) => !kinds || kinds.includes(transfer.kind));
    // Listed on both sides of the wait, so that an entry which ends during it does not blink out.
    const entries = [...unfinished(), ...(await archive.newest(kinds, limit + 1)), ...unfinished()];
    const rows = new Map<string, Transfer>();
    for (const { row, transfer } of entries.sort((a, b) => b.order - a.order)) {
      if (row !== null && !rows.has(row)) rows.set(row, transfer);
    }
    return { transfers: [...rows.values()].slice(0, limit), hasMore: rows.size > limit };
  }

  const { transfers } = await page(null, RECENT_COUNT);
  const recent = createStore<readonly Transfer[]>(() => transfers);
  const revision = createStore(() => 0);
  let drawnAt = -Infinity;
  const redraw = new Alarm(clock, () => {
    drawnAt = clock.elapsed();
    revision.setState(revision.getState() + 1, true);
    page(null, RECENT_COUNT).then(
      (latest) => recent.setState(latest.transfers, true),
      () => log('storage failed'),
    );
  });
  for (const { changed } of [queue, archive]) changed.listen(() => redraw.ringBy(drawnAt + REDRAW_MS));

  async function retry(id: string): Promise<void> {
    if (queue.find(id)) return;
    const failed = archive.find(id);
    if (!failed?.cargo) throw new Refusal('no_retry', 'This can no longer be retried. Send it again.');
    const { error, canRetry, ...fields } = failed.transfer;
    const entry: Entry = queue.draw(fields, failed.cargo);
    if (carries('message')(entry)) await carriers.outbox.enqueue(entry);
    if (carries('upload')(entry)) await carriers.fileSender.enqueue(entry);
  }

  const retries = new Turns();
  return {
    recent,
    revision,
    progress: progress.store,
    page,
    find: (id) => (queue.find(id) ?? archive.find(id))?.transfer,
    async remove(id) {
      const entry = archive.find(id);
      if (entry) await archive.remove(entry);
    },
    clear: () => archive.clear(),
    async cancel(id) {
      const entry: Entry | undefined = queue.find(id);
      if (entry?.transfer.direction === 'in') await carriers.fileReceiver.cancel(id);
      else if (entry && canCancel(entry.transfer)) queue.finish(entry, { state: 'cancelled' });
      await records.tried();
    },
    retry: (id) => retries.take(id, () => retry(id)),
  };
}
