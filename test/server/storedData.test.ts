import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { OTHER_EMAIL, otherThan, prepareCloud, startCloud } from './support/cloud';
import { join, OTHER_CHANNEL } from './support/device';
import { describeWithDatabase } from './support/services';

/** The count of a client's calls belongs to a network address, not to a user. */
const personal = (rows) => rows.filter((row) => !/^(migrations |rate_limits \(calls:)/.test(row));

describeWithDatabase('stored data', () => {
  test('holds no code, no token, no address without an account, and nothing from the relay', async () => {
    const { server, storedRows } = await startCloud();
    const { sessionToken } = await server.signIn();
    const code = await server.newCode(OTHER_EMAIL);
    const before = await storedRows();
    expect(before.join()).not.toMatch(new RegExp(`[(,]${code}[,)]`));
    for (const secret of [Buffer.from(code).toString('hex'), sessionToken, OTHER_EMAIL, '127.0.0.1']) {
      expect(before.join()).not.toContain(secret);
    }

    const phone = await join(server, sessionToken);
    await phone.deliver('unheard');
    await join(server, sessionToken);
    await phone.deliver('heard');
    expect(await storedRows()).toEqual(before);
  });

  test('expired codes and counts are swept, and live ones stay', async () => {
    const { server, start, database, storedRows } = await startCloud();
    await server.verify(otherThan(await server.newCode()));
    const live = await storedRows();
    await start();
    expect(await storedRows()).toEqual(live);

    await database.query('UPDATE sign_in_codes SET expires_at = now(); UPDATE rate_limits SET expire = 1');
    await start();
    expect((await storedRows()).filter((row) => !row.startsWith('migrations '))).toEqual([]);
  });

  test("signing out ends that token and closes its sockets, and leaves the account's others", async () => {
    const { server } = await startCloud();
    const [leaving, staying] = [await server.signIn(), await server.signIn()];
    const [phone, mac] = [await join(server, leaving.sessionToken), await join(server, staying.sessionToken)];

    expect((await server.delete('/session', leaving.sessionToken)).status).toBe(204);
    await phone.closed;
    expect(await mac.deliver('alone')).toBe(false);
    expect((await server.delete('/account', leaving.sessionToken)).status).toBe(401);
    await expect(join(server, leaving.sessionToken)).rejects.toThrow('unauthorized');
  });

  test("deleting an account removes its every row and socket, and nobody else's", async () => {
    const { server, storedRows } = await startCloud();
    const bystander = await join(server, (await server.signIn(OTHER_EMAIL)).sessionToken);
    const before = personal(await storedRows());

    const [first, second] = [await server.signIn(), await server.signIn()];
    await server.verify(otherThan(await server.newCode()));
    const devices = [await join(server, first.sessionToken), await join(server, second.sessionToken, OTHER_CHANNEL)];

    expect((await server.delete('/account', first.sessionToken)).status).toBe(204);
    expect(personal(await storedRows())).toEqual(before);
    await Promise.all(devices.map(({ closed }) => closed));
    expect(await bystander.deliver('still connected')).toBe(false);
    expect((await server.delete('/session', second.sessionToken)).status).toBe(401);
    expect((await server.signIn()).userId).not.toBe(first.userId);
  });

  test('nothing is deleted without a token, nor with the stored hash of one', async () => {
    const { server, database } = await startCloud();
    await server.signIn();
    const [{ token_hash }] = await database.query('SELECT token_hash FROM sessions');
    for (const token of ['', 'guess', token_hash]) expect((await server.delete('/account', token)).status).toBe(401);
    expect((await fetch(`${server.url}/account`, { method: 'DELETE' })).status).toBe(401);
    expect(await database.query('SELECT FROM users')).toHaveLength(1);
  });

  test("release 1.0.0's accounts, sessions, codes and counts still work", async () => {
    const { database, start } = await prepareCloud();
    const fixture = (extension) => readFile(new URL(`fixtures/1.0.0.${extension}`, import.meta.url), 'utf8');
    await database.query(await fixture('sql'));
    const { userId, sessionToken, code } = JSON.parse(await fixture('json'));

    const server = await start();
    expect((await join(server, sessionToken)).socket.connected).toBe(true);
    expect(await (await server.verify(code)).json()).toMatchObject({ userId });
    expect((await server.requestCode(OTHER_EMAIL)).status).toBe(429);
  });
});
