import { DAY, MINUTE, SECOND } from '@hitherly/core/util/time';
import { describe, expect, it } from 'vitest';
import { APPS } from '../support/devices';
import { headerOf } from '../support/wiretap';
import { World } from '../support/world';

const [CHAT_APP, BANK_APP] = APPS;
const CHAT = { key: 'k1', pkg: 'com.chat', title: 'Reception', text: 'lunch at noon?', canReply: true };

async function withMirroring(seed = 1) {
  const world = await World.paired({ seed });
  const { phone, mac, clock } = world;
  const { shade } = phone.system;
  shade.setAccess(true);
  await phone.app.settings.change({ mirroringEnabled: true });
  await phone.app.mirroring.setAppEnabled(CHAT_APP, true);
  const settle = () => clock.advance(10 * SECOND);
  await settle();
  return {
    ...world,
    shade,
    settle,
    banners: () => mac.app.state.getState().notifications,
    leftovers: () => [...phone.disk.records.keys()].filter((key) => /^(mirrored|queue)\./.test(key)),
    post(fields = {}) {
      shade.post({ ...CHAT, ...fields });
      return settle();
    },
  };
}

const ENDINGS = [
  ['it is dismissed', ({ shade }) => shade.dismiss('k1')],
  ['its app is switched off', ({ phone }) => phone.app.mirroring.setAppEnabled(CHAT_APP, false)],
  ['mirroring is switched off', ({ phone }) => phone.app.settings.change({ mirroringEnabled: false })],
  ['access is taken away', ({ shade }) => shade.setAccess(false)],
];

describe('mirroring', () => {
  it('sends only those of enabled apps, and never our own', async () => {
    const { phone, shade, post, banners, wire } = await withMirroring();
    await phone.app.mirroring.setAppEnabled({ packageName: 'app.hitherly', label: 'Hitherly' }, true);
    for (const pkg of ['com.bank', 'app.hitherly', 'constructor']) await post({ key: pkg, pkg });
    shade.dismiss('com.bank');
    await post();
    expect([banners(), wire.of('notif_remove')]).toEqual([[CHAT], []]);
  });

  it('does not send what was in the shade before its app was enabled, even after a restart', async () => {
    const { phone, post, settle, banners } = await withMirroring();
    await post({ pkg: 'com.bank' });
    await phone.app.mirroring.setAppEnabled(BANK_APP, true);
    await phone.restart();
    await settle();
    expect(banners()).toEqual([]);
  });

  it('sends a repeated notification once, also across a restart', async () => {
    const { phone, post, wire } = await withMirroring();
    await post();
    await post();
    await phone.restart();
    await post();
    expect(wire.of('notif')).toHaveLength(1);
  });

  it('sends the start and the end of a progress bar, and none of its ticks', async () => {
    const { post, banners, wire } = await withMirroring();
    for (const text of ['1%', '40%', '99%']) await post({ text, showsProgress: true });
    expect(banners()).toMatchObject([{ text: '1%' }]);
    await post({ text: 'Done' });
    expect([banners()[0].text, wire.of('notif').length]).toEqual(['Done', 2]);
  });

  it('gives 200 updates one row in History, with no text, and their removal none', async () => {
    const { phone, shade, clock, settle, banners } = await withMirroring();
    for (let count = 1; count <= 200; count++) {
      shade.post({ ...CHAT, text: `lunch ${count}` });
      await clock.advance(count % 10);
    }
    await settle();
    expect(banners()).toMatchObject([{ text: 'lunch 200' }]);
    shade.dismiss('k1');
    await settle();
    expect(await phone.transfers()).toMatchObject([{ kind: 'notification', appLabel: 'Chat', state: 'done' }]);
    expect(JSON.stringify([await phone.transfers(), phone.logs])).not.toMatch(/Reception|lunch/);
  });

  it('keeps the link up for one with no title, no text or a huge text', async () => {
    const { post, banners, wifi } = await withMirroring();
    const { dials } = wifi;
    await post({ key: 'untitled', title: null });
    await post({ key: 'blank', title: null, text: null });
    await post({ key: 'huge', text: 'x'.repeat(10_000_000) });
    await post({ key: 'k'.repeat(10_000_000) });
    await post({ key: 'textless', text: null });
    expect([banners().map(({ key }) => key), wifi.dials]).toEqual([['untitled', 'huge', 'textless'], dials]);
  });

  it.each(ENDINGS)('never sends one when %s before a link appears', async (_what, end) => {
    const world = await withMirroring();
    world.wifi.refuse();
    await world.post();
    await end(world);
    world.wifi.work();
    await world.settle();
    expect(world.link()).toBe('wifi');
    expect([...world.wire.of('notif'), ...world.wire.of('notif_remove')]).toEqual([]);
    expect([await world.phone.transfers(), world.leftovers()]).toEqual([[], []]);
  });

  it.each(ENDINGS)('takes one off the Mac when %s', async (_what, end) => {
    const world = await withMirroring();
    await world.post();
    await end(world);
    await world.settle();
    expect([world.banners(), world.leftovers()]).toEqual([[], []]);
  });

  it('follows a message that has been on a link with only the latest update', async () => {
    const { post, settle, banners, wifi, wire } = await withMirroring();
    wifi.goSilent();
    for (const text of ['tried', 'replaced', 'latest']) await post({ text });
    wifi.work();
    await settle();
    expect([banners()[0].text, new Set(wire.of('notif').map(({ id }) => id)).size]).toEqual(['latest', 2]);
  });

  it('catches up with what came, changed and went while the app was not running', async () => {
    const { phone, shade, post, settle, banners } = await withMirroring();
    await post({ key: 'went' });
    await post({ key: 'changed' });
    phone.crash();
    shade.dismiss('went');
    for (const key of ['changed', 'came']) await post({ key, text: key });
    await phone.start();
    await settle();
    expect(banners().map(({ text }) => text)).toEqual(['changed', 'came']);
  });

  it('gives up on one after 24 hours, and keeps nothing of it', async () => {
    const { phone, post, clock, wifi, leftovers } = await withMirroring();
    phone.system.screenOn.setState(false);
    wifi.refuse();
    await post();
    await clock.advance(DAY);
    expect([await phone.transfers(), leftovers()]).toMatchObject([[{ state: 'failed' }], []]);
  });

  it('loses none of a burst of 500, and a clip does not wait for them', async () => {
    const { phone, shade, ended, settle, banners } = await withMirroring();
    for (let count = 0; count < 500; count++) shade.post({ ...CHAT, key: `k${count}` });
    await ended(await phone.sendClip('urgent'));
    expect(banners().length).toBeLessThan(20);
    await settle();
    expect(banners()).toHaveLength(500);
  });

  it('sends one that came while the disk was full once there is room', async () => {
    const { phone, post, clock, banners } = await withMirroring();
    const { beforeWrite } = phone.disk;
    phone.disk.beforeWrite = () => {
      throw new Error('No space left');
    };
    await post();
    phone.disk.beforeWrite = beforeWrite;
    await clock.advance(MINUTE);
    expect(banners()).toEqual([CHAT]);
  });

  it('sends none of 500 that wait when their app is switched off just as a link appears', async () => {
    const { phone, shade, settle, wifi, wire } = await withMirroring();
    wifi.refuse();
    for (let count = 0; count < 500; count++) shade.post({ ...CHAT, key: `k${count}` });
    await settle();
    wifi.work();
    const stored = phone.app.mirroring.setAppEnabled(CHAT_APP, false);
    expect(await phone.transfers()).toEqual([]);
    await stored.then(settle);
    expect(wire.of('notif')).toEqual([]);
  });

  it('still removes one whose arrival could not be stored before a crash', async () => {
    const { phone, shade, post, settle, banners } = await withMirroring();
    const { storage } = phone.disk;
    const { set } = storage;
    storage.set = (key, value) =>
      key.startsWith('mirrored.') && banners().length > 0 ? Promise.reject(new Error('I/O error')) : set(key, value);
    await post();
    phone.crash();
    storage.set = set;
    shade.dismiss('k1');
    await phone.start().then(settle);
    expect(banners()).toEqual([]);
  });

  it('leaves the Mac showing just what the shade does, wherever the phone crashes', async () => {
    for (let crashAt = 1, crashed = true; crashed; crashAt++) {
      const { phone, shade, post, settle, wifi, banners, leftovers } = await withMirroring();
      let writes = 0;
      phone.disk.beforeWrite = () => ++writes === crashAt && phone.crash();
      const steps = [
        () => post(),
        () => post({ text: 'update' }),
        () => wifi.refuse(),
        () => post({ key: 'k2' }),
        () => shade.dismiss('k2'),
        () => shade.dismiss('k1'),
        () => post({ text: 'again' }),
        () => wifi.work(),
        () => expect(banners(), `write ${crashAt}`).toEqual([{ ...CHAT, text: 'again' }]),
        () => shade.dismiss('k1'),
        () => expect([banners(), leftovers()], `write ${crashAt}`).toEqual([[], []]),
      ];
      for (const step of steps) {
        await step();
        await settle();
        if (!phone.running) await phone.start().then(settle);
      }
      crashed = writes >= crashAt;
    }
  });

  it('ends with the Mac showing what the shade does, after any mix of updates, outages and crashes', async () => {
    for (let seed = 1; seed <= 60; seed++) {
      const { phone, shade, clock, random, wifi, banners } = await withMirroring(seed);
      const pick = (choices) => choices[Math.floor(random() * choices.length)];
      const { storage } = phone.disk;
      const { set } = storage;
      storage.set = (key, value) => set(key, value).then(() => new Promise((done) => clock.after(random() * 20, done)));
      const post = () => shade.post({ ...CHAT, key: pick(['k1', 'k2']), text: pick(['a', 'b', 'c']) });
      const dismiss = () => shade.dismiss(pick(['k1', 'k2']));
      const faults = [() => wifi.refuse(), () => wifi.goSilent(), () => clock.finish(phone.restart())];
      for (let step = 0; step < 40; step++) {
        await pick([post, post, post, dismiss, dismiss, () => wifi.work(), pick(faults)])();
        await clock.advance(pick([1, 2, 5, 20, 3000]));
      }
      wifi.work();
      await clock.advance(MINUTE);
      const texts = (list) => Object.fromEntries(list.map(({ key, text }) => [key, text]));
      expect(texts(banners()), `seed ${seed}`).toEqual(texts(shade.state.getState().active));
    }
  });

  it('forgets on unpairing what the Mac held', async () => {
    const { phone, mac, shade, clock, post, pair, ended, settle, wire, leftovers } = await withMirroring();
    await post();
    await clock.finish(phone.app.pairing.unpair());
    await settle();
    expect(leftovers()).toEqual([]);
    await pair();
    expect(await ended(await mac.app.reply('k1', 'ok'))).toMatchObject({ state: 'failed' });
    shade.dismiss('k1');
    await post({ key: 'k2' });
    expect([wire.of('notif').length, wire.of('notif_remove').length]).toEqual([2, 0]);
  });
});

describe('a reply from the Mac', () => {
  it('is posted once when its ack is lost, even if the phone restarts before the repeat', async () => {
    const { phone, mac, shade, post, settle, ended, wifi } = await withMirroring();
    await post();
    await phone.restart();
    await settle();
    const reply = await mac.app.reply('k1', 'ok');
    wifi.fate = (frame, from) => (from === 'phone' && headerOf(frame).id === reply.id ? 'lose' : 'pass');
    await settle();
    await phone.restart();
    wifi.fate = () => 'pass';
    expect(await ended(reply)).toMatchObject({ state: 'done' });
    expect(shade.state.getState().replies).toEqual([{ key: 'k1', reply: 'ok' }]);
    expect((await phone.transfers())[0]).toMatchObject({ kind: 'reply', direction: 'in', appLabel: 'Chat' });
  });

  it('does not come back as news when the app adds it to the chat', async () => {
    const { post, banners } = await withMirroring();
    await post();
    await post({ chat: { text: 'ok', fromUser: true } });
    expect(banners()).toEqual([CHAT]);
  });

  it.each([
    ['is gone', 'dismissed', 'gone'],
    ['has no reply action', 'plain', 'no_reply_action'],
    ['belongs to an app that is not mirrored', 'bank', 'gone'],
    ['was skipped', 'ongoing', 'gone'],
  ])('is refused when its notification %s', async (_why, key, error) => {
    const { shade, post, askPhone } = await withMirroring();
    await post({ key: 'dismissed' });
    await post({ key: 'plain', canReply: false });
    await post({ key: 'bank', pkg: 'com.bank' });
    await post({ key: 'ongoing', ongoing: true });
    shade.dismiss('dismissed');
    expect(await askPhone({ id: 'm-1', type: 'reply', body: { key, reply: 'ok' } })).toEqual({ ok: false, error });
    expect(shade.state.getState().replies).toEqual([]);
  });
});
