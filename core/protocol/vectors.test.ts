import nodeCrypto from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createNodeCrypto } from '../adapters/nodeCrypto';
import { Sealer } from './envelope';
import { bluetoothServiceOf, checkCodeOf, deriveSharedKey, relayChannelOf } from './keys';

const crypto = createNodeCrypto(nodeCrypto, Buffer);
const hex = (text) => Buffer.from(text, 'hex');

// The two key pairs are those of RFC 7748, section 6.1.
const phone = {
  id: 'phone-7c21',
  privateKey: hex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a'),
  publicKey: hex('8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a'),
};
const mac = {
  id: 'mac-3f9a',
  privateKey: hex('5dab087e624a8a4b79e17f8b83800ee66f3bb1292618b6fd1c2f8b27ff88e0eb'),
  publicKey: hex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f'),
};
const sharedKey = hex('c30e5ce28cb11cdb49d6ded64dc20072d20a277baf0161b8fa139f593e3112cd');
const sealerWith = (nonce) => new Sealer({ ...crypto, random: () => nonce }, sharedKey);

describe('the worked values of the protocol', () => {
  it.each([
    [phone, mac],
    [mac, phone],
  ])('gives $id its public key and the shared key', (own, other) => {
    const keys = createNodeCrypto({ ...nodeCrypto, randomBytes: () => own.privateKey }, Buffer).x25519KeyPair();
    expect(keys.publicKey).toEqual(own.publicKey);
    expect(Buffer.from(deriveSharedKey(crypto, own.privateKey, other.publicKey, [own.id, other.id]))).toEqual(
      sharedKey,
    );
  });

  it('gives the check code, the relay channel and the Bluetooth service', () => {
    expect(checkCodeOf(crypto, sharedKey)).toBe('700265');
    expect(relayChannelOf(crypto, sharedKey)).toBe('cd52eb6621fbfdbfdcb7e56f9a9e538f');
    expect(bluetoothServiceOf(crypto, mac.publicKey)).toBe('f35e5616-160a-30bf-3c6e-79fa73c576d4');
  });

  const clipId = 'p-01900000-0000-7000-8000-000000000001';
  const chunk = hex('000102fdfeff');
  it.each([
    ['clip', clipId, 0, { text: 'hello' }, 'AAECAwQFBgcICQoL', 'DbZLplDj7MY5/mxX+mUnRp0CE5BAcy/xT/e2Cgigz6k='],
    ['ack', clipId, 0, { ok: true }, 'EBESExQVFhcYGRob', 'xbNjsQSrlTTQdU+bfPm8Re0kAU1H2oq5do1h'],
    [
      'clip',
      'm-1',
      0,
      { text: 'héllo 世界 👋\r\n' },
      'ICEiIyQlJicoKSor',
      'rJwTXsRrKe2WhbjVLnA3qsq2fFERMROUBxDBNW/88cS1yYhetPV/xc0W2AQJljMuFg==',
    ],
    ['file_chunk', 'm-2', 1, chunk, 'MDEyMzQ1Njc4OTo7', 'C2qFjfK82N37EOV3oeebM0TUfizJoXH92NVv1Idw7oMUAQY='],
  ])('seals and opens the %s %s', (type, id, seq, body, nonce, ciphertext) => {
    const sealer = sealerWith(Buffer.from(nonce, 'base64'));
    const envelope = { v: 1, id, type, seq, nonce, ciphertext };
    expect(JSON.parse(sealer.seal({ id, type, seq, body }))).toEqual(envelope);
    expect(sealer.open(JSON.stringify(envelope))).toEqual({ id, type, seq, body });
  });

  it('seals and opens a binary chunk', () => {
    const nonce = hex('404142434445464748494a4b');
    const header = Buffer.from('{"v":1,"id":"m-2","type":"file_chunk","seq":1}');
    const frame = Buffer.concat([hex('002e'), header, nonce, hex('446abd70bc91026430dc828095d3d78174d69208d3c0')]);
    expect(sealerWith(nonce).sealBinaryChunk('m-2', 1, chunk)).toEqual(frame);
    expect(sealerWith(nonce).open(frame)).toEqual({ id: 'm-2', type: 'file_chunk', seq: 1, body: chunk });
  });
});
