import { MINUTE } from '@hitherly/core/util/time';
import { describe, expect, it, vi } from 'vitest';
import { World } from '../support/world';

async function withHistory(count) {
  const world = await World.paired();
  for (let index = 0; index < count; index++) await world.ended(await world.phone.sendClip(`clip ${1000 + index}`));
  return world;
}

describe('History', () => {
  it('pages newest first, filters by kind, and shows the last 20 on Home', async () => {
    const { phone, ended, bytes } = await withHistory(30);
    await ended(await phone.sendFile('a.bin', bytes(1)));
    await phone.restart();
    const { history } = phone.app;
    expect(history.recent.getState()).toHaveLength(20);
    expect(await history.page(['file'], 5)).toMatchObject({ transfers: [{ fileName: 'a.bin' }], hasMore: false });
    expect(await history.page(['clipboard'], 2)).toMatchObject({
      transfers: [{ textPreview: 'clip 1029' }, { textPreview: 'clip 1028' }],
      hasMore: true,
    });
  });

  it('deletes and clears for good, and spares waiting items and received files', async () => {
    const { phone, mac, wifi, clock, ended, bytes } = await withHistory(2);
    const file = await ended(await mac.sendFile('a.bin', bytes(1)));
    wifi.refuse();
    const waiting = await phone.sendClip('waiting');
    for (const { id } of [file, waiting]) await phone.app.history.remove(id);
    expect(await phone.transfers()).toHaveLength(3);
    await phone.app.history.clear();
    await phone.restart();
    wifi.work();
    await clock.advance(MINUTE);
    expect(await phone.transfers()).toMatchObject([{ textPreview: 'waiting', state: 'done' }]);
    expect(phone.disk.downloaded.has('a.bin')).toBe(true);
  });

  it('reads and writes as many records to start and send a clip with 500 entries as with 25', async () => {
    const costs = [];
    for (const count of [25, 500]) {
      const { phone, clock, ended } = await withHistory(count);
      const [reads, writes] = ['getMany', 'set'].map((method) => vi.spyOn(phone.disk.storage, method).mock.calls);
      await phone.restart();
      await clock.advance(100);
      await ended(await phone.sendClip('one more'));
      costs.push({ reads: reads.flat(2).length, writes: writes.length });
    }
    expect(costs[1]).toEqual({ reads: costs[0].reads, writes: 2 });
  });

  it('opens with the other entries when one record is damaged', async () => {
    const { phone } = await withHistory(3);
    phone.disk.records.set(
      [...phone.disk.records.keys()].find((key) => key.startsWith('history')),
      'AAAA',
    );
    await phone.restart();
    expect(await phone.transfers()).toHaveLength(2);
  });
});
