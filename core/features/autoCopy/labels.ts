import { LOOKALIKES, WORDINGS, type Wording } from './words';

const MAX_LABEL_LENGTH = 48;
const MAX_LABEL_WORDS = 6;
/** Direction marks, zero-width spaces and Arabic vowel signs, which translators add or leave out freely. */
const OPTIONAL_MARKS = /[\u064b-\u0652]|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Sentences end in these, and so do commands that open a dialog. File names have a dot inside. */
const NOT_IN_LABELS = /[.,!?…。，！？؟]/;

/** Capitals lose the accent in Greek, and in Turkish the difference between the two i's. */
const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/([α-ω])\u0301/g, '$1')
    .replaceAll('ı', 'i')
    .replace(OPTIONAL_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

const toPattern = (phrases: string): string =>
  fold(phrases).replaceAll(' …', '( .+)?').replaceAll('… ', '(.+ )?').replaceAll('…', '.*');

const inAnyLanguage = (meaning: keyof Wording): string =>
  Object.values(WORDINGS)
    .map((wording) => toPattern(wording[meaning]))
    .join('|');

const COPY_OR_CUT = new RegExp(`^(${inAnyLanguage('copy')}|${inAnyLanguage('cut')})$`);
const LOOKALIKE = new RegExp(`^(${toPattern(LOOKALIKES)})$`);
const COPIED = new RegExp(inAnyLanguage('copied'));

export const isSameLabel = (one: string, other: string): boolean => fold(one) === fold(other);

export function isCopyLabel(text: string): boolean {
  const label = fold(text);
  if (label.length > MAX_LABEL_LENGTH || label.split(' ').length > MAX_LABEL_WORDS) return false;
  return COPY_OR_CUT.test(label) && !LOOKALIKE.test(label) && !NOT_IN_LABELS.test(label);
}

export const saysCopied = (text: string): boolean => COPIED.test(fold(text));
