import { isUnfinished, type Progress, type Transfer, type TransferState } from '@hitherly/core';
import { counted } from '../../components/words';

const LONG_WAIT_SECONDS = 120;

export function batchInWords(transfers: readonly Transfer[], toCome: number): string {
  const total = transfers.length + toCome;
  const count = (wanted: TransferState): number => transfers.filter(({ state }) => state === wanted).length;
  const files = counted(total, 'file');
  if (count('done') === total) return `${files} sent`;

  const mishaps = (['failed', 'cancelled'] as const).filter((state) => count(state) > 0);
  return [`${count('done')} of ${files} sent`, ...mishaps.map((state) => `${count(state)} ${state}`)].join(', ');
}

/** Whether what is left of these files would take minutes at the speed that Bluetooth is giving them. */
export function isSlowOverBluetooth(
  transfers: readonly Transfer[],
  progress: Readonly<Record<string, Progress>>,
): boolean {
  let bytesLeft = 0;
  let speed = 0;
  for (const { id, state, route, sizeBytes } of transfers.filter(isUnfinished)) {
    bytesLeft += sizeBytes - (progress[id]?.doneBytes ?? 0);
    if (state === 'sending' && route === 'bluetooth') speed += progress[id]?.bytesPerSecond ?? 0;
  }
  return speed > 0 && bytesLeft / speed >= LONG_WAIT_SECONDS;
}
