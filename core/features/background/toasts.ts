import { isUnfinished, type Transfer } from '../../delivery/transfer';
import type { FeatureContext } from '../context';

/** Most sends end sooner, and then get one toast instead of two. */
const PATIENCE_MS = 700;

/** Tells how a send that was made with no screen is going. "Sent to Mac" needs the ack of every part. */
export function toastOutcome({ platform, queue, history, router, pairing }: FeatureContext, sent: Transfer[]): void {
  const { presence, clock } = platform;
  const latest = new Map(sent.map((transfer) => [transfer.id, history.find(transfer.id) ?? transfer]));

  function toastIfOver(): void {
    const transfers = [...latest.values()];
    if (transfers.some(isUnfinished)) return;
    stopListening();
    stopWaiting();
    const failure = transfers.find(({ state }) => state === 'failed');
    const done = transfers.filter(({ state }) => state === 'done');
    if (failure) presence.toast([failure.fileName, failure.error].filter(Boolean).join(': '));
    else if (done.length > 0 && done.length === transfers.length) presence.toast('Sent to Mac');
  }

  const stopListening = queue.finished.listen(({ transfer }) => {
    if (!latest.has(transfer.id)) return;
    latest.set(transfer.id, transfer);
    toastIfOver();
  });
  const stopWaiting = clock.after(PATIENCE_MS, () => {
    const state = pairing.getState();
    if (state.step === 'paired') presence.toast(router.pick(0) ? 'Sending…' : `Waiting for ${state.macName}`);
  });
  toastIfOver();
}
