import type { Clipboard } from '@hitherly/core';
import native from '../modules/clipboard';
import { crypto } from './crypto';

export const clipboard: Clipboard = {
  read: () => native.read(),
  readFresh: (notBefore) => native.readFresh(notBefore),
  write: (text, sensitive) => native.write(crypto.toBytes(text, 'utf8'), sensitive),
};
