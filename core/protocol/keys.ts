import type { Crypto } from '../platform';

export function sha256Hex(crypto: Crypto, data: Uint8Array | string): string {
  const hash = crypto.sha256();
  hash.update(typeof data === 'string' ? crypto.toBytes(data, 'utf8') : data);
  return hash.hex();
}

/** A short stand-in for any text, safe in a storage key or a file name. */
export const fingerprint = (crypto: Crypto, text: string): string => sha256Hex(crypto, text).slice(0, 24);

/** Null for a public key that gives no secret. */
export function deriveSharedKey(
  crypto: Crypto,
  privateKey: Uint8Array,
  peerPublicKey: Uint8Array,
  deviceIds: readonly [string, string],
): Uint8Array | null {
  let secret: Uint8Array;
  try {
    secret = crypto.x25519(privateKey, peerPublicKey);
  } catch {
    return null;
  }
  if (/^0+$/.test(crypto.toText(secret, 'hex'))) return null;
  return crypto.hkdfSha256(secret, [...deviceIds].sort().join(''), 'relay-v1', 32);
}

export const checkCodeOf = (crypto: Crypto, sharedKey: Uint8Array): string =>
  sha256Hex(crypto, sharedKey).replace(/\D/g, '').slice(0, 6);

export const relayChannelOf = (crypto: Crypto, sharedKey: Uint8Array): string =>
  crypto.toText(crypto.hkdfSha256(sharedKey, '', 'relay-channel-v1', 16), 'hex');

export const bluetoothServiceOf = (crypto: Crypto, macPublicKey: Uint8Array): string =>
  sha256Hex(crypto, macPublicKey).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
