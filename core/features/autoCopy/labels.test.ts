import { expect, it } from 'vitest';
import { isCopyLabel, saysCopied } from './labels';

it.each(['COPY', ' Copy\n', 'Copy\u00a0link', 'Kopie\u0308ren', 'ΑΝΤΙΓΡΑΦΗ', '\u200fنَسخ', 'BAĞLANTIYI KOPYALA'])(
  'takes %j for a Copy label, whatever its case, spaces and marks',
  (label) => expect(isCopyLabel(label)).toBe(true),
);

it.each([
  '',
  'Copyright',
  'Copy to…',
  'copy notes.txt',
  'Copy of Budget',
  'Haircut',
  'Copy me in on the next one please',
])('does not take %j for one', (label) => expect(isCopyLabel(label)).toBe(false));

it('tells a French confirmation from the noun by its accent', () => {
  expect(saysCopied('Lien copie\u0301')).toBe(true);
  expect(saysCopied('Copie en cours')).toBe(false);
});
