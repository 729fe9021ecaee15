import { createNodeCrypto } from '@hitherly/core/adapters/nodeCrypto';
import crypto, { type KeyObject } from 'node:crypto';

export const nodeCrypto = createNodeCrypto<Buffer, KeyObject>(crypto, Buffer);
