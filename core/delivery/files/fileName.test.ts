import { expect, it } from 'vitest';
import { numberedName, safeFileName } from './fileName';

it.each([
  ['Report 2027 (final).pdf', 'Report 2027 (final).pdf'],
  ['../../a.pdf', 'a.pdf'],
  ['/etc/passwd', 'etc_passwd'],
  ['C:\\notes\\a.txt', 'C__notes_a.txt'],
  ['Con.Air.1997.mkv', 'Con.Air.1997.mkv'],
  ['10:30.png', '10_30.png'],
  ['a\0b\n.txt', 'ab.txt'],
  ['Cafe\u0301.txt', 'Caf\u00e9.txt'],
  ['photo\u202egpj.apk', 'photogpj.apk'],
  [' spaced.txt ', 'spaced.txt'],
  ['.gitignore', 'file.gitignore'],
  ['..', 'file'],
  ['', 'file'],
  [`${'世'.repeat(100)}.tar.gz`, `${'世'.repeat(66)}.tar.gz`],
])('names %j %j', (given, safe) => {
  expect(safeFileName(given)).toBe(safe);
});

it('numbers a clash before the extension', () => {
  expect(['a.pdf', 'a.tar.gz', 'notes'].map((name) => numberedName(name, 2))).toEqual([
    'a (2).pdf',
    'a (2).tar.gz',
    'notes (2)',
  ]);
});
