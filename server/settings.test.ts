import { expect, test } from 'vitest';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://127.0.0.1/hitherly',
  SMTP_URL: 'smtps://user:p%40ss@localhost',
  MAIL_FROM: '"Hitherly, the app" <hello@hitherly.test>',
};

test('by default the server listens on loopback and trusts no proxy; a blank setting is an unset one', () => {
  expect(readSettings({ ...required, PORT: '', REDIS_URL: ' ' })).toEqual({
    databaseUrl: required.DATABASE_URL,
    smtpUrl: required.SMTP_URL,
    mailFrom: required.MAIL_FROM,
    host: '127.0.0.1',
    port: 4000,
  });
});

test.each([
  [{ PORT: ' 8080\r' }, { port: 8080 }],
  [{ HOST: '0.0.0.0' }, { host: '0.0.0.0' }],
  [{ HOST: '::' }, { host: '::' }],
  [{ TRUST_PROXY: '2' }, { trustProxy: 2 }],
  [{ TRUST_PROXY: '127.0.0.0/8, ::1' }, { trustProxy: ['127.0.0.0/8', '::1'] }],
  [{ DATABASE_URL: 'postgresql:///app?host=/run' }, { databaseUrl: 'postgresql:///app?host=/run' }],
])('reads %j', (variables, settings) => {
  expect(readSettings({ ...required, ...variables })).toMatchObject(settings);
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/hitherly'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Hitherly'],
  ['MAIL_FROM', 'one@hitherly.test, two@hitherly.test'],
  ['HOST', 'http://localhost'],
  ['PORT', '65536'],
  ['REDIS_URL', '127.0.0.1'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(new RegExp(`^${name} is not valid: give .+\\.$`));
});
