import { describe, expect, it } from 'vitest';
import { dayInWords, durationInWords, momentInWords, sizeInWords } from './words';

const at = (local) => new Date(local).getTime();
const today = at('2027-03-01T00:00');

describe('words', () => {
  it.each([
    [0, '0 B'],
    [1023, '1023 B'],
    [52_011, '50.8 KB'],
    [2 ** 20 - 1, '1 MB'],
    [2 ** 31, '2 GB'],
  ])('gives %i bytes as %s', (bytes, words) => {
    expect(sizeInWords(bytes)).toBe(words);
  });

  it.each([
    [0, '1 s'],
    [58.2, '59 s'],
    [59.5, '1 min'],
    [3590, '1 h 0 min'],
    [9000, '2 h 30 min'],
  ])('gives %d seconds as %s', (seconds, words) => {
    expect(durationInWords(seconds)).toBe(words);
  });

  it.each([
    ['2027-03-01T23:59', 'Today'],
    ['2027-02-28T23:59', 'Yesterday'],
    ['2027-02-28T00:00', 'Yesterday'],
    ['2027-02-27T23:59', 'Sat 27 Feb'],
    ['2026-12-31T12:00', '31 Dec 2026'],
  ])('names the day of %s as %s', (time, words) => {
    expect(dayInWords(at(time), today)).toBe(words);
  });

  it('gives the hour only for today', () => {
    expect(momentInWords(at('2027-03-01T09:05'), today)).toMatch(/^0?9.05/);
    expect(momentInWords(at('2027-02-28T09:05'), today)).toBe('Yesterday');
  });
});
