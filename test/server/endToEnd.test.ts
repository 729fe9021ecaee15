import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { fileAt } from '../../dev/node/files';
import { startApart } from './support/apart';
import { prepareCloud, startCloud } from './support/cloud';
import { MIB } from './support/device';
import { eventually } from './support/eventually';
import { startProxy } from './support/proxy';
import { describeWithDatabase, describeWithRedis, REDIS_URL } from './support/services';

const THERE_AND_BACK = ['out cloud done', 'in cloud done'];
const turnCloudOn = (phone) => phone.do({ do: 'set', cloudEnabled: true });

/** One server, which the phone reaches through `line`. */
async function startOnOneServer(macOptions?) {
  const cloud = await startCloud();
  const line = await startProxy(cloud.server.url);
  return { ...cloud, line, ...(await startApart(cloud.mailbox, line, cloud.server, macOptions)) };
}

describeWithDatabase('a phone and a Mac that are apart', () => {
  test.each([
    ['a clip', 'héllo 👋'],
    ['a 1 MB clip', 'é'.repeat(MIB / 2 - 1)],
    ['a 1 MB clip that JSON makes six times as long', '\u0001'.repeat(MIB - 2)],
  ])('%s crosses the relay both ways', async (_, text) => {
    const { phone, mac, clips, history } = await startOnOneServer();
    await phone.sendClip(`${text}->`);
    await eventually(history).toEqual(['out cloud done']);
    await mac.copy(`${text}<-`);
    await eventually(history).toEqual(THERE_AND_BACK);

    const endings = (received) => received.map((clip) => clip.replace(text, ''));
    expect([endings(clips.onMac), endings(clips.onPhone)]).toEqual([['->'], ['<-']]);
  });

  test.each([
    ['JSON', [], 1.78],
    ['binary', ['binary'], 1],
  ])('a file crosses the relay both ways in %s chunks', async (_, features, growth) => {
    const { folder, phone, phoneDownloads, mac, line, history } = await startOnOneServer({ features });
    const [path, bytes] = [join(folder, 'film.mp4'), randomBytes(10 * MIB + 1)];
    await writeFile(path, bytes);

    await phone.do({ do: 'sendFiles', paths: [path] });
    await eventually(history).toEqual(['out cloud done']);
    await mac.sendFiles([fileAt(path)]);
    await eventually(history).toEqual(THERE_AND_BACK);

    for (const downloads of [mac.downloadsFolder, phoneDownloads]) {
      expect(bytes.equals(await readFile(join(downloads, 'film.mp4')))).toBe(true);
    }
    expect(line.bytes() / (2 * bytes.length)).toBeCloseTo(growth, 1);
  });

  test('a database outage signs nobody out, and what waited arrives after it', async () => {
    const { spawn, database, mailbox } = await prepareCloud();
    const databaseLine = await startProxy(database.url);
    const server = await spawn({ DATABASE_URL: databaseLine.url });
    const line = await startProxy(server.url);
    const { phone, clips, cloudEnabled, history } = await startApart(mailbox, line, line);

    databaseLine.cut();
    line.cut();
    line.restore();
    await eventually(() => server.output().split('could not check a token').length - 1).toBeGreaterThanOrEqual(3);
    await phone.sendClip('waited');
    expect(await cloudEnabled()).toBe(true);

    databaseLine.restore();
    await eventually(history).toEqual(['out cloud done']);
    expect(clips.onMac).toEqual(['waited']);
  });

  test('a refused token signs the phone out, and local sync goes on', async () => {
    const { server, phone, mac, cloudEnabled, history } = await startOnOneServer();
    await server.delete('/account', (await server.signIn()).sessionToken);
    await eventually(cloudEnabled).toBe(false);
    await expect(turnCloudOn(phone)).rejects.toThrow('Sign in');

    await mac.wake();
    await phone.sendClip('nearby');
    await eventually(history).toEqual(['out wifi done']);
  });

  test("signing out ends the phone's session at the server, and not the Mac's", async () => {
    const { database, phone, link } = await startOnOneServer();
    await phone.do({ do: 'signOut' });
    await eventually(() => database.query('SELECT FROM sessions')).toHaveLength(1);
    expect(await link()).toBe('offline');
  });

  test('deleting the account says "Try again" while the server is unreachable, and then works', async () => {
    const { database, line, phone, mac, cloudEnabled } = await startOnOneServer();
    line.cut();
    await expect(phone.do({ do: 'deleteAccount' })).rejects.toThrow('Try again');
    expect(await cloudEnabled()).toBe(false);
    expect(await database.query('SELECT FROM users')).toHaveLength(1);

    line.restore();
    await phone.do({ do: 'deleteAccount' });
    expect(await database.query('SELECT FROM users')).toEqual([]);
    await expect(turnCloudOn(phone)).rejects.toThrow('Sign in');
    await eventually(() => mac.state.getState().email).toBeNull();
  });
});

describeWithRedis('a phone and a Mac on two instances', () => {
  async function startOnTwoServers(macOptions?) {
    const { spawn, mailbox } = await prepareCloud();
    const servers = await Promise.all([spawn({ REDIS_URL }), spawn({ REDIS_URL })]);
    const lines = await Promise.all(servers.map(({ url }) => startProxy(url)));
    return { servers, lines, ...(await startApart(mailbox, lines[0], lines[1], macOptions)) };
  }

  test('a clip arrives once, both ways', async () => {
    const { phone, mac, clips, history } = await startOnTwoServers();
    await phone.sendClip('there');
    await eventually(history).toEqual(['out cloud done']);
    await mac.copy('back');
    await eventually(history).toEqual(THERE_AND_BACK);
    expect(clips).toEqual({ onMac: ['there'], onPhone: ['back'] });
  });

  test.each([
    ['phone', 0],
    ['Mac', 1],
  ])("a clip arrives once when the %s's instance is killed between the clip and its ack", async (_, victim) => {
    const { servers, lines, phone, clips, history } = await startOnTwoServers({
      onClip: () => servers[victim].stop('SIGKILL'),
    });
    lines[victim].pointAt(servers[1 - victim].url);

    await phone.sendClip('first');
    await eventually(history).toEqual(['out cloud done']);
    await phone.sendClip('second');
    await eventually(history).toEqual(['out cloud done', 'out cloud done']);
    expect(clips.onMac).toEqual(['first', 'second']);
  });
});
