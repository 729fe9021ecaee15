import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** At most `limit` code points from the start, never ending inside what a reader sees as one character. */
export function firstCharacters(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let kept = '';
  let count = 0;
  for (const character of splitGraphemes(text.slice(0, 2 * limit + 2))) {
    count += Array.from(character).length;
    if (count > limit) break;
    kept += character;
  }
  return kept;
}
