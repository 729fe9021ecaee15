import type { Clipboard, ClipContent } from '@hitherly/core';
import native from '../modules/clipboard';
import { crypto } from './crypto';

export const clipboard: Clipboard = {
  read: async () => JSON.parse(await native.read()) as ClipContent,
  readFresh: async (notBefore) => JSON.parse(await native.readFresh(notBefore)) as ClipContent,
  write: (text, sensitive) => native.write(crypto.toBytes(text, 'utf8'), sensitive),
};
