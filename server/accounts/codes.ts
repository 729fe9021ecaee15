import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { Pool } from 'pg';
import { sha256 } from './sha256';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** There are only a million codes: with a fast hash, a copy of the table would give them away at once. */
const slowHash = (code: string, salt: Buffer): Promise<Buffer> =>
  promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, 32);

interface IssuedCode {
  code: string;
  /** Takes the code back, which makes the one before it count again. */
  withdraw(): Promise<unknown>;
}

/** Only an address's newest code counts, so asking for more never improves the odds of a guess. */
export async function issueCode(database: Pool, email: string): Promise<IssuedCode> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO sign_in_codes (email_hash, salt, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4)) RETURNING id`,
    [sha256(email), salt, await slowHash(code, salt), CODE_MINUTES],
  );
  return { code, withdraw: () => database.query('DELETE FROM sign_in_codes WHERE id = $1', [rows[0]?.id]) };
}

/** The try is counted before the code is compared, and of several right tries only the one that deletes it wins. */
export async function redeemCode(database: Pool, email: string, code: string): Promise<boolean> {
  const emailHash = sha256(email);
  const tried = await database.query<{ id: string; salt: Buffer; code_hash: Buffer }>(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email_hash = $1) AND tries < $2 AND expires_at > now()
     RETURNING id, salt, code_hash`,
    [emailHash, TRIES_PER_CODE],
  );
  const [newest] = tried.rows;
  if (!newest || !timingSafeEqual(newest.code_hash, await slowHash(code, newest.salt))) return false;

  const used = await database.query<{ id: string }>(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND id <= $2 RETURNING id',
    [emailHash, newest.id],
  );
  return used.rows.some(({ id }) => id === newest.id);
}

export async function forgetCodes(database: Pool, email: string): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [sha256(email)]);
}

export async function sweepCodes(database: Pool): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
