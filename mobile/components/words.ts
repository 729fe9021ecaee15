import dayjs from 'dayjs';
import { filesize } from 'filesize';

/** Binary sizes with the everyday labels, as the limits are stated: 1 KB is 1,024 bytes. */
export const sizeInWords = (bytes: number): string => filesize(bytes, { standard: 'jedec', round: 1 });

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const groupedCode = (code: string): string => `${code.slice(0, 3)} ${code.slice(3)}`;

export const dateInWords = (time: number): string => dayjs(time).format('D MMM YYYY');

// dayjs would not know whether the user's region counts 12 hours or 24.
const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export const clockTime = (time: number): string => CLOCK.format(time);

export function dayInWords(time: number, today: number): string {
  const day = dayjs(time);
  if (day.isSame(today, 'day')) return 'Today';
  if (day.add(1, 'day').isSame(today, 'day')) return 'Yesterday';
  return day.isSame(today, 'year') ? day.format('ddd D MMM') : dateInWords(time);
}

/** The hour for today, and the day for anything else. */
export const momentInWords = (time: number, today: number): string =>
  dayjs(time).isSame(today, 'day') ? clockTime(time) : dayInWords(time, today);

export function durationInWords(seconds: number): string {
  if (seconds <= 59) return `${Math.max(1, Math.ceil(seconds))} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
