import { startServer, type Settings } from '@hitherly/server';
import { onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../../dev/database';
import { startMailbox } from '../../../dev/mailbox';
import { spawnServer } from './instance';
import { DATABASE_URL } from './services';

export const EMAIL = 'owner@hitherly.test';
export const OTHER_EMAIL = 'other@hitherly.test';
const MAIL_FROM = 'Hitherly <hello@hitherly.test>';

export const otherThan = (code?: string) => (code === '000000' ? '000001' : '000000');

/** How many of the answers have each status. */
export async function tally(count: number, request: (index: number) => Promise<Response>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, (_, index) => request(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** A schema and a mailbox for this test, on which it starts as many servers as it likes. */
export async function prepareCloud() {
  const database = await createScratchDatabase(DATABASE_URL);
  onTestFinished(database.drop);
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);

  function clientOf(url: string) {
    const post = (path: string, body: unknown, headers = {}) =>
      fetch(url + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
    const requestCode = (email: unknown = EMAIL) => post('/auth/code', { email });
    const verify = (code: unknown, email = EMAIL) => post('/auth/verify', { email, code });
    async function newCode(email = EMAIL) {
      await requestCode(email);
      return mailbox.codeFor(email);
    }
    return {
      url,
      post,
      requestCode,
      verify,
      newCode,
      signIn: async (email = EMAIL) => (await verify(await newCode(email), email)).json(),
      delete: (path: string, token: string) =>
        fetch(url + path, { method: 'DELETE', headers: { Authorization: `Bearer ${token}` } }),
      health: async () => (await fetch(`${url}/healthz`)).status,
    };
  }

  return {
    database,
    mailbox,

    async start(changes: Partial<Settings> = {}) {
      const { url, close } = await startServer({
        databaseUrl: database.url,
        smtpUrl: mailbox.smtpUrl,
        mailFrom: MAIL_FROM,
        host: '127.0.0.1',
        port: 0,
        logLevel: 'silent',
        ...changes,
      });
      onTestFinished(close);
      return { ...clientOf(url), close };
    },

    async spawn(changes: Record<string, string> = {}, command?: [string, ...string[]]) {
      const variables = { DATABASE_URL: database.url, SMTP_URL: mailbox.smtpUrl, MAIL_FROM, PORT: '0', ...changes };
      const instance = spawnServer(variables, command);
      const url = await instance.listening;
      if (!url) throw new Error(`The server did not start:\n${instance.output()}`);
      return { ...clientOf(url), ...instance };
    },

    /** Every row of every table, as text. */
    async storedRows() {
      const tables = await database.query('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()');
      const selects = tables.map(({ tablename }) => `SELECT '${tablename} ' || t::text AS line FROM ${tablename} t`);
      return (await database.query(`${selects.join(' UNION ALL ')} ORDER BY line`)).map(({ line }) => line as string);
    },
  };
}

export async function startCloud(changes?: Partial<Settings>) {
  const cloud = await prepareCloud();
  return { ...cloud, server: await cloud.start(changes) };
}
