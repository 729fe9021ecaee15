import type { Frame, Platform, Watchable } from '@hitherly/core';
import type { Records } from '@hitherly/core/delivery/records';
import { introductionIn, Sealer } from '@hitherly/core/protocol/envelope';
import { checkCodeOf, deriveSharedKey, fingerprint } from '@hitherly/core/protocol/keys';
import { BODIES, OK, refused, type Ack, type Message } from '@hitherly/core/protocol/messages';
import type { PairingCode } from '@hitherly/core/protocol/pairingCode';
import { createStore } from 'zustand/vanilla';

const IDENTITY = 'identity';
const PHONES = 'phones';

export interface KnownPhone {
  pairingId: string;
  name: string;
  sharedKey: string;
  checkCode: string;
}

interface Phones {
  paired: KnownPhone | null;
  /** It has scanned a code, and has not confirmed. */
  candidate: KnownPhone | null;
}

interface Identity {
  id: string;
  privateKey: string;
  publicKey: string;
}

export interface MacPairing {
  macId: string;
  phones: Watchable<Phones>;
  newCode(name: string, lan: string | null, lifetimeSeconds: number): string;
  answer(frame: Frame): Promise<string> | null;
  forget(): Promise<void>;
}

/** The Mac's half of the handshake. */
export async function openMacPairing(
  { crypto, clock }: Pick<Platform, 'crypto' | 'clock'>,
  records: Records,
): Promise<MacPairing> {
  const base64 = (bytes: Uint8Array): string => crypto.toText(bytes, 'base64');
  const randomHex = (bytes: number): string => crypto.toText(crypto.random(bytes), 'hex');

  async function createIdentity(): Promise<Identity> {
    const { privateKey, publicKey } = crypto.x25519KeyPair();
    const created = { id: `mac-${randomHex(4)}`, privateKey: base64(privateKey), publicKey: base64(publicKey) };
    await records.write(IDENTITY, created);
    return created;
  }

  const identity = (await records.read<Identity>(IDENTITY)) ?? (await createIdentity());
  const stored = await records.read<Phones>(PHONES);
  const phones = createStore<Phones>(() => stored ?? { paired: null, candidate: null });
  const expiryByOtp = new Map<string, number>();

  async function change(next: Phones): Promise<void> {
    await records.write(PHONES, next);
    phones.setState(next);
  }

  async function judge({ id, seq, body }: Message, key: Uint8Array): Promise<Ack> {
    const { paired, candidate } = phones.getState();
    const sharedKey = base64(key);
    if (paired?.sharedKey === sharedKey) return OK;
    if (candidate?.sharedKey === sharedKey) {
      if (seq === 1) await change({ paired: candidate, candidate: null });
      return OK;
    }
    const { otp = '', name = 'Phone' } = BODIES.pair.safeParse(body).data ?? {};
    if (seq !== 0 || (expiryByOtp.get(otp) ?? 0) * 1000 < clock.now()) return refused('bad_code');
    expiryByOtp.delete(otp);
    const checkCode = checkCodeOf(crypto, key);
    await change({ paired, candidate: { pairingId: fingerprint(crypto, id), name, sharedKey, checkCode } });
    return OK;
  }

  return {
    macId: identity.id,
    phones,
    forget: () => change({ paired: null, candidate: null }),

    newCode(name, lan, lifetimeSeconds) {
      const otp = randomHex(4).toUpperCase();
      const exp = Math.floor(clock.now() / 1000) + lifetimeSeconds;
      expiryByOtp.set(otp, exp);
      return JSON.stringify({
        v: 1,
        id: identity.id,
        name,
        pub: identity.publicKey,
        lan,
        otp,
        exp,
      } satisfies PairingCode);
    },

    answer(frame) {
      const phone = introductionIn(frame);
      if (!phone) return null;
      const privateKey = crypto.toBytes(identity.privateKey, 'base64');
      const key = deriveSharedKey(crypto, privateKey, crypto.toBytes(phone.pub, 'base64'), [identity.id, phone.from]);
      if (!key) return null;
      const sealer = new Sealer(crypto, key);
      const message = sealer.open(frame);
      if (typeof message === 'string') return null;
      return judge(message, key).then((body) => sealer.seal({ ...message, type: 'ack', body }));
    },
  };
}
