import { SendWindow } from '@hitherly/core/delivery/files/sendWindow';
import { CHUNK_BYTES, KB, MB } from '@hitherly/core/protocol/limits';
import { HOUR } from '@hitherly/core/util/time';
import seedrandom from 'seedrandom';
import { describe, expect, it } from 'vitest';
import { VirtualClock } from '../support/virtualClock';
import { World } from '../support/world';

const WIFI = { megabits: 200, roundTripMs: 6, jitterMs: 0, receiverMs: 0, lateTimersMs: 0, chunkBytes: CHUNK_BYTES };

/** Keeps a window supplied with chunks, over a link that can be changed between calls of `send`. */
function windowOn(differences = {}) {
  const link = { ...WIFI, ...differences };
  const { roundTripMs: shortestRoundTripMs } = link;
  const clock = new VirtualClock();
  const random = seedrandom.alea('window');
  const after = (ms, task) => clock.after(ms + random() * link.lateTimersMs, task);
  const window = new SendWindow({ ...clock, after }, () => shortestRoundTripMs);
  const oneWayMs = () => link.roundTripMs / 2 + random() * link.jitterMs;
  let [linkFreeAt, receiverFreeAt, lastAckAt] = [0, 0, 0];

  async function send(chunks) {
    const startedAt = clock.elapsed();
    const chunkMs = link.chunkBytes / (link.megabits * 125);
    const queues = [];
    let [acked, mostFlying] = [0, 0];
    function offer() {
      const slot = window.claim(link.chunkBytes, 0, () => {
        const sent = queues.push(Math.max(0, linkFreeAt - clock.elapsed()) / chunkMs);
        mostFlying = Math.max(mostFlying, sent - acked);
        linkFreeAt = Math.max(linkFreeAt, clock.elapsed()) + chunkMs;
        receiverFreeAt = Math.max(receiverFreeAt, linkFreeAt + oneWayMs()) + link.receiverMs;
        lastAckAt = Math.max(lastAckAt, receiverFreeAt + oneWayMs());
        clock.at(lastAckAt, () => {
          acked++;
          slot.release(true);
        });
        if (sent < chunks) offer();
      });
    }
    offer();
    await clock.until(() => acked === chunks, HOUR);
    return {
      busyShare: (chunks * chunkMs) / (clock.elapsed() - startedAt),
      usuallyQueuedBytes: queues.sort((a, b) => a - b)[chunks / 2] * link.chunkBytes,
      mostFlyingBytes: mostFlying * link.chunkBytes,
    };
  }
  return { link, clock, window, send };
}

describe('the send window', () => {
  it.each([
    ['1 Mbit/s', { megabits: 1 }],
    ['20 Mbit/s', { megabits: 20 }],
    ['200 Mbit/s', {}],
    ["a relay's round trip", { megabits: 50, roundTripMs: 100 }],
    ['a receiver that is slow to ack', { receiverMs: 7 }],
    ['small files', { chunkBytes: 50 * KB }],
  ])('keeps the link busy with less than a chunk queued: %s', async (_name, link) => {
    const { busyShare, usuallyQueuedBytes } = await windowOn(link).send(600);
    expect(busyShare).toBeGreaterThan(0.94);
    expect(usuallyQueuedBytes).toBeLessThan(CHUNK_BYTES);
  });

  it.each([
    ['jitter', { jitterMs: 10 }],
    ['late timers', { lateTimersMs: 6 }],
    ['pauses at 1,000 Mbit/s', { megabits: 1000 }],
  ])('queues up to two chunks to allow for %s', async (_name, link) => {
    const { busyShare, usuallyQueuedBytes } = await windowOn(link).send(600);
    expect(busyShare).toBeGreaterThan(0.9);
    expect(usuallyQueuedBytes).toBeLessThan(2 * CHUNK_BYTES);
  });

  it.each([
    ['speeds up', { megabits: 20 }, {}],
    ['slows down', {}, { megabits: 20 }],
    ['gets a longer round trip', {}, { roundTripMs: 30 }],
  ])('follows a link that %s', async (_name, before, after) => {
    const { link, send } = windowOn(before);
    await send(100);
    Object.assign(link, WIFI, after);
    const { busyShare, usuallyQueuedBytes } = await send(2000);
    expect(busyShare).toBeGreaterThan(0.9);
    expect(usuallyQueuedBytes).toBeLessThan(CHUNK_BYTES);
  });

  it('stops at 4 MB, however much the link could hold', async () => {
    const { mostFlyingBytes } = await windowOn({ megabits: 1000, roundTripMs: 200 }).send(200);
    expect(mostFlyingBytes).toBe(4 * MB);
  });

  it('gives the place of a lost chunk to the lowest rank, and skips a chunk that was withdrawn', async () => {
    const { window, clock } = windowOn();
    const sent = [];
    const [first, withdrawn] = [0, 1, 3, 2].map((rank) => window.claim(CHUNK_BYTES, rank, () => sent.push(rank)));
    await clock.advance(HOUR);
    withdrawn.release(false);
    first.release(false);
    await clock.advance(HOUR);
    expect(sent).toEqual([0, 2]);
  });

  it.each(['phone', 'mac'])('lets a clip from the %s arrive within two chunks of a moving file', async (from) => {
    const world = await World.paired();
    const chunksSent = () => world.wire.of('file_chunk', from).length;
    world.wifi.bytesPerSecond = 2 * MB;
    await world[from].sendFile('film.mov', world.bytes(8 * MB));
    await world.clock.until(() => chunksSent() === 20);
    await world.ended(await world[from].sendClip('ahead of the file'));
    expect(chunksSent()).toBeLessThanOrEqual(22);
  });
});
