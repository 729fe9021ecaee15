import { describe, expect, it } from 'vitest';
import { byDay } from './byDay';

const lines = (...times) =>
  byDay(
    times.map((time, index) => ({ id: `t${index}`, createdAt: new Date(time).getTime() })),
    new Date('2027-03-01T00:00').getTime(),
  );

describe('History by day', () => {
  it('splits at local midnight', () => {
    const shown = lines('2027-03-01T08:00', '2027-03-01T00:00', '2027-02-28T23:59:59.999');
    expect(shown.map(({ day, id }) => day ?? id)).toEqual(['Today', 't0', 't1', 'Yesterday', 't2']);
  });

  it('keeps every key unique when the clock was set back', () => {
    const shown = lines('2027-03-01T08:00', '2027-02-28T08:00', '2027-03-01T07:00');
    expect(new Set(shown.map(({ id }) => id)).size).toBe(6);
  });
});
