import { MINUTE } from '@hitherly/core/util/time';
import { describe, expect, it } from 'vitest';
import { World } from '../support/world';
import format1 from './format-1.json';

// What a phone running that format had stored. A saved copy is never edited or made again: a new format adds its own.
describe.each([['format 1', format1]])('stored data of %s', (_name, saved) => {
  async function open() {
    const world = new World();
    for (const side of ['phone', 'mac']) {
      for (const store of ['records', 'keystore']) {
        for (const [key, value] of Object.entries(saved[side][store])) world[side].disk[store].set(key, value);
      }
    }
    const { disk, system } = world.phone;
    for (const [id, text] of Object.entries(saved.drafts)) disk.drafts.set(id, Buffer.from(text));
    for (const text of Object.values(saved.userFiles)) disk.file('', Buffer.from(text));
    system.shade.setAccess(true);
    system.copyWatcher.setRunning(true);
    await Promise.all([world.phone.start(), world.mac.start()]);
    return world;
  }

  it('opens with its pairing, settings, account and History', async () => {
    const { phone } = await open();
    const { pairing, settings, account, mirroring } = phone.app;
    expect(pairing.state.getState()).toMatchObject({ step: 'paired', macName: 'Studio Mac' });
    expect(settings.state.getState()).toMatchObject({
      preferWifi: true,
      autoCopy: true,
      cloudEnabled: true,
      mirroringEnabled: true,
    });
    expect(account.state.getState()).toEqual({ step: 'signedIn', email: 'owner@hitherly.test' });
    expect(mirroring.enabledApps.getState()).toEqual({ 'com.chat': 'Chat' });
    const rows = (await phone.transfers()).map(
      (row) => `${row.textPreview ?? row.fileName ?? row.appLabel}: ${row.state}`,
    );
    expect(rows).toEqual([
      'waiting.txt: queued',
      'still waiting: queued',
      'half.txt: queued',
      'refused.txt: failed',
      'Chat: done',
      'received.txt: done',
      'received before: done',
      'sent before: done',
    ]);
    expect(phone.logs).toEqual([]);
  });

  it('goes on with all that was unfinished, and applies nothing again', async () => {
    const { phone, mac, clock, wire, askPhone } = await open();
    await phone.app.history.retry((await phone.transfers()).find(({ canRetry }) => canRetry).id);
    await clock.advance(MINUTE);
    expect([...mac.clips, ...mac.disk.downloaded.keys()]).toEqual(['still waiting', 'waiting.txt', 'refused.txt']);
    expect(wire.of('notif_remove')).toHaveLength(1);

    const half = { name: 'half.txt', size: 8, mime: 'text/plain', chunks: 2 };
    expect(await askPhone({ id: 'm-file', type: 'file_start', body: half })).toEqual({ ok: true, next: 2 });
    expect(await askPhone({ id: 'm-clip', type: 'clip', body: { text: 'received before' } })).toEqual({ ok: true });
    expect(phone.clips).toEqual([]);
  });
});

it('leaves data of a newer format untouched, and says why it cannot start', async () => {
  const { phone } = new World();
  phone.disk.records.set('format', '2');
  await expect(phone.start()).rejects.toThrow('newer Hitherly');
  expect([...phone.disk.records, ...phone.disk.keystore]).toEqual([['format', '2']]);
});
