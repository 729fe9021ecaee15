import { MINUTE, SECOND } from '@hitherly/core/util/time';
import { describe, expect, it, vi } from 'vitest';
import { World } from '../support/world';

const BUTTON = { kind: 'click', className: 'android.widget.Button', windowId: 90 };
const stateOf = (phone) => phone.app.autoCopy.state.getState();

async function withAutoCopy() {
  const world = await World.paired();
  const { copyWatcher, clipboard } = world.phone.system;
  await world.phone.app.autoCopy.agree();
  copyWatcher.setRunning(true);
  return { ...world, copyWatcher, reader: vi.spyOn(clipboard, 'readFresh') };
}

describe('the Auto-copy switch', () => {
  it('stays off after consent until the service runs', async () => {
    const { phone, clock } = await World.paired();
    await phone.app.autoCopy.agree();
    expect(phone.app.settings.state.getState()).toMatchObject({ autoCopy: false, autoCopyConsentAt: clock.now() });
    await phone.restart();
    await clock.advance(MINUTE);
    expect(stateOf(phone)).toBe('awaitingService');
    phone.system.copyWatcher.setRunning(true);
    expect([stateOf(phone), phone.app.settings.state.getState().autoCopy]).toEqual(['on', true]);
  });

  it('sends nothing when the service runs without consent', async () => {
    const { phone, mac, clock } = await World.paired();
    phone.system.copyWatcher.setRunning(true);
    phone.copy('private');
    await clock.advance(MINUTE);
    expect([stateOf(phone), mac.clips]).toEqual(['off', []]);
  });

  it('goes off with a banner when the system stops the service, until the service is back', async () => {
    const { phone, clock, copyWatcher } = await withAutoCopy();
    copyWatcher.setRunning(false);
    expect([stateOf(phone), phone.app.settings.state.getState().autoCopy]).toEqual(['stopped', false]);
    await clock.advance(SECOND);
    await phone.restart();
    expect(stateOf(phone)).toBe('stopped');
    copyWatcher.setRunning(true);
    expect(stateOf(phone)).toBe('on');
  });

  it.each([
    ['binds a moment later', true, ['on']],
    ['never binds', false, ['stopped']],
  ])('waits before it judges a service that, after a boot, %s', async (_how, binds, expected) => {
    const { phone, clock, copyWatcher } = await withAutoCopy();
    await clock.advance(SECOND);
    phone.crash();
    copyWatcher.setRunning(false);
    await phone.start();
    const states = [];
    phone.app.autoCopy.state.subscribe((state) => states.push(state));
    if (binds) clock.after(3 * SECOND, () => copyWatcher.setRunning(true));
    await clock.advance(MINUTE);
    expect(states).toEqual(expected);
  });

  it('disables the service, withdraws consent and drops a copy that was being read when it is turned off', async () => {
    const { phone, mac, clock, copyWatcher, reader } = await withAutoCopy();
    reader.mockImplementation(async () => {
      await phone.app.autoCopy.turnOff();
      return phone.system.clipboard.read();
    });
    phone.copy('too late');
    await clock.advance(MINUTE);
    expect([stateOf(phone), copyWatcher.running.getState(), mac.clips]).toEqual(['off', false, []]);
    expect(phone.app.settings.state.getState().autoCopyConsentAt).toBeNull();
  });
});

describe('Auto-copy', () => {
  it('skips a password, which Send clipboard then sends with no preview', async () => {
    const { phone, mac, clock, ended, reader } = await withAutoCopy();
    reader.mockImplementation(phone.system.clipboard.read);
    phone.copy('hunter2', true);
    await clock.advance(MINUTE);
    expect([mac.clips, await phone.transfers()]).toEqual([[], []]);
    const sent = await ended((await phone.app.sendClipboard())[0]);
    expect([mac.clips, sent.textPreview]).toEqual([['hunter2'], undefined]);
  });

  it('does not take the overlay of an arrival for a copy, yet sends one made right after it', async () => {
    const { phone, mac, clock, ended, reader } = await withAutoCopy();
    await ended(await mac.sendClip('from the Mac'));
    await clock.advance(SECOND);
    expect(reader).not.toHaveBeenCalled();
    phone.copy('mine');
    await clock.advance(MINUTE);
    expect(mac.clips).toEqual(['mine']);
  });

  it.each([
    ['a text field', { className: 'android.widget.EditText', texts: ['copy'] }],
    ['Copyright', { texts: ['Copyright'] }],
    ['Paste', { texts: ['Paste'] }],
    ['a chat message that says "copy"', { className: 'android.widget.TextView', texts: ['copy'] }],
  ])('keeps the reader closed for a tap on %s', async (_what, view) => {
    const { clock, copyWatcher, reader } = await withAutoCopy();
    copyWatcher.report({ ...BUTTON, ...view });
    await clock.advance(MINUTE);
    expect(reader).not.toHaveBeenCalled();
  });

  it.each([{ description: 'Copy' }, { texts: ['Copy link'] }, { texts: ['Cut'] }, { texts: ['リンクをコピー'] }])(
    'sends once for a tap on %j, however it is confirmed',
    async (label) => {
      const { phone, mac, clock, copyWatcher, reader } = await withAutoCopy();
      phone.system.clipboard.put({ kind: 'text', text: 'hello', sensitive: false });
      copyWatcher.report({ ...BUTTON, ...label });
      clock.after(300, () => copyWatcher.report({ kind: 'toast', texts: ['Copied'] }));
      clock.after(600, copyWatcher.reportClipboardOverlay);
      await clock.advance(MINUTE);
      expect(mac.clips).toEqual(['hello']);
      expect(reader).toHaveBeenCalledOnce();
    },
  );

  it('sends no old clip after a false alarm', async () => {
    const { phone, mac, clock, copyWatcher, reader } = await withAutoCopy();
    phone.system.clipboard.put({ kind: 'text', text: 'old', sensitive: false });
    await clock.advance(5 * SECOND);
    copyWatcher.report({ ...BUTTON, texts: ['Copy'] });
    await clock.advance(MINUTE);
    expect(reader).toHaveBeenCalledOnce();
    expect(mac.clips).toEqual([]);
  });

  it('sends each of several quick copies, also when the clock is set back or a read fails between them', async () => {
    const { phone, mac, clock, reader } = await withAutoCopy();
    reader.mockRejectedValueOnce(new Error('No focus'));
    for (const text of ['lost', 'one', 'two', 'three']) {
      phone.copy(text);
      await clock.advance(500);
      clock.jump(-MINUTE);
    }
    expect(mac.clips).toEqual(['one', 'two', 'three']);
  });

  it('keeps only the newest of twenty copies made away from the Mac', async () => {
    const { phone, mac, clock, wifi } = await withAutoCopy();
    wifi.refuse();
    for (let count = 1; count <= 20; count++) {
      phone.copy(`copy ${count}`);
      await clock.advance(5 * SECOND);
    }
    wifi.work();
    await clock.advance(MINUTE);
    expect(mac.clips).toEqual(['copy 20']);
  });

  it('does not open the reader without a pairing', async () => {
    const { phone, clock, reader } = await withAutoCopy();
    await clock.finish(phone.app.pairing.unpair());
    phone.copy('private');
    await clock.advance(MINUTE);
    expect(reader).not.toHaveBeenCalled();
  });
});
