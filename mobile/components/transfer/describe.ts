import { type Progress, ROUTE_NAMES, type Transfer, type TransferKind, type TransferState } from '@hitherly/core';
import type { IconName } from '../ui';
import { durationInWords, sizeInWords } from '../words';

export const KIND_NAMES: Record<TransferKind, string> = {
  clipboard: 'Clipboard',
  file: 'File',
  notification: 'Notification',
  reply: 'Reply',
};

const STATE_NAMES: Record<TransferState, Record<Transfer['direction'], string>> = {
  queued: { out: 'Waiting', in: 'Waiting' },
  sending: { out: 'Sending', in: 'Receiving' },
  done: { out: 'Sent', in: 'Received' },
  failed: { out: 'Failed', in: 'Failed' },
  cancelled: { out: 'Cancelled', in: 'Cancelled' },
};

const KIND_ICONS: Record<TransferKind, IconName> = {
  clipboard: 'content-paste',
  file: 'insert-drive-file',
  notification: 'notifications-none',
  reply: 'reply',
};

const FILE_ICONS: readonly [mimePrefix: string, IconName][] = [
  ['image/', 'image'],
  ['video/', 'movie'],
  ['audio/', 'music-note'],
  ['application/pdf', 'picture-as-pdf'],
  ['application/zip', 'folder-zip'],
];

export const iconOf = ({ kind, mimeType }: Transfer): IconName =>
  FILE_ICONS.find(([prefix]) => mimeType?.startsWith(prefix))?.[1] ?? KIND_ICONS[kind];

export function titleOf({ kind, textPreview, fileName, appLabel }: Transfer): string {
  switch (kind) {
    case 'clipboard':
      return textPreview === undefined ? 'Hidden text' : textPreview.replace(/\s+/g, ' ').trim() || 'Blank text';
    case 'file':
      return fileName || KIND_NAMES.file;
    case 'notification':
      return appLabel || KIND_NAMES.notification;
    case 'reply':
      return appLabel ? `Reply in ${appLabel}` : KIND_NAMES.reply;
  }
}

/** State, size and route, as far as they are known. */
export const factsOf = ({ state, direction, sizeBytes, route }: Transfer): string[] => [
  STATE_NAMES[state][direction],
  sizeInWords(sizeBytes),
  ...(route ? [ROUTE_NAMES[route]] : []),
];

export function progressInWords({ state, sizeBytes }: Transfer, { doneBytes, bytesPerSecond }: Progress): string {
  const moved = `${Math.floor(fractionOf(doneBytes, sizeBytes) * 100)}%`;
  if (state !== 'sending' || !bytesPerSecond) return moved;
  return `${moved} · ${sizeInWords(bytesPerSecond)}/s · ${durationInWords((sizeBytes - doneBytes) / bytesPerSecond)} left`;
}

export const fractionOf = (part: number, whole: number): number => (whole > 0 ? Math.min(1, part / whole) : 0);
