import sanitize from 'sanitize-filename';
import truncate from 'truncate-utf8-bytes';

/** Leaves room, within a file system's 255 bytes, for the extension and a number in brackets. */
const MAX_STEM_BYTES = 200;
const MAX_LENGTH_READ = 1024;
const EXTENSION = /(\.tar)?\.[a-z\d]{1,16}$/i;
// Beyond what `sanitize` removes: controls, halves of characters, and the marks that can disguise an extension.
const UNSEEN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

function split(name: string): [stem: string, extension: string] {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}

const trimEnds = (text: string): string => text.replace(/^[\s.]+|[\s.]+$/g, '');

/** The passing prefix spares "Con.Air" and the like, which only Windows reserves. */
const cleanPart = (part: string): string => sanitize(`_${trimEnds(part)}`, { replacement: '_' }).slice(1);

/** A visible name inside one folder, whatever the peer called the file. */
export function safeFileName(given: string): string {
  const bounded = given.length > MAX_LENGTH_READ ? given.slice(0, MAX_LENGTH_READ) + given.slice(-32) : given;
  const [stem, extension] = split(bounded.replace(UNSEEN, '').replace(/[\s.]+$/, ''));
  const parts = stem.split(/[/\\]/).map(cleanPart);
  const joined = parts.filter(Boolean).join('_').normalize('NFC');
  return (trimEnds(truncate(joined, MAX_STEM_BYTES)) || 'file') + extension;
}

export function numberedName(name: string, clashes: number): string {
  const [stem, extension] = split(name);
  return clashes === 0 ? name : `${stem} (${clashes})${extension}`;
}
