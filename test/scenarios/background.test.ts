import { MINUTE, SECOND } from '@hitherly/core/util/time';
import { describe, expect, it } from 'vitest';
import { World } from '../support/world';

const text = (value) => ({ kind: 'text', text: value, sensitive: false });

describe('sending with no screen', () => {
  it('delivers each item of the cold-start inbox once, whichever write a crash follows', async () => {
    for (let survives = 0, killed = true; killed; survives++) {
      const { phone, mac, clock, bytes } = await World.paired();
      const files = ['a.jpg', 'b.jpg'].map((name) => phone.disk.file(name, bytes(100)));
      phone.crash();
      for (const content of [text('tile'), { kind: 'files', files }, text('share')]) phone.system.inbox.leave(content);
      let writes = 0;
      phone.disk.beforeWrite = () => writes++ === survives && phone.crash();
      void phone.start();
      await clock.advance(SECOND);
      killed = !phone.running;
      if (killed) await phone.start();
      await clock.advance(MINUTE);
      expect([mac.clips, [...mac.disk.downloaded.keys()].sort()]).toEqual([
        ['tile', 'share'],
        ['a.jpg', 'b.jpg'],
      ]);
      expect(await phone.system.inbox.list()).toEqual([]);
    }
  });

  it('toasts "Sent to Mac" only on the ack', async () => {
    const { phone, wifi, clock } = await World.paired();
    wifi.refuse();
    phone.system.inbox.leave(text('hello'));
    await clock.advance(MINUTE);
    expect(phone.toasts).toEqual(['Waiting for Studio Mac']);
    wifi.work();
    await clock.advance(MINUTE);
    expect(phone.toasts).toEqual(['Waiting for Studio Mac', 'Sent to Mac']);
  });

  it('toasts why nothing was sent, and goes on to the next item', async () => {
    const { phone, clock, bytes } = await World.paired();
    const files = [phone.disk.file('film.mov', bytes(0), 2 ** 32)];
    for (const content of [{ kind: 'empty' }, { kind: 'files', files }, text('next')])
      phone.system.inbox.leave(content);
    await clock.advance(MINUTE);
    expect(phone.toasts).toEqual(['Clipboard is empty', 'film.mov: This file is over the 2 GB limit.', 'Sent to Mac']);
  });

  it('does not keep a share that was made with no pairing', async () => {
    const { phone, mac, clock, pair, bytes } = await World.unpaired();
    phone.system.inbox.leave({ kind: 'files', files: [phone.disk.file('a.jpg', bytes(10))] });
    await pair();
    await clock.advance(MINUTE);
    expect([phone.toasts, phone.disk.released.size, await mac.transfers()]).toEqual([
      ['Pair with your Mac first.'],
      1,
      [],
    ]);
  });
});
