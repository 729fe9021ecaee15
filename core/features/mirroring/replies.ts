import { reasonIn } from '../../delivery/reasons';
import type { ReplyOutcome } from '../../platform';
import { OK, refused } from '../../protocol/messages';
import type { FeatureContext } from '../context';

const reasonFor = (outcome: Exclude<ReplyOutcome, 'posted'>): string =>
  outcome === 'failed' ? 'The app did not take the reply.' : reasonIn(refused(outcome));

/** `mirroredBy` gives the label of the app behind a key, if the Mac has any business with it. */
export function acceptReplies(context: FeatureContext, mirroredBy: (key: string) => string | undefined): void {
  const { receiver, ledger, queue } = context;
  const { shade, crypto } = context.platform;

  receiver.handle('reply', ({ id, route, body: { key, reply } }) =>
    ledger.atMostOnce(id, async () => {
      const appLabel = mirroredBy(key);
      const outcome = appLabel === undefined ? 'gone' : await shade.reply(key, reply).catch(() => 'failed' as const);
      const sizeBytes = crypto.toBytes(reply, 'utf8').length;
      queue.note(
        { id, kind: 'reply', direction: 'in', route, sizeBytes, appLabel },
        outcome === 'posted' ? { state: 'done' } : { state: 'failed', error: reasonFor(outcome) },
      );
      return outcome === 'posted' ? OK : refused(outcome);
    }),
  );
}
