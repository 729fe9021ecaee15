import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { sha256 } from './sha256';

export interface Session {
  userId: string;
  tokenHash: string;
}

export interface SignedIn {
  userId: string;
  sessionToken: string;
}

/** Makes the account too, if this is the address's first session. */
export async function startSession(database: Pool, email: string): Promise<SignedIn> {
  const sessionToken = randomBytes(32).toString('base64url');
  const { rows } = await database.query<{ user_id: string }>(
    `WITH account AS (
       INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
     )
     INSERT INTO sessions (token_hash, user_id) SELECT $2, id FROM account RETURNING user_id`,
    [email, sha256(sessionToken)],
  );
  return { userId: rows[0]!.user_id, sessionToken };
}

/** Gives nothing for a token that is not valid. When the database cannot say, it throws. */
export async function findSession(database: Pool, token: unknown): Promise<Session | undefined> {
  if (typeof token !== 'string') return undefined;
  const [session] = await findSessions(database, [sha256(token)]);
  return session;
}

export async function findSessions(database: Pool, tokenHashes: string[]): Promise<Session[]> {
  const { rows } = await database.query<Session>(
    'SELECT user_id AS "userId", token_hash AS "tokenHash" FROM sessions WHERE token_hash = ANY($1)',
    [tokenHashes],
  );
  return rows;
}

export async function endSession(database: Pool, { tokenHash }: Session): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
