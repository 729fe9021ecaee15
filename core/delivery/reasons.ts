import type { Ack, AckError } from '../protocol/messages';

/** Why a transfer did not finish, in the words that History shows. */
export const REASONS = {
  expired: 'This did not get through within 24 hours.',
  unpaired: 'The Mac was unpaired.',
  replaced: 'Replaced by a newer copy.',
  chunkLost: 'Part of the file kept getting lost on the way.',
  fileTooLarge: 'This file is over the 2 GB limit.',
  unreadable: 'This file could not be read. It may have been moved or deleted.',
  changed: 'This file changed while it was waiting. Send it again.',
  phoneFull: 'There is not enough free space on this phone.',
  notWritten: 'This file could not be saved to Downloads.',
  damaged: 'The file was damaged on the way, so it was not kept.',
  cancelledByMac: 'Cancelled on your Mac.',
  clipTooLarge: 'This text is over the 1 MB limit.',
  clipboardRefused: 'This text is too large for Android’s clipboard.',
};

const REFUSALS: Record<AckError, string> = {
  bad_code: 'Your Mac does not know this phone. Pair again.',
  too_large: 'This is too large for your Mac.',
  no_space: 'There is not enough free space on your Mac.',
  unknown_transfer: 'Your Mac lost track of this transfer.',
  corrupt: REASONS.damaged,
  cancelled: REASONS.cancelledByMac,
  gone: 'The notification is no longer there.',
  no_reply_action: 'This notification does not take replies.',
  unsupported: 'The app on your Mac cannot take this. Update it.',
  failed: 'Your Mac could not take this.',
};

export const reasonIn = ({ error = 'failed' }: Ack): string =>
  Object.hasOwn(REFUSALS, error) ? REFUSALS[error as AckError] : REFUSALS.failed;
