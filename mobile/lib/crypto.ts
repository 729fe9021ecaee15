import type { Crypto } from '@hitherly/core';
import { createNodeCrypto } from '@hitherly/core/adapters/nodeCrypto';
import quickCrypto, { Buffer, bufferToString, stringToBuffer } from 'react-native-quick-crypto';

export const crypto: Crypto = {
  ...createNodeCrypto(quickCrypto, Buffer),
  // This Buffer turns text and bytes into each other in JavaScript loops. These two do it in C++.
  toBytes: (text, encoding) => new Uint8Array(stringToBuffer(text, encoding)),
  toText: ({ buffer, byteOffset, length }, encoding) =>
    bufferToString(buffer as ArrayBuffer, encoding, byteOffset, byteOffset + length),
};
