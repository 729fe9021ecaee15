import type { Crypto } from '../platform';

interface Cipher<Bytes> {
  setAAD(data: Bytes): unknown;
  update(data: Bytes): Uint8Array;
  final(): Uint8Array;
}

/** The part of Node's crypto module that react-native-quick-crypto has too. */
export interface NodeCryptoApi<Bytes, Key> {
  randomBytes(length: number): Uint8Array;
  createHash(algorithm: 'sha256'): { update(data: Bytes): unknown; digest(encoding: 'hex'): string };
  createPrivateKey(key: { key: Bytes; format: 'der'; type: 'pkcs8' }): Key;
  createPublicKey(key: { key: Bytes; format: 'der'; type: 'spki' }): Key;
  diffieHellman(keys: { privateKey: Key; publicKey: Key }): unknown;
  hkdfSync(digest: 'sha256', secret: Bytes, salt: Bytes, info: Bytes, length: number): ArrayBuffer | Uint8Array;
  createCipheriv(algorithm: 'aes-256-gcm', key: Bytes, nonce: Bytes): Cipher<Bytes> & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Bytes,
    nonce: Bytes,
  ): Cipher<Bytes> & { setAuthTag(tag: Bytes): unknown };
}

export interface BufferApi<Bytes> {
  from(text: string, encoding: 'utf8' | 'base64'): Bytes;
  from(memory: ArrayBuffer, offset: number, length: number): Bytes;
  concat(parts: Uint8Array[]): Bytes;
}

type NodeBuffer = Uint8Array & { toString(encoding: 'utf8' | 'base64' | 'hex'): string };

// The DER headers of RFC 8410, which turn 32 raw bytes into a key that this API takes.
const PRIVATE_KEY_HEADER = Uint8Array.of(48, 46, 2, 1, 0, 48, 5, 6, 3, 43, 101, 110, 4, 34, 4, 32);
const PUBLIC_KEY_HEADER = Uint8Array.of(48, 42, 48, 5, 6, 3, 43, 101, 110, 3, 33, 0);
const BASE_POINT = Uint8Array.of(9, ...new Uint8Array(31));
const TAG_BYTES = 16;

export function createNodeCrypto<Bytes extends NodeBuffer, Key>(
  api: NodeCryptoApi<NoInfer<Bytes>, Key>,
  buffers: BufferApi<Bytes>,
): Crypto {
  const view = (bytes: Uint8Array): Bytes => buffers.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
  const utf8 = (text: string): Bytes => buffers.from(text, 'utf8');

  const x25519: Crypto['x25519'] = (own, other) =>
    api.diffieHellman({
      privateKey: api.createPrivateKey({
        key: buffers.concat([PRIVATE_KEY_HEADER, own]),
        format: 'der',
        type: 'pkcs8',
      }),
      publicKey: api.createPublicKey({ key: buffers.concat([PUBLIC_KEY_HEADER, other]), format: 'der', type: 'spki' }),
    }) as Uint8Array;

  return {
    random: (length) => api.randomBytes(length),
    x25519,
    x25519KeyPair() {
      const privateKey = api.randomBytes(32);
      return { privateKey, publicKey: x25519(privateKey, BASE_POINT) };
    },
    hkdfSha256: (secret, salt, info, length) =>
      new Uint8Array(api.hkdfSync('sha256', view(secret), utf8(salt), utf8(info), length)),
    encrypt(key, nonce, associated, plain) {
      const cipher = api.createCipheriv('aes-256-gcm', view(key), view(nonce));
      cipher.setAAD(utf8(associated));
      return [cipher.update(view(plain)), cipher.final(), cipher.getAuthTag()];
    },
    decrypt(key, nonce, associated, sealed) {
      // GCM would take a shorter tag, which is easier to forge.
      if (sealed.length < TAG_BYTES) throw new Error('The tag is too short');
      const cipher = api.createDecipheriv('aes-256-gcm', view(key), view(nonce));
      cipher.setAAD(utf8(associated));
      cipher.setAuthTag(view(sealed.subarray(-TAG_BYTES)));
      const plain = cipher.update(view(sealed.subarray(0, -TAG_BYTES)));
      cipher.final();
      return plain;
    },
    sha256() {
      const hash = api.createHash('sha256');
      return { update: (bytes) => void hash.update(view(bytes)), hex: () => hash.digest('hex') };
    },
    toBytes: (text, encoding) => buffers.from(text, encoding),
    toText: (bytes, encoding) => view(bytes).toString(encoding),
    join: (parts) => buffers.concat([...parts]),
  };
}
