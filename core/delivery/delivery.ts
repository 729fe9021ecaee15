import type { HistoryApi } from '../api';
import { Router, type RoutePreferences } from '../links/router';
import { Ids } from '../protocol/ids';
import { Archive } from './archive';
import { FileReceiver } from './files/fileReceiver';
import { FileSender } from './files/fileSender';
import { openHistory } from './history';
import { Ledger } from './ledger';
import { Outbox } from './outbox';
import type { DeliveryParts, DeliveryPlatform } from './parts';
import { ProgressBoard } from './progress';
import { Queue } from './queue';
import { Receiver } from './receiver';
import type { Records } from './records';
import { limitRetention } from './retention';

/** The one path that every item takes, in either direction and on any route. It is the same on both devices. */
export interface Delivery extends Omit<DeliveryParts, 'platform'> {
  outbox: Outbox;
  fileSender: FileSender;
  history: HistoryApi;
  /** Ends and forgets all that belongs to any other pairing. Called at the start, and on each change. */
  belongTo(pairingId: string | null): void;
}

export async function openDelivery(
  platform: DeliveryPlatform,
  records: Records,
  idPrefix: string,
  preferences: () => RoutePreferences,
): Promise<Delivery> {
  const { clock, crypto, log } = platform;
  const archive = await Archive.open(records);
  const queue = await Queue.open(platform, records, archive);
  const shared = {
    records,
    archive,
    queue,
    ids: new Ids(idPrefix, crypto, clock),
    router: new Router(clock, preferences),
    ledger: new Ledger(records, crypto),
    receiver: new Receiver(log),
    progress: new ProgressBoard(clock),
  };
  shared.router.changed.listen(() => queue.expire());
  queue.finished.listen(({ transfer }) => shared.progress.end(transfer.id));

  const parts = { ...shared, platform };
  const endRetries = limitRetention(parts);
  const outbox = new Outbox(parts);
  const fileSender = new FileSender(parts);
  const fileReceiver = await FileReceiver.open(parts);
  return {
    ...shared,
    outbox,
    fileSender,
    history: await openHistory(parts, { outbox, fileSender, fileReceiver }),
    belongTo(pairingId) {
      queue.belongTo(pairingId);
      shared.ledger.belongTo(pairingId);
      fileSender.stopCallingOff();
      endRetries();
    },
  };
}
