import { messageOf } from '../../refusal';
import { Turns } from '../../util/turns';
import { releaseFiles, type ClipboardFeature } from '../clipboard';
import type { FeatureContext } from '../context';
import { toastOutcome } from './toasts';

/** Sends what the tile, the notice, a share and the selection menu leave, also while the core was not running. */
export function startInbox(context: FeatureContext, clipboard: ClipboardFeature): void {
  const { inbox, presence, log } = context.platform;
  const turns = new Turns();
  const takenButNotRemoved = new Set<string>();

  async function empty(): Promise<void> {
    for (const { id, createdAt, content } of await inbox.list()) {
      if (!takenButNotRemoved.has(id)) {
        takenButNotRemoved.add(id);
        try {
          toastOutcome(
            context,
            await clipboard.send(content, (part) => context.ids.derived(`${id}/${part}`, createdAt)),
          );
        } catch (error) {
          presence.toast(messageOf(error));
          releaseFiles(context, content);
        }
      }
      await inbox.remove(id);
      takenButNotRemoved.delete(id);
    }
  }

  const emptyInTurn = (): void => void turns.take('inbox', empty).catch(() => log('could not empty the inbox'));
  inbox.onItem(emptyInTurn);
  emptyInTurn();
}
