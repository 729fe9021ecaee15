import { isUnfinished, type Transfer } from '@hitherly/core';

export type SendOutcome = 'idle' | 'sending' | 'waiting' | 'sent' | 'failed';

/** How one tap of Send clipboard stands. It is sent only when the Mac has acknowledged every item. */
export function sendOutcome(transfers: readonly Transfer[], online: boolean): SendOutcome {
  if (transfers.some(isUnfinished)) return online ? 'sending' : 'waiting';
  if (transfers.some(({ state }) => state === 'failed')) return 'failed';
  return transfers.length > 0 && transfers.every(({ state }) => state === 'done') ? 'sent' : 'idle';
}
