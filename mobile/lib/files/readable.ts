import type { ReadableFile } from '@hitherly/core';
import Files from '../../modules/files';

export const readable = (handle: number): ReadableFile => ({
  read: (offset, length) => Files.read(handle, offset, length),
  close: () => Files.close(handle),
});
