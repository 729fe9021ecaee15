import { OK, type Ack } from '../../protocol/messages';
import { HOUR } from '../../util/time';
import { Turns } from '../../util/turns';
import { carries, type DownloadCargo, type Entry } from '../entry';
import type { DeliveryParts } from '../parts';
import type { Ending } from '../queue';
import { Assembly, type Layout } from './assembly';
import { numberedName } from './fileName';

export type Arrival = Entry<DownloadCargo>;

export const layoutOf = ({ transfer, cargo }: Arrival): Layout => ({ size: transfer.sizeBytes, chunks: cargo.chunks });

/** Made of nothing that the peer chose, and different for each try at one file. */
const draftIdOf = ({ row, order }: Arrival): string => `${row}${order.toString(16)}`;

/** The arriving files on disk: hidden while they grow, and then in Downloads exactly once or not at all. */
export class Drafts {
  private readonly assemblies = new Map<Arrival, Assembly>();
  private readonly names = new Turns();

  constructor(private readonly parts: DeliveryParts) {}

  /** Ends what a crash cut short, and deletes the drafts that nothing will finish. */
  async recover(): Promise<void> {
    const { queue, ledger, platform } = this.parts;
    const unclaimed = new Set(await platform.downloads.draftIds());
    for (const arrival of queue.all().filter(carries('download'))) {
      const { publishingAs: fileName } = arrival.cargo;
      if (fileName && !unclaimed.has(draftIdOf(arrival))) {
        this.conclude(arrival, OK, {
          state: 'done',
          fileName,
          localUri: (await platform.downloads.find(fileName))?.uri,
        });
      } else if (await ledger.answerTo(arrival.transfer.id, arrival.pairingId)) {
        queue.finish(arrival, { state: 'cancelled' });
      } else {
        unclaimed.delete(draftIdOf(arrival));
      }
    }
    for (const draftId of unclaimed) void this.delete(draftId);
  }

  /** Undefined until the peer has announced it since the start. */
  assemblyOf(arrival: Arrival): Assembly | undefined {
    return this.assemblies.get(arrival);
  }

  async open(arrival: Arrival): Promise<Assembly> {
    const { crypto, downloads } = this.parts.platform;
    let assembly = this.assemblies.get(arrival);
    if (!assembly) {
      const draft = await downloads.openDraft(draftIdOf(arrival), arrival.transfer.mimeType ?? '');
      assembly = await Assembly.resume(crypto, draft, layoutOf(arrival), arrival.cargo.chunkBytes);
      this.assemblies.set(arrival, assembly);
    }
    return assembly;
  }

  async publish(arrival: Arrival): Promise<void> {
    const { queue, platform } = this.parts;
    const { fileName = '' } = arrival.transfer;
    await this.close(arrival);
    // Names that differ only in case or number can end up wanting the same one.
    await this.names.take(fileName.toLowerCase().replace(/ \(\d+\)/g, ''), async () => {
      let clashes = 0;
      while (await platform.downloads.find(numberedName(fileName, clashes))) clashes++;
      arrival.cargo.publishingAs = numberedName(fileName, clashes);
      await queue.save(arrival);
      const { name, uri } = await platform.downloads.publish(draftIdOf(arrival), arrival.cargo.publishingAs);
      this.conclude(arrival, OK, { state: 'done', fileName: name, localUri: uri });
    });
  }

  /** Ends it for good: every later message about it gets `ack`. */
  conclude(arrival: Arrival, ack: Ack, ending: Ending): void {
    this.parts.queue.finish(arrival, ending, this.parts.ledger.remember(arrival.transfer.id, ack, arrival.pairingId));
  }

  async discard(arrival: Arrival, endStored: Promise<void>): Promise<void> {
    await this.close(arrival).catch(() => this.parts.platform.log('could not close a file'));
    // While its record may still say that it was being published, a missing draft would pass for a finished file.
    if (arrival.cargo.publishingAs) void endStored.then(() => this.delete(draftIdOf(arrival)));
    else await this.delete(draftIdOf(arrival));
  }

  private async close(arrival: Arrival): Promise<void> {
    const assembly = this.assemblies.get(arrival);
    this.assemblies.delete(arrival);
    await assembly?.close();
  }

  private delete(draftId: string): Promise<void> {
    const { downloads, clock, log } = this.parts.platform;
    return downloads.discardDraft(draftId).catch(() => {
      log('could not delete a draft');
      clock.after(HOUR, () => void this.delete(draftId));
    });
  }
}
