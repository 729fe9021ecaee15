import { Manager } from 'socket.io-client';
import { expect, test } from 'vitest';
import { CHANNEL, envelope, join, MIB, OTHER_CHANNEL, streamFile } from './support/device';
import { eventually } from './support/eventually';
import { startPair } from './support/pair';
import { startProxy } from './support/proxy';
import { describeWithDatabase } from './support/services';

/** Beside the usual pair, a second room whose receiver has stopped reading. */
async function startStalledRoom() {
  const pair = await startPair();
  const line = await startProxy(pair.server.url);
  const stalled = await join(line, pair.token, OTHER_CHANNEL);
  const sender = await join(pair.server, pair.token, OTHER_CHANNEL);
  line.freeze();
  return { ...pair, line, stalled, sender };
}

/** Writes raw Socket.IO messages, and resolves to those that came back before the connection closed. */
function answersTo(server, messages) {
  const { engine } = new Manager(server.url, { transports: ['websocket'], reconnection: false });
  const answers = [];
  engine.on('open', () => messages.forEach((message) => engine.write(message)));
  engine.on('message', (answer) => answers.push(answer));
  return new Promise((resolve) => engine.on('close', () => resolve(answers)));
}

describeWithDatabase('the relay under pressure', () => {
  test('a file at full speed is never cut', async () => {
    const { phone, mac } = await startPair();
    expect(await streamFile(phone, mac, 256)).toBe('complete');
    expect(mac.received).toHaveLength(256);
  });

  test('a receiver may pause with a whole window and the largest frame on their way', async () => {
    const { line, stalled, sender } = await startStalledRoom();
    for (let seq = 1; seq <= 16; seq++) sender.send(envelope('file', seq, Math.ceil(0.25 * MIB * 1.78)));
    await sender.deliver('clip', 9 * MIB - 100);
    line.restore();
    await eventually(() => stalled.received.length).toBe(17);
    expect(stalled.socket.connected).toBe(true);
  });

  test('a receiver that stays stalled is dropped after a bounded backlog, and no other device is', async () => {
    const { phone, sender } = await startStalledRoom();
    let mebibytes = 0;
    while (mebibytes < 100 && (await sender.deliver(`bulk-${mebibytes}`, MIB))) mebibytes++;
    // The backlog of 24 MiB, and whatever the kernel's buffers took.
    expect(mebibytes).toBeGreaterThanOrEqual(23);
    expect(mebibytes).toBeLessThan(64);
    expect(await phone.deliver('unharmed')).toBe(true);
  });

  test('a flood is slowed, not lost, and another room does not wait behind it', async () => {
    const { server, token, phone, mac } = await startPair();
    const flooder = await join(server, token, OTHER_CHANNEL);
    for (let seq = 0; seq < 10_000; seq++) flooder.send(envelope('flood', seq));
    await eventually(() => flooder.acks.length).toBeGreaterThan(0);

    const floodHandledFirst = new Promise((resolve) => mac.socket.once('envelope', () => resolve(flooder.acks.length)));
    phone.send(envelope('clip'));
    expect(await floodHandledFirst).toBeLessThan(10_000);
    await eventually(() => flooder.acks.length).toBe(10_000);
  });

  test("an account's 33rd socket replaces its oldest", async () => {
    const { server, token, phone, mac } = await startPair();
    await Promise.all(Array.from({ length: 30 }, () => join(server, token, OTHER_CHANNEL)));
    expect(await mac.deliver('with 32')).toBe(true);
    await join(server, token, OTHER_CHANNEL);
    await phone.closed;
    expect(await mac.deliver('with 33')).toBe(false);
  });

  test('before it is let in, a connection gets one short attempt', async () => {
    const { server, token } = await startPair();
    const attempt = (more) => `0${JSON.stringify({ sessionToken: token, relayChannel: CHANNEL, ...more })}`;
    expect(await answersTo(server, [attempt({ padding: 'a'.repeat(MIB) })])).toEqual([]);
    expect((await answersTo(server, [attempt({ sessionToken: 'guess' }), attempt()])).join()).not.toContain('sid');
  });
});
