import { describe, expect, it } from 'vitest';
import { factsOf, iconOf, progressInWords, titleOf } from './describe';

describe('a transfer in words', () => {
  it.each([
    [{ kind: 'clipboard', textPreview: '\r\n two\tlines\r\nhere ' }, 'two lines here'],
    [{ kind: 'clipboard', textPreview: ' \n' }, 'Blank text'],
    [{ kind: 'clipboard' }, 'Hidden text'],
    [{ kind: 'file', fileName: '' }, 'File'],
    [{ kind: 'notification', appLabel: 'Chat' }, 'Chat'],
    [{ kind: 'reply', appLabel: 'Chat' }, 'Reply in Chat'],
  ])('titles %j as %s', (transfer, title) => {
    expect(titleOf(transfer)).toBe(title);
  });

  it('tells the direction in words, and names no route before one was tried', () => {
    expect(factsOf({ state: 'done', direction: 'in', sizeBytes: 5, route: 'wifi' })).toEqual([
      'Received',
      '5 B',
      'Wi-Fi',
    ]);
    expect(factsOf({ state: 'queued', direction: 'out', sizeBytes: 5, route: null })).toEqual(['Waiting', '5 B']);
  });

  it('pictures a file by its type', () => {
    expect(iconOf({ kind: 'file', mimeType: 'image/heic' })).toBe('image');
    expect(iconOf({ kind: 'file' })).toBe('insert-drive-file');
  });

  it('gives speed and time left only while the file is moving', () => {
    const file = { state: 'sending', sizeBytes: 4096 };
    const progress = { doneBytes: 1024, bytesPerSecond: 1024 };
    expect(progressInWords(file, progress)).toBe('25% · 1 KB/s · 3 s left');
    expect(progressInWords({ ...file, state: 'queued' }, progress)).toBe('25%');
    expect(progressInWords(file, { ...progress, bytesPerSecond: 0 })).toBe('25%');
  });

  it('neither rounds up to 100% nor divides by an empty file', () => {
    expect(progressInWords({ sizeBytes: 4096 }, { doneBytes: 4095 })).toBe('99%');
    expect(progressInWords({ sizeBytes: 0 }, { doneBytes: 0 })).toBe('0%');
  });
});
