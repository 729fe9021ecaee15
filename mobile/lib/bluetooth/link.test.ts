import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createBleLink } from './link';

const clock = {
  now: () => Date.now(),
  elapsed: () => Date.now(),
  after: (ms, task) => clearTimeout.bind(null, setTimeout(task, ms)),
};

function setUp(state = 'ready') {
  const commands = ['startScan', 'stopScan', 'connect', 'write', 'setHighPriority', 'disconnect'];
  const calls = [];
  const native = Object.assign(new EventEmitter(), { watchRadio: () => state });
  for (const name of commands) native[name] = vi.fn(async () => void calls.push({ name, at: Date.now() }));
  const link = createBleLink(native, clock);

  const dial = (service = 'mac') => {
    const events = { onOpen: vi.fn(), onPacket: vi.fn(), onClose: vi.fn() };
    return { ...events, ...link.connect({ service, writeCharacteristic: 'w', notifyCharacteristic: 'n' }, events) };
  };
  const open = () => {
    const connection = dial();
    native.emit('onFound', { service: 'mac' });
    const [id] = native.connect.mock.lastCall;
    native.emit('onOpen', { id, mtu: 185 });
    return { id, ...connection };
  };
  const isScanning = () => calls.findLast(({ name }) => name.endsWith('Scan'))?.name === 'startScan';
  return { native, link, calls, dial, open, isScanning };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('a connection', () => {
  it('stops scanning before it connects, and connects once however often the Mac is seen', () => {
    const { native, calls, open } = setUp();
    const { onOpen } = open();
    native.emit('onFound', { service: 'mac' });
    expect(calls.map(({ name }) => name)).toEqual(['startScan', 'stopScan', 'connect']);
    expect(onOpen).toHaveBeenCalledExactlyOnceWith(185);
  });

  it('is silent once the core has closed it', () => {
    const { native, open } = setUp();
    const { id, close, onPacket, onClose } = open();
    close();
    native.emit('onPacket', { id, packet: new Uint8Array(1) });
    native.emit('onClose', { id });
    expect(native.disconnect).toHaveBeenCalledExactlyOnceWith(id);
    expect(onPacket).not.toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes once when the adapter goes off, and scans afresh when it is back', () => {
    const { native, link, dial, open } = setUp();
    const { id, onClose } = open();
    const waiting = dial('other');
    native.emit('onRadio', { state: 'off' });
    native.emit('onClose', { id });
    expect(link.radio.getState()).toBe('off');
    expect(native.disconnect).toHaveBeenCalledExactlyOnceWith(id);
    expect(onClose).toHaveBeenCalledOnce();
    expect(waiting.onClose).toHaveBeenCalledOnce();

    native.emit('onRadio', { state: 'ready' });
    dial('other');
    expect(native.startScan.mock.calls).toEqual([['mac'], ['other'], ['other']]);
  });

  it('closes after the call, with no scan, while the permission is refused', async () => {
    const { native, dial } = setUp('denied');
    const { onClose } = dial();
    expect(onClose).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(0);
    expect(onClose).toHaveBeenCalledOnce();
    expect(native.startScan).not.toHaveBeenCalled();
  });

  it('closes when the scan fails, and the next one starts a new scan', () => {
    const { native, dial } = setUp();
    const { onClose } = dial();
    native.emit('onScanFailed', { service: 'mac' });
    expect(onClose).toHaveBeenCalledOnce();
    dial();
    expect(native.startScan).toHaveBeenCalledTimes(2);
  });

  it('has high priority during a file, but not for a hello, and drops it afterwards', async () => {
    const { native, open } = setUp();
    const { id, write } = open();
    const packet = new Uint8Array(182);
    await write([packet]);
    vi.advanceTimersByTime(5000);
    expect(native.setHighPriority).not.toHaveBeenCalled();

    for (let batch = 0; batch < 200; batch++) {
      await write([packet, packet, packet, packet]);
      vi.advanceTimersByTime(50);
    }
    expect(native.setHighPriority.mock.calls).toEqual([[id, true]]);
    vi.advanceTimersByTime(5000);
    expect(native.setHighPriority.mock.lastCall).toEqual([id, false]);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe("Android's limit of five scan starts in 30 s", () => {
  it('is kept however often the core dials, and no dial goes without a scan', () => {
    const { calls, dial, isScanning } = setUp();
    for (let item = 0; item < 300; item++) {
      const { close } = dial();
      expect(isScanning()).toBe(true);
      vi.advanceTimersByTime((item * 37) % 900);
      close();
      vi.advanceTimersByTime((item * 53) % 700);
    }
    const starts = calls.filter(({ name }) => name === 'startScan').map(({ at }) => at);
    expect(starts.length).toBeGreaterThan(5);
    starts.slice(5).forEach((at, index) => expect(at - starts[index]).toBeGreaterThan(30_000));

    vi.runAllTimers();
    expect(isScanning()).toBe(false);
  });

  it('makes a scan for another Mac wait for its turn', () => {
    const { native, dial } = setUp();
    for (let item = 0; item < 5; item++) dial().close();
    dial('other');
    native.emit('onFound', { service: 'mac' });
    expect(native.connect).not.toHaveBeenCalled();
    expect(native.startScan).toHaveBeenCalledTimes(5);
    vi.runAllTimers();
    expect(native.startScan.mock.lastCall).toEqual(['other']);
  });
});
