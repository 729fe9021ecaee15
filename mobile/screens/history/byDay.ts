import type { Transfer } from '@hitherly/core';
import dayjs from 'dayjs';
import { dayInWords } from '../../components/words';

export interface DayHeading {
  id: string;
  day: string;
}

/** Puts a heading before each day's run of transfers. Dates are worked out once a day, not once a row. */
export function byDay(transfers: readonly Transfer[], today: number): (DayHeading | Transfer)[] {
  const lines: (DayHeading | Transfer)[] = [];
  const seen = new Set<number>();
  let [start, end] = [Infinity, Infinity];

  for (const transfer of transfers) {
    const time = transfer.createdAt;
    if (time < start || time > end) {
      [start, end] = [dayjs(time).startOf('day').valueOf(), dayjs(time).endOf('day').valueOf()];
      // A clock that was set back can bring a day round twice.
      lines.push({ id: `day:${seen.has(start) ? transfer.id : start}`, day: dayInWords(time, today) });
      seen.add(start);
    }
    lines.push(transfer);
  }
  return lines;
}
