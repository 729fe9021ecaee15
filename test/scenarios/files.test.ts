import { CHUNK_BYTES, KB, MB } from '@hitherly/core/protocol/limits';
import { DAY, HOUR, MINUTE, SECOND } from '@hitherly/core/util/time';
import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { headerOf } from '../support/wiretap';
import { World } from '../support/world';

const WINDOW_CHUNKS = 17;
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const downloadsOf = ({ disk }) =>
  Object.fromEntries([...disk.downloaded].map(([name, bytes]) => [name, sha256(bytes)]));
const BOTH_WAYS = [
  ['phone', 'mac'],
  ['mac', 'phone'],
];

describe.each(BOTH_WAYS)('a file from the %s', (from, to) => {
  it.each([0, 1, CHUNK_BYTES, 2 * CHUNK_BYTES, 2 * CHUNK_BYTES + 1])(
    'arrives whole at %i bytes, in both forms',
    async (size) => {
      for (const binary of [true, false]) {
        const world = await World.paired({ binary });
        const content = world.bytes(size);
        expect((await world.ended(await world[from].sendFile('a.bin', content))).state).toBe('done');
        expect(downloadsOf(world[to])).toEqual({ 'a.bin': sha256(content) });
        expect([world[to].disk.drafts.size, world[from].disk.released.size]).toEqual([0, 1]);
      }
    },
  );

  it.each([
    ['the link drops', (world) => world.wifi.disconnect()],
    ['the phone is killed', (world) => world.phone.restart()],
    ['the Mac is killed', (world) => world.mac.restart()],
  ])('resumes when %s near the end, repeating at most one window', async (_when, interrupt) => {
    const world = await World.paired();
    const content = world.bytes(60 * CHUNK_BYTES);
    const file = await world[from].sendFile('a.bin', content);
    await world.clock.until(() => world.wire.of('file_chunk', from).length >= 54);
    await interrupt(world);
    expect(downloadsOf(world[to])).toEqual({});
    await world.ended(file);
    expect(downloadsOf(world[to])).toEqual({ 'a.bin': sha256(content) });
    expect(world.wire.of('file_chunk', from).length).toBeLessThanOrEqual(60 + WINDOW_CHUNKS);
    expect(await world[to].transfers()).toMatchObject([{ state: 'done', fileName: 'a.bin' }]);
  });

  it.each([from, to])('is cancelled on both devices by the %s, and leaves nothing', async (canceller) => {
    const world = await World.paired();
    const file = await world[from].sendFile('a.bin', world.bytes(8 * MB));
    await world.clock.advance(100);
    await world[canceller].app.history.cancel(file.id);
    await world.clock.advance(MINUTE);
    expect([world.phone.now(file).state, world.mac.now(file).state]).toEqual(['cancelled', 'cancelled']);
    expect([world[to].disk.drafts.size, world[to].disk.downloaded.size]).toEqual([0, 0]);
  });

  it('fails with the cause when the disk is full, and a smaller one goes on', async () => {
    const world = await World.paired();
    world[to].disk.freeBytes = MB;
    const large = await world[from].sendFile('large.bin', world.bytes(2 * MB));
    await world.ended(await world[from].sendFile('small.bin', world.bytes(KB)));
    expect(world.phone.now(large)).toMatchObject({ state: 'failed', error: expect.stringContaining('free space') });
    expect([...world[to].disk.downloaded.keys(), ...world[to].disk.drafts.keys()]).toEqual(['small.bin']);
  });

  it.each(['bluetooth', 'cloud'])(
    'moves from %s to Wi-Fi when that appears, and goes on where it was',
    async (route) => {
      const world = await World.paired({ [route]: true });
      const chunksOn = (link) => world.wire.of('file_chunk', from).filter((chunk) => chunk.route === link);
      const content = world.bytes(40 * CHUNK_BYTES);
      world.phone.network.setState({ localId: null });
      await world.clock.advance(SECOND);
      const file = await world[from].sendFile('a.bin', content);
      await world.clock.until(() => chunksOn(route).length >= 6, 5 * MINUTE);
      world.phone.network.setState({ localId: 'home' });
      expect(await world.ended(file)).toMatchObject({ state: 'done', route: 'wifi' });
      expect(chunksOn('wifi')[0].seq).toBeGreaterThan(3);
      expect(downloadsOf(world[to])).toEqual({ 'a.bin': sha256(content) });
    },
  );
});

describe('sending files', () => {
  it('sends a shared 3 MB file in 12 chunks over a Bluetooth link that loses packets and drops', async () => {
    const { phone, mac, ble, wire, clock, bytes } = await World.paired({ bluetooth: true, seed: 3 });
    const content = bytes(3 * MB);
    phone.network.setState({ localId: null });
    Object.assign(ble.chances, { loss: 0.0002, disconnect: 0.0002 });
    phone.system.inbox.leave({ kind: 'files', files: [phone.disk.file('photo.jpg', content)] });
    await clock.until(() => phone.toasts.includes('Sent to Mac'), HOUR);
    expect(downloadsOf(mac)).toEqual({ 'photo.jpg': sha256(content) });
    expect(new Set(wire.of('file_chunk').map(({ route, seq }) => `${route} ${seq}`)).size).toBe(12);
    expect(Math.min(ble.suffered.losses, ble.suffered.disconnects)).toBeGreaterThan(0);
  });

  it('lets a clip overtake a file on Bluetooth', async () => {
    const { phone, mac, wire, clock, bytes, ended } = await World.paired({ bluetooth: true });
    phone.network.setState({ localId: null });
    await phone.sendFile('a.bin', bytes(MB));
    await clock.advance(SECOND);
    await ended(await phone.sendClip('urgent'));
    expect([mac.clips, wire.of('file_chunk')]).toEqual([['urgent'], []]);
  });

  it('does not keep a large file off Wi-Fi behind small ones on Bluetooth', async () => {
    const { phone, mac, bytes, ended } = await World.paired({ bluetooth: true });
    for (let index = 0; index < 10; index++) await phone.sendFile(`${index}.txt`, bytes(50 * KB));
    await ended(await phone.sendFile('photo.jpg', bytes(MB)));
    expect([...mac.disk.downloaded.keys()]).toEqual(['photo.jpg']);
  });

  it('tells the Mac nothing of a file that was cancelled before it left', async () => {
    const { phone, wire, clock, bytes } = await World.paired();
    phone.network.setState({ localId: null });
    await phone.app.history.cancel((await phone.sendFile('a.bin', bytes(1))).id);
    phone.network.setState({ localId: 'home' });
    await clock.advance(MINUTE);
    expect(wire.sightings.filter(({ type }) => type.startsWith('file'))).toEqual([]);
  });

  it('fails after three resends of one chunk, and Retry goes on from there', async () => {
    const { phone, mac, wifi, wire, bytes, ended } = await World.paired();
    const content = bytes(30 * CHUNK_BYTES);
    const sendsOf = (seq) => wire.of('file_chunk').filter((chunk) => chunk.seq === seq).length;
    wifi.fate = (frame, from) => (from === 'phone' && headerOf(frame).seq === 5 ? 'lose' : 'pass');
    const file = await phone.sendFile('a.bin', content);
    expect(await ended(file)).toMatchObject({ state: 'failed', canRetry: true });
    expect([sendsOf(5), sendsOf(21), sendsOf(22)]).toEqual([4, 1, 0]);

    wifi.fate = () => 'pass';
    await phone.restart();
    await phone.app.history.retry(file.id);
    await ended(file);
    expect([downloadsOf(mac), sendsOf(4)]).toEqual([{ 'a.bin': sha256(content) }, 1]);
  });

  it('names the cause for each file that cannot go, and sends the others', async () => {
    const { phone, mac, wifi, clock, bytes } = await World.paired();
    const { disk } = phone;
    const files = ['missing', 'vanishes', 'changes', 'fine'].map((name) => disk.file(name, bytes(KB)));
    wifi.refuse();
    disk.userFiles.delete(files[0].uri);
    await phone.app.sendFiles([disk.file('huge', bytes(0), 2 ** 31 + 1), ...files]);
    disk.userFiles.delete(files[1].uri);
    disk.userFiles.get(files[2].uri).modifiedAt++;
    wifi.work();
    await clock.advance(MINUTE);
    expect((await phone.transfers()).map(({ error }) => error).reverse()).toEqual([
      ...['2 GB', 'could not be read', 'could not be read', 'changed'].map((cause) => expect.stringContaining(cause)),
      undefined,
    ]);
    expect([...mac.disk.downloaded.keys()]).toEqual(['fine']);
  });

  it('keeps a source while any transfer can still use it, and no longer', async () => {
    const { phone, wifi, clock, bytes } = await World.paired();
    const source = phone.disk.file('a.bin', bytes(KB));
    phone.system.screenOn.setState(false);
    wifi.refuse();
    const [first, second] = await phone.app.sendFiles([source, source]);
    await phone.app.history.cancel(first.id);
    await clock.advance(DAY + HOUR);
    expect([phone.now(second).canRetry, phone.disk.released.size]).toEqual([true, 0]);
    await clock.advance(DAY);
    expect([phone.now(second).canRetry, phone.disk.released.size]).toEqual([false, 1]);
  });

  it('sends 500 photos with few of them open at once, and redraws the list rarely', async () => {
    const { phone, mac, wire, clock, bytes } = await World.paired();
    let mostAtOnce = 0;
    wire.sent.listen(() => (mostAtOnce = Math.max(mostAtOnce, mac.disk.drafts.size)));
    await phone.app.sendFiles(
      Array.from({ length: 500 }, (_, index) => phone.disk.file(`${index}.jpg`, bytes(20 * KB))),
    );
    await clock.advance(MINUTE);
    expect(mac.disk.downloaded.size).toBe(500);
    expect(mostAtOnce).toBeLessThanOrEqual(48);
    expect(phone.app.history.revision.getState()).toBeLessThan(20);
  });

  it('holds the wake lock only while a file moves', async () => {
    const { phone, wifi, clock, bytes, ended } = await World.paired();
    const changes = [];
    phone.system.presence.state.subscribe(({ awake }, before) => awake !== before.awake && changes.push(awake));
    const file = await phone.sendFile('a.bin', bytes(8 * MB));
    await clock.advance(100);
    wifi.refuse();
    await clock.advance(MINUTE);
    wifi.work();
    await ended(file);
    expect(changes).toEqual([true, false, true, false]);
  });
});

describe('receiving files', () => {
  const start = (size, chunks) => ({ id: 'f', type: 'file_start', body: { name: 'a.bin', size, mime: '', chunks } });
  const chunk = (seq, body) => ({ id: 'f', type: 'file_chunk', seq, body });
  const end = (seq, content) => ({ id: 'f', type: 'file_end', seq, body: { sha256: sha256(content) } });

  it('numbers three files of one name that arrive at once, and posts a notice for each', async () => {
    const { phone, mac, clock, bytes } = await World.paired();
    const contents = [bytes(KB), bytes(KB), bytes(KB)];
    await mac.app.sendFiles(contents.map((content) => mac.disk.file('../a.pdf', content)));
    await clock.advance(SECOND);
    const [first, second, third] = contents.map(sha256);
    expect(downloadsOf(phone)).toEqual({ 'a.pdf': first, 'a (1).pdf': second, 'a (2).pdf': third });
    expect(phone.system.presence.state.getState().notices).toHaveLength(3);
  });

  it('takes short chunks in any order, and resumes them after a restart', async () => {
    const { phone, askPhone, clock, bytes } = await World.paired();
    const content = bytes(35);
    const part = (seq) => chunk(seq, content.subarray(seq * 10 - 10, seq * 10));
    for (const message of [start(35, 4), part(4), part(2), part(1)]) await askPhone(message);
    await phone.restart();
    await clock.advance(100);
    expect(await askPhone(part(3))).toEqual({ ok: false, error: 'unknown_transfer' });
    expect(await askPhone(start(35, 4))).toEqual({ ok: true, next: 3 });
    for (const message of [part(4), part(3), end(5, content)]) await askPhone(message);
    expect([await askPhone(start(35, 4)), await askPhone(end(5, content))]).toEqual([
      { ok: true, next: 5 },
      { ok: true },
    ]);
    expect(downloadsOf(phone)).toEqual({ 'a.bin': sha256(content) });
  });

  const ten = Buffer.alloc(10, 1);
  it.each([
    ['ends short', [chunk(1, ten), end(3, ten)]],
    ['runs long', [chunk(1, ten), chunk(2, Buffer.alloc(11))]],
    ['has a chunk too many', [chunk(1, ten), chunk(2, ten), chunk(3, ten)]],
    ['has the wrong hash', [chunk(1, ten), chunk(2, ten), end(3, ten)]],
  ])('keeps nothing of a file that %s', async (_how, messages) => {
    const { phone, askPhone } = await World.paired();
    let ack;
    for (const message of [start(20, 2), ...messages]) ack = await askPhone(message);
    expect(ack).toEqual({ ok: false, error: 'corrupt' });
    expect(await phone.transfers()).toMatchObject([{ state: 'failed', error: expect.stringContaining('damaged') }]);
    expect([phone.disk.drafts.size, phone.disk.downloaded.size]).toEqual([0, 0]);
  });

  it('takes 2 GB, and refuses one byte more', async () => {
    const { askPhone } = await World.paired();
    expect(await askPhone(start(2 ** 31 + 1, 8193))).toEqual({ ok: false, error: 'too_large' });
    expect(await askPhone(start(2 ** 31, 8192))).toEqual({ ok: true, next: 1 });
  });

  it('lets the phone sleep when a file stops coming, and deletes it after 24 hours', async () => {
    const { phone, askPhone, clock } = await World.paired();
    phone.system.screenOn.setState(false);
    for (const message of [start(20, 2), chunk(1, ten)]) await askPhone(message);
    await clock.advance(HOUR);
    expect([phone.system.presence.state.getState().awake, phone.disk.drafts.size]).toEqual([false, 1]);
    await clock.advance(DAY);
    expect([phone.now({ id: 'f' }).state, phone.disk.drafts.size]).toEqual(['failed', 0]);
  });

  it('ends with exactly one copy, whichever write the phone is killed after', async () => {
    for (let survives = 0, killed = true; killed; survives++) {
      const { phone, mac, clock, bytes, ended } = await World.paired();
      const content = bytes(CHUNK_BYTES + 1);
      let writes = 0;
      phone.disk.beforeWrite = () => writes++ === survives && phone.crash();
      const file = await mac.sendFile('a.bin', content);
      await clock.advance(SECOND);
      killed = !phone.running;
      if (killed) await phone.start();
      expect((await ended(file)).state).toBe('done');
      expect(downloadsOf(phone)).toEqual({ 'a.bin': sha256(content) });
      expect(await phone.transfers()).toMatchObject([{ state: 'done', localUri: 'downloads:a.bin' }]);
    }
  });
});
