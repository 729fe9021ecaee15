import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountApi, AccountState } from '../api';
import { notSaved } from '../delivery/records';
import { cloudTransport } from '../links/cloud';
import type { Transport } from '../links/transport';
import type { Platform, ServerAnswer, ServerCall } from '../platform';
import { parseJson } from '../protocol/json';
import { Refusal } from '../refusal';
import { SECOND } from '../util/time';
import type { SettingsStore } from './settings';

const KEY = 'account';
const TIME_LIMIT_MS = 10 * SECOND;

const emailAddress = z.string().trim().toLowerCase().max(254).regex(z.regexes.unicodeEmail);
const session = z.object({ userId: z.string(), sessionToken: z.string() });
const storedAccount = session.extend({ email: z.string(), signedInAt: z.number() });

const unreachable = (): Refusal => new Refusal('unreachable', 'Try again');
const badEmail = (): Refusal => new Refusal('bad_email', 'That does not look like an email address.');
const wrongCode = (): Refusal => new Refusal('wrong_code', 'Code not valid');

function cleanEmail(typed: string): string {
  const email = emailAddress.safeParse(typed.normalize('NFC')).data;
  if (!email) throw badEmail();
  return email;
}

export interface AccountFeature extends AccountApi {
  /** The way into this account's room. Null unless cloud sync is on. */
  relay(relayChannel: string): Transport | null;
}

export async function openAccount(
  { server, secrets, clock, log }: Pick<Platform, 'server' | 'secrets' | 'clock' | 'log'>,
  settings: SettingsStore,
): Promise<AccountFeature> {
  let account = parseJson(storedAccount, (await secrets.get(KEY)) ?? '');
  const describe = (expired: boolean): AccountState => {
    if (!server) return { step: 'unavailable' };
    return account ? { step: 'signedIn', email: account.email } : { step: 'signedOut', expired };
  };
  const state = createStore(() => describe(false));

  async function call(request: ServerCall): Promise<ServerAnswer> {
    if (!server) throw new Refusal('unavailable', 'This build of Hitherly has no cloud sync.');
    const sessionToken = request.sessionToken ?? account?.sessionToken;
    const timeLimit = new AbortController();
    const stopTimer = clock.after(TIME_LIMIT_MS, () => timeLimit.abort());
    const answer = await server.call({ ...request, sessionToken }, timeLimit.signal).catch(() => null);
    stopTimer();
    if (!answer) throw unreachable();
    if (answer.status === 401 && sessionToken) {
      expire(sessionToken);
      throw new Refusal('signed_out', 'You were signed out. Sign in and try again.');
    }
    if (answer.status === 429) {
      const minutes = Math.ceil((answer.retryAfterSeconds ?? 60) / 60);
      const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : 'a minute';
      throw new Refusal('too_many_tries', `Too many tries. Try again in ${wait}.`);
    }
    return answer;
  }

  async function forget(expired: boolean): Promise<void> {
    account = null;
    state.setState(describe(expired), true);
    await Promise.all([settings.change({ cloudEnabled: false }), secrets.remove(KEY)]);
  }

  function expire(sessionToken: string): void {
    if (sessionToken === account?.sessionToken) forget(true).catch(() => log('could not store the sign-out'));
  }

  if (!account && settings.state.getState().cloudEnabled) await forget(false).catch(() => undefined);

  return {
    state,

    relay(relayChannel) {
      if (!server || !account || !settings.state.getState().cloudEnabled) return null;
      const { sessionToken } = account;
      return cloudTransport(server, { sessionToken, relayChannel }, () => expire(sessionToken));
    },

    async requestCode(email) {
      const { status } = await call({ method: 'POST', path: '/auth/code', body: { email: cleanEmail(email) } });
      if (status !== 204) throw status === 400 ? badEmail() : unreachable();
    },

    async signIn(typedEmail, typedCode) {
      const body = { email: cleanEmail(typedEmail), code: typedCode.normalize('NFKC').replace(/[\s-]/g, '') };
      if (!/^\d{6}$/.test(body.code)) throw wrongCode();
      const answer = await call({ method: 'POST', path: '/auth/verify', body });
      const granted = answer.status === 200 && parseJson(session, answer.body);
      if (!granted) throw answer.status === 400 ? wrongCode() : unreachable();
      const signedIn = { ...granted, email: body.email, signedInAt: clock.now() };
      await secrets.set(KEY, JSON.stringify(signedIn)).catch(() => Promise.reject(notSaved()));
      account = signedIn;
      state.setState(describe(false), true);
      await settings.change({ cloudEnabled: true });
    },

    async setCloudEnabled(cloudEnabled) {
      if (cloudEnabled && !account) throw new Refusal('signed_out', 'Sign in to turn on cloud sync.');
      await settings.change({ cloudEnabled });
    },

    async signOut() {
      const sessionToken = account?.sessionToken;
      if (!sessionToken) return;
      const forgotten = forget(false);
      call({ method: 'DELETE', path: '/session', sessionToken }).catch(() => log('could not end the session'));
      await forgotten;
    },

    async deleteAccount() {
      if (!account) throw new Refusal('signed_out', 'Sign in to delete your account.');
      await settings.change({ cloudEnabled: false });
      const { status } = await call({ method: 'DELETE', path: '/account' });
      if (status !== 204) throw unreachable();
      await forget(false);
    },
  };
}
