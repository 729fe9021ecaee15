export interface KeyPair {
  /** Both are the raw 32 bytes of RFC 7748. */
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

export interface Sha256 {
  update(bytes: Uint8Array): void;
  hex(): string;
}

/** All work on bytes, so that the core never loops over them: the phone's engine has no JIT. */
export interface Crypto {
  random(length: number): Uint8Array;
  x25519KeyPair(): KeyPair;
  /** May throw for a public key of low order. */
  x25519(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
  hkdfSha256(secret: Uint8Array, salt: string, info: string, length: number): Uint8Array;
  /** AES-256-GCM. Returns the pieces of the ciphertext and then the 16-byte tag, so the caller copies them once. */
  encrypt(key: Uint8Array, nonce: Uint8Array, associated: string, plain: Uint8Array): Uint8Array[];
  /** Takes the ciphertext followed by its 16-byte tag, and throws if they do not match. */
  decrypt(key: Uint8Array, nonce: Uint8Array, associated: string, sealed: Uint8Array): Uint8Array;
  sha256(): Sha256;
  toBytes(text: string, encoding: 'utf8' | 'base64'): Uint8Array;
  toText(bytes: Uint8Array, encoding: 'utf8' | 'base64' | 'hex'): string;
  join(parts: readonly Uint8Array[]): Uint8Array;
}
