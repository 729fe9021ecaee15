import { expect, test } from 'vitest';
import { EMAIL, OTHER_EMAIL, prepareCloud } from './support/cloud';
import { CHANNEL, join } from './support/device';
import { eventually } from './support/eventually';
import { spawnServer } from './support/instance';
import { startProxy } from './support/proxy';
import { describeWithDatabase } from './support/services';

test('the server names each setting that is missing or malformed, without repeating its value', async () => {
  const server = spawnServer({ SMTP_URL: 'http://user:hunter2@127.0.0.1', PORT: 'eighty' });
  expect(await server.exited).toBe(1);
  expect(server.output().match(/^[A-Z_]+ is not \w+/gm)).toEqual([
    'DATABASE_URL is not set',
    'SMTP_URL is not valid',
    'MAIL_FROM is not set',
    'PORT is not valid',
  ]);
  expect(server.output()).not.toContain('hunter2');
});

describeWithDatabase('the process', () => {
  test('npm start runs it from the checkout, and a signal to npm stops it', async () => {
    const server = await (await prepareCloud()).spawn({}, ['npm', 'start', '-w', 'server', '--no-update-notifier']);
    expect(await server.signIn()).toHaveProperty('sessionToken');
    expect(await server.stop('SIGTERM')).toBe(0);
    expect(server.output()).toContain('"msg":"stopped"');
  });

  test('instances that start at once apply each migration once', async () => {
    const { start, database } = await prepareCloud();
    const servers = await Promise.all(Array.from({ length: 6 }, () => start()));
    for (const server of servers) expect(await server.health()).toBe(200);
    expect(await database.query('SELECT DISTINCT count(*) FROM migrations GROUP BY name')).toEqual([{ count: '1' }]);
  });

  test('a database that cannot be reached, or a port in use, is named', async () => {
    const { start, database } = await prepareCloud();
    const line = await startProxy(database.url);
    line.cut();
    await expect(start({ databaseUrl: line.url })).rejects.toThrow('DATABASE_URL');
    await expect(start({ port: Number(new URL(line.url).port) })).rejects.toThrow('PORT');
  });

  test('on SIGTERM it finishes the requests under way, and leaves devices to dial again', async () => {
    const { spawn, mailbox } = await prepareCloud();
    const smtp = await startProxy(mailbox.smtpUrl);
    const server = await spawn({ SMTP_URL: smtp.url });
    const { sessionToken } = await server.signIn();
    const phone = await join(server, sessionToken);
    const deadLine = await startProxy(server.url);
    await join(deadLine, sessionToken);
    deadLine.freeze();

    const mailed = new Promise((resolve) => mailbox.onMail(() => resolve(smtp.freeze())));
    const underWay = server.requestCode();
    await mailed;
    const exitCode = server.stop('SIGTERM');
    expect(await phone.closed).toBe('transport close');
    smtp.restore();
    expect((await underWay).status).toBe(204);
    expect(await exitCode).toBe(0);
  });

  test.each(['cut', 'freeze'])('a database outage (%s) is never unauthorized, and the relay goes on', async (fault) => {
    const { spawn, database } = await prepareCloud();
    const line = await startProxy(database.url);
    const server = await spawn({ DATABASE_URL: line.url });
    const { sessionToken } = await server.signIn();
    const [phone, mac] = [await join(server, sessionToken), await join(server, sessionToken)];

    line[fault]();
    const calls = [
      server.requestCode(),
      server.verify('123456'),
      server.delete('/session', sessionToken),
      server.delete('/account', sessionToken),
    ];
    const statuses = Promise.all([server.health(), ...calls.map(async (call) => (await call).status)]);
    await expect(join(server, sessionToken)).rejects.toThrow(/^unavailable$/);
    expect(await statuses).toEqual([503, 503, 503, 503, 503]);
    await phone.deliver('during');
    await eventually(mac.receivedIds).toEqual(['during']);

    line.restore();
    await eventually(server.health).toBe(200);
    expect((await join(server, sessionToken)).socket.connected).toBe(true);
  });

  test('logs no address, code, token or envelope, even when an error quotes one', async () => {
    const { spawn, database, mailbox } = await prepareCloud();
    const server = await spawn();
    const { sessionToken } = await server.signIn();
    await (await join(server, sessionToken)).deliver('secret-envelope');
    await server.post('/auth/code', `{"email":${EMAIL}}`);
    await server.post(`/auth/${EMAIL}%?token=${sessionToken}`, {});

    await database.query('ALTER TABLE users ADD CHECK (email::integer > 0) NOT VALID');
    expect(await server.signIn(OTHER_EMAIL)).toEqual({ error: 'unavailable' });
    mailbox.onMail(({ to, code }) => {
      throw Object.assign(new Error(`<${to}> does not want ${code}`), { responseCode: 550 });
    });
    expect((await server.requestCode()).status).toBe(503);
    await server.stop('SIGTERM');

    const log = server.output().replace(server.url, '');
    expect(log).toContain('"code":"22P02"');
    expect(log).toContain('"responseCode":550');
    for (const secret of ['owner@', 'other@', '127.0.0.1', sessionToken, CHANNEL, 'secret-envelope', 'QQQQ']) {
      expect(log).not.toContain(secret);
    }
    for (const { code } of mailbox.mails) expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});
