import { isUnfinished, type Progress, type Transfer, type TransferState } from '@hitherly/core';
import { counted } from '../../components/words';

const LONG_WAIT_SECONDS = 120;
/** For small files, which are over before their speed is known. */
const USUAL_BYTES_PER_SECOND = 20_000;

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
  let speed: number | null = null;
  for (const { id, state, route, sizeBytes } of transfers.filter(isUnfinished)) {
    bytesLeft += sizeBytes - (progress[id]?.doneBytes ?? 0);
    if (state === 'sending' && route === 'bluetooth') speed = (speed ?? 0) + (progress[id]?.bytesPerSecond ?? 0);
  }
  return speed !== null && bytesLeft / (speed || USUAL_BYTES_PER_SECOND) >= LONG_WAIT_SECONDS;
}
