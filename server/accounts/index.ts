import type { Pool } from 'pg';
import { Refusal } from '../refusal';
import { forgetCodes, issueCode, redeemCode } from './codes';
import type { Limits } from './limits';
import type { MailCode } from './mailer';
import { startSession, type SignedIn } from './sessions';

export interface Accounts {
  sendCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<SignedIn>;
  delete(userId: string): Promise<void>;
}

export const createAccounts = (database: Pool, limits: Limits, mailCode: MailCode): Accounts => ({
  async sendCode(email) {
    await limits.codes.spend(email);
    const { code, withdraw } = await issueCode(database, email);
    if (await mailCode(email, code)) return;
    await Promise.all([withdraw(), limits.codes.refund(email)]);
    throw new Refusal('mail_not_sent');
  },

  async signIn(email, code) {
    // Every try counts as wrong until it proves right, so that many at once cannot pass the limit.
    await limits.wrongTries.spend(email);
    if (!(await redeemCode(database, email, code))) throw new Refusal('bad_code');
    await limits.wrongTries.refund(email);
    return startSession(database, email);
  },

  async delete(userId) {
    const { rows } = await database.query<{ email: string }>('SELECT email FROM users WHERE id = $1', [userId]);
    for (const { email } of rows) {
      await Promise.all([forgetCodes(database, email), limits.codes.forget(email), limits.wrongTries.forget(email)]);
    }
    // The user and their sessions go last: after a failure above, the token still works for another attempt.
    await database.query('DELETE FROM users WHERE id = $1', [userId]);
  },
});
