import type { Router } from '../links/router';
import type { Platform } from '../platform';
import type { Ids } from '../protocol/ids';
import type { Archive } from './archive';
import type { Ledger } from './ledger';
import type { ProgressBoard } from './progress';
import type { Queue } from './queue';
import type { Receiver } from './receiver';
import type { Records, RecordsPlatform } from './records';

export type DeliveryPlatform = RecordsPlatform & Pick<Platform, 'sources' | 'downloads'>;

/** What the senders and receivers of every kind of item share. */
export interface DeliveryParts {
  platform: DeliveryPlatform;
  ids: Ids;
  router: Router;
  records: Records;
  queue: Queue;
  archive: Archive;
  ledger: Ledger;
  receiver: Receiver;
  progress: ProgressBoard;
}
