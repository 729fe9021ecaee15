import { expect, test } from 'vitest';
import { prepareCloud } from './support/cloud';
import { envelope, join, mixedFrames, OTHER_CHANNEL, streamFile } from './support/device';
import { eventually } from './support/eventually';
import { startProxy } from './support/proxy';
import { describeWithRedis, REDIS_URL } from './support/services';

/** Two processes, a phone on the first and a Mac on the second. Only the first reaches Redis through `line`. */
async function startTwo() {
  const { spawn } = await prepareCloud();
  const line = await startProxy(REDIS_URL);
  const [one, two] = await Promise.all([spawn({ REDIS_URL: line.url }), spawn({ REDIS_URL })]);
  const { sessionToken: token } = await one.signIn();
  return { line, one, two, token, phone: await join(one, token), mac: await join(two, token) };
}

describeWithRedis('several instances', () => {
  test('carry every envelope once and in order, both ways', async () => {
    const { phone, mac } = await startTwo();
    const frames = mixedFrames(300);
    for (const device of [phone, mac]) frames.forEach(device.send);
    for (const device of [phone, mac]) {
      await eventually(() => [device.received.length, device.acks.length]).toEqual([300, 300]);
      expect(device.received).toEqual(frames);
      expect(device.acks.filter(({ delivered }) => !delivered)).toEqual([]);
    }
  });

  test('carry a file at full speed', async () => {
    const { phone, mac } = await startTwo();
    expect(await streamFile(phone, mac, 128)).toBe('complete');
  });

  test('know of a peer from the moment that it is connected until it leaves', async () => {
    const { one, two, token } = await startTwo();
    const phone = await join(one, token, OTHER_CHANNEL);
    for (let visit = 0; visit < 10; visit++) {
      await eventually(() => phone.deliver(crypto.randomUUID())).toBe(false);
      const mac = await join(two, token, OTHER_CHANNEL);
      expect(await Promise.all([mac.deliver('hello'), phone.deliver(`visit-${visit}`)])).toEqual([true, true]);
      await eventually(mac.receivedIds).toEqual([`visit-${visit}`]);
      mac.socket.close();
    }
  });

  test('forget the sockets of an instance that was killed', async () => {
    const { one, two, token, phone } = await startTwo();
    await two.stop('SIGKILL');
    await eventually(() => phone.deliver(crypto.randomUUID())).toBe(false);
    const mac = await join(one, token);
    await phone.deliver('moved');
    await eventually(mac.receivedIds).toEqual(['moved']);
  });

  test('leave Redis out while a room is on one instance, until a device joins it on another', async () => {
    const { line, one, two, token } = await startTwo();
    const [phone, leftBehind] = [await join(one, token, OTHER_CHANNEL), await join(one, token, OTHER_CHANNEL)];
    async function redisBytesFor100() {
      const before = line.bytes();
      for (let seq = 0; seq < 99; seq++) phone.send(envelope('local', seq));
      await phone.deliver(crypto.randomUUID());
      return line.bytes() - before;
    }
    await eventually(redisBytesFor100).toBe(0);

    const mac = await join(two, token, OTHER_CHANNEL);
    await mac.deliver('hello');
    await eventually(phone.receivedIds).toEqual(['hello']);
    await phone.deliver('first');
    await phone.deliver('second');
    await eventually(mac.receivedIds).toEqual(['first', 'second']);
    await eventually(() => leftBehind.receivedIds().slice(-3)).toEqual(['hello', 'first', 'second']);
  });

  test("close a token's sockets, and then an account's, wherever they are", async () => {
    const { one, two, token, phone, mac } = await startTwo();
    const { sessionToken } = await one.signIn();
    const third = await join(two, sessionToken);

    await one.delete('/session', sessionToken);
    await eventually(() => third.socket.connected).toBe(false);
    expect(await mac.deliver('still connected')).toBe(true);

    await one.delete('/account', token);
    await eventually(() => [phone.socket.connected, mac.socket.connected]).toEqual([false, false]);
  });

  test.each(['cut', 'freeze'])('ride out a Redis outage (%s), and never call the peer gone', async (fault) => {
    const { line, one, token, phone, mac } = await startTwo();
    line[fault]();
    const joining = Promise.all([join(one, token, OTHER_CHANNEL), join(one, token, OTHER_CHANNEL)]);
    expect(await phone.deliver('during')).toBe(true);
    const [near, alsoNear] = await joining;
    await near.deliver('local');
    await eventually(alsoNear.receivedIds).toEqual(['local']);
    expect(await one.health()).toBe(200);

    line.restore();
    // Dialling again is what makes a device say hello to a peer that had given up on it.
    await phone.closed;
    expect(await (await join(one, token)).deliver('after')).toBe(true);
    await eventually(mac.receivedIds).toContain('after');
    expect(await near.deliver('undisturbed')).toBe(true);
  });

  test('close the sockets of an account that was deleted while Redis was out of reach', async () => {
    const { line, one, two, token } = await startTwo();
    const phone = await join(one, token, OTHER_CHANNEL);
    line.cut();
    expect((await two.delete('/account', token)).status).toBe(204);
    line.restore();
    await eventually(() => phone.socket.connected).toBe(false);
  });

  test('name REDIS_URL when Redis refuses the login', async () => {
    const url = Object.assign(new URL(REDIS_URL), { username: 'no-such-user', password: 'mistyped' });
    await expect((await prepareCloud()).start({ redisUrl: url.href })).rejects.toThrow(/REDIS_URL.+WRONGPASS/);
  });

  test('start, delete an account and stop cleanly while Redis is down', async () => {
    const line = await startProxy(REDIS_URL);
    line.cut();
    const server = await (await prepareCloud()).spawn({ REDIS_URL: line.url });
    const { sessionToken } = await server.signIn();
    const phone = await join(server, sessionToken);
    expect((await server.delete('/account', sessionToken)).status).toBe(204);
    await phone.closed;
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
