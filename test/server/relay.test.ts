import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OTHER_EMAIL, startCloud } from './support/cloud';
import { binaryChunk, envelope, join, MIB, mixedFrames, OTHER_CHANNEL } from './support/device';
import { eventually } from './support/eventually';
import { startPair } from './support/pair';
import { describeWithDatabase } from './support/services';

describeWithDatabase('the relay', () => {
  test('passes an envelope unchanged to the other device, and acks it to the sender', async () => {
    const { phone, mac } = await startPair();
    const sent = { ...envelope('p-1', 1), type: 'pair', from: 'phone', pub: 'key' };
    phone.send(sent);
    await eventually(() => mac.received).toEqual([sent]);
    await eventually(() => phone.acks).toEqual([{ id: 'p-1', seq: 1, delivered: true }]);

    await mac.deliver('😀'.repeat(128));
    await eventually(phone.receivedIds).toEqual(['😀'.repeat(128)]);
  });

  test('keeps the order of objects and binary chunks, and acks each by its id and seq', async () => {
    const { phone, mac } = await startPair();
    const frames = mixedFrames(300);
    frames.forEach(phone.send);
    await eventually(() => mac.received.length).toBe(300);
    expect(mac.received).toEqual(frames);
    await eventually(() => phone.acks).toEqual(frames.map((_, seq) => ({ id: 'mixed', seq, delivered: true })));
  });

  test('says when nobody else is there, and keeps nothing for a latecomer', async () => {
    const { server, token, phone, mac } = await startPair();
    mac.socket.close();
    await eventually(() => phone.deliver(crypto.randomUUID())).toBe(false);

    const latecomer = await join(server, token);
    expect(await phone.deliver('after')).toBe(true);
    await eventually(latecomer.receivedIds).toEqual(['after']);
  });

  test('a room is one channel of one account', async () => {
    const { server, token, phone, mac } = await startPair();
    const stranger = await join(server, (await server.signIn(OTHER_EMAIL)).sessionToken);
    const otherPairing = await join(server, token, OTHER_CHANNEL);
    await phone.deliver('private');
    for (const outsider of [stranger, otherPairing]) {
      expect(await outsider.deliver('intruding')).toBe(false);
      expect(outsider.received).toEqual([]);
    }
    await mac.deliver('reply');
    expect(mac.receivedIds()).toEqual(['private']);
  });

  test('only a token that is not valid is unauthorized', async () => {
    const { server, token } = await startPair();
    for (const bad of [undefined, '', 'guess', 7, [token], { $ne: null }]) {
      await expect(join(server, bad)).rejects.toThrow(/^unauthorized$/);
    }
    for (const channel of [null, '', 'a:b', ['a']]) {
      await expect(join(server, token, channel)).rejects.toThrow(/^bad_channel$/);
    }
  });

  test('offers no long polling', async () => {
    const { server } = await startCloud();
    expect((await fetch(`${server.url}/socket.io/?EIO=4&transport=polling`)).status).toBe(400);
  });

  test.each([
    ['an object', envelope, (frame) => JSON.stringify(frame).length],
    ['a binary chunk', binaryChunk, (frame) => frame.length],
  ])('carries %s of 9 MiB, and closes the link of a larger one', async (_, frame, sizeOf) => {
    const { phone, mac } = await startPair();
    phone.send(frame('big', 1, 9 * MIB - sizeOf(frame('big', 1, 0))));
    await eventually(() => mac.received.map(sizeOf)).toEqual([9 * MIB]);

    phone.send(frame('bigger', 1, 9 * MIB + 100));
    await phone.closed;
    await mac.deliver('still connected');
    expect(mac.received).toHaveLength(1);
  });

  test('drops what is not an envelope, and the link stays up', async () => {
    const { phone, mac } = await startPair();
    const bytes = fc.uint8Array().map((array) => Buffer.from(array));
    fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), bytes), { seed: 5, numRuns: 300 }).forEach(phone.send);
    [{ id: 'a' }, { id: '', seq: 0 }, { id: 'a', seq: -1 }, envelope('a'.repeat(300))].forEach(phone.send);
    phone.socket.emit('envelope').emit('envelope', () => {});
    for (const event of ['error', 'ack', 'revoked', '__proto__', 'toString']) phone.socket.emit(event, envelope('a'));

    expect(await phone.deliver('real')).toBe(true);
    expect(phone.acks).toHaveLength(1);
    await eventually(mac.receivedIds).toEqual(['real']);
  });

  test.each([
    ['is no packet', ['nonsense']],
    ['is cut short', ['2["envelope",{"id":']],
    ['is bytes out of turn', [Buffer.of(1, 2, 3)]],
    ['is nested without end', [`2["envelope",{"id":"a","seq":0,"x":${'['.repeat(1e5)}${']'.repeat(1e5)}}]`]],
    ['has a million arguments', [`2["envelope"${',0'.repeat(1e6)}]`]],
    ['announces many attachments', ['59-["envelope",{"_placeholder":true,"num":0}]']],
    ['points at no attachment', ['51-["envelope",{"_placeholder":true,"num":"length"}]', Buffer.of(1)]],
  ])('a message that %s closes only its own link', async (_, messages) => {
    const { phone, mac } = await startPair();
    for (const message of messages) phone.socket.io.engine.write(message);
    await phone.closed;
    expect(await mac.deliver('alone')).toBe(false);
    expect(mac.received).toEqual([]);
  });
});
