import { notPaired } from '../../delivery/queue';
import type { Transfer } from '../../delivery/transfer';
import type { ClipContent, Stop } from '../../platform';
import { messageOf, Refusal } from '../../refusal';
import type { FeatureContext } from '../context';
import { ClipExchange } from './clipExchange';

export interface ClipboardFeature {
  /** `idAt` gives each part of the content an id that a restart gives again. Parts sent before are left out. */
  send(content: ClipContent, idAt?: (index: number) => string): Promise<Transfer[]>;
  /** Sends text only: a file leaves the phone only when the user asks. */
  sendAutomatically(content: ClipContent): Promise<void>;
  onWriting(listener: () => void): Stop;
}

export async function startClipboard(context: FeatureContext): Promise<ClipboardFeature> {
  const { platform, pairing, queue, fileSender, ids } = context;
  const exchange = await ClipExchange.open(context, platform, platform.clipboard);

  return {
    async send(content, idAt = () => ids.next()) {
      if (pairing.getState().step !== 'paired') throw notPaired();
      if (content.kind === 'unreadable') throw new Refusal('unreadable', 'The clipboard could not be read. Try again.');
      if (content.kind === 'files') {
        const files = content.files.map((file, index) => ({ ...file, id: idAt(index) }));
        return fileSender.send(files.filter(({ id }) => !queue.knows(id)));
      }
      if (content.kind === 'empty' || content.text === '') throw new Refusal('empty', 'Clipboard is empty');
      const id = idAt(0);
      return queue.knows(id) ? [] : [await exchange.send(content, { id })];
    },

    async sendAutomatically(content) {
      releaseFiles(context, content);
      if (content.kind !== 'text' || content.sensitive || !content.text || exchange.isOldNews(content.text)) return;
      try {
        await exchange.send(content, { replaceable: true });
      } catch (error) {
        platform.presence.toast(`Not sent to Mac. ${messageOf(error)}`);
      }
    },

    onWriting: exchange.writing.listen,
  };
}

/** For content that will not be sent. */
export function releaseFiles({ platform }: FeatureContext, content: ClipContent): void {
  for (const { uri } of content.kind === 'files' ? content.files : []) {
    platform.sources.release(uri).catch(() => platform.log('could not release a file'));
  }
}
