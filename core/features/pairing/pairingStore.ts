import { notSaved, type Records } from '../../delivery/records';
import type { Platform } from '../../platform';
import type { Introduction } from '../../protocol/envelope';
import type { PairingCode } from '../../protocol/pairingCode';
import { Turns } from '../../util/turns';

const PAIRING = 'pairing';
const SHARED_KEY = 'shared-key';
const USED_CODES = 'used-codes';

export interface Pairing {
  /** Also the id of both `pair` messages. */
  id: string;
  state: 'pending' | 'paired';
  pairedAt: number;
  /** This phone's id and public key. Its private key is dropped once the shared key exists. */
  phone: Introduction;
  peerId: string;
  peerName: string;
  peerPublicKey: string;
  lanAddress: string | null;
  sharedKey: Uint8Array;
}

type UsedCode = Pick<PairingCode, 'id' | 'otp' | 'exp'>;

/** The key is written before the record and erased after it, so a record never lacks its key. */
export class PairingStore {
  private readonly turns = new Turns();
  private usedCodes: UsedCode[] = [];
  /** Keeps a late update from bringing an erased record back. */
  private erased = false;

  constructor(
    private readonly platform: Pick<Platform, 'secrets' | 'crypto' | 'clock' | 'log'>,
    private readonly records: Records,
  ) {}

  async load(): Promise<Pairing | null> {
    const { secrets, crypto } = this.platform;
    const [record, usedCodes, key] = await Promise.all([
      this.records.read<Omit<Pairing, 'sharedKey'>>(PAIRING),
      this.records.read<UsedCode[]>(USED_CODES),
      secrets.get(SHARED_KEY),
    ]);
    this.usedCodes = usedCodes ?? [];
    if (record && key) return { ...record, sharedKey: crypto.toBytes(key, 'base64') };
    if (record || key) await this.erase().catch(() => undefined);
    return null;
  }

  create({ sharedKey, ...record }: Pairing): Promise<void> {
    const { secrets, crypto } = this.platform;
    return this.turns.take(PAIRING, async () => {
      await secrets.set(SHARED_KEY, crypto.toText(sharedKey, 'base64')).catch(() => Promise.reject(notSaved()));
      await this.records.write(PAIRING, record);
      this.erased = false;
    });
  }

  update({ sharedKey, ...record }: Pairing): Promise<void> {
    return this.turns.take(PAIRING, () => {
      if (!this.erased) void this.records.keep(PAIRING, record);
      return this.records.tried();
    });
  }

  erase(): Promise<void> {
    return this.turns.take(PAIRING, async () => {
      await this.records.write(PAIRING, null);
      this.erased = true;
      await this.platform.secrets.remove(SHARED_KEY).catch(() => this.platform.log('keystore failed'));
    });
  }

  isUsed(code: PairingCode): boolean {
    return this.usedCodes.some(({ id, otp }) => id === code.id && otp === code.otp);
  }

  markUsed({ id, otp, exp }: PairingCode): void {
    const now = this.platform.clock.now();
    this.usedCodes = [...this.usedCodes.filter((used) => used.exp * 1000 >= now), { id, otp, exp }];
    void this.records.keep(USED_CODES, this.usedCodes);
  }
}
