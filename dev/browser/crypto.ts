import type { Crypto } from '@hitherly/core';
import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, hex, utf8 } from '@scure/base';

const DECODERS = { utf8: utf8ToBytes, base64: base64.decode };
const ENCODERS = { utf8: utf8.encode, base64: base64.encode, hex: hex.encode };

/** WebCrypto has no synchronous calls, so the browser phone uses ciphers written in JavaScript. */
export const browserCrypto: Crypto = {
  random: randomBytes,
  x25519KeyPair() {
    const { secretKey, publicKey } = x25519.keygen();
    return { privateKey: secretKey, publicKey };
  },
  x25519: x25519.getSharedSecret,
  hkdfSha256: (secret, salt, info, length) => hkdf(sha256, secret, utf8ToBytes(salt), utf8ToBytes(info), length),
  encrypt: (key, nonce, associated, plain) => [gcm(key, nonce, utf8ToBytes(associated)).encrypt(plain)],
  decrypt: (key, nonce, associated, sealed) => gcm(key, nonce, utf8ToBytes(associated)).decrypt(sealed),
  sha256() {
    const hash = sha256.create();
    return { update: (bytes) => void hash.update(bytes), hex: () => hex.encode(hash.digest()) };
  },
  toBytes: (text, encoding) => DECODERS[encoding](text),
  toText: (bytes, encoding) => ENCODERS[encoding](bytes),
  join: (parts) => concatBytes(...parts),
};
