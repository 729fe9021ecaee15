import type { Clock } from '@hitherly/core';
import { Turns } from '@hitherly/core/util/turns';
import { systemClock } from '../device/clock';
import { deviceAt, downloadsFolderOf, type HomeOptions } from '../node/home';
import { attachWebSocket } from '../node/webSocket';
import { Listener } from './listener';
import { startMac, type MacPlatform, type RunningMac } from './mac';

const LOOPBACK = '127.0.0.1';

export interface NodeMacOptions extends HomeOptions, Partial<Pick<MacPlatform, 'name' | 'features' | 'onClip'>> {
  /** Where Wi-Fi listens. Default: a free port on loopback. */
  host?: string;
  port?: number;
  /** The host that phones are told, when it is not `host`. */
  publicHost?(): string | null;
  allowedOrigins?: readonly string[];
}

export interface NodeMac extends RunningMac {
  downloadsFolder: string;
  /** The simulated radio, which is always on loopback. */
  bluetoothUrl: string;
  lanAddress(): string | null;
  sleep(): Promise<void>;
  wake(): Promise<void>;
  /** Moves Wi-Fi to another port, and says so on the other links. */
  changeAddress(): Promise<void>;
  close(): Promise<void>;
}

/** The Mac stand-in on real sockets. */
export async function startNodeMac(options: NodeMacOptions): Promise<NodeMac> {
  const { name = 'Studio Mac', features = ['binary'], host = LOOPBACK, allowedOrigins = [], onClip } = options;
  const { publicHost = () => host } = options;
  const device = deviceAt(options);

  let closed = false;
  const clock: Clock = {
    ...systemClock,
    after(ms, task) {
      const timer = setTimeout(() => closed || task(), ms).unref();
      return () => clearTimeout(timer);
    },
  };

  const listener = (route: 'wifi' | 'bluetooth', address: string, port = 0): Listener =>
    new Listener(address, port, allowedOrigins, (socket) =>
      mac.links.accept(route, (events) => attachWebSocket(socket, events)),
    );
  const wifi = listener('wifi', host, options.port);
  const radio = listener('bluetooth', LOOPBACK);
  const lanAddress = (): string | null => publicHost() && `${publicHost()}:${wifi.port}`;
  const mac = await startMac({ ...device, clock, name, features, lanAddress, onClip });

  const turns = new Turns();
  const setAwake = (awake: boolean): Promise<void> =>
    turns.take('ports', async () => {
      await Promise.all([wifi, radio].map((listener) => (awake ? listener.open() : listener.close())));
      mac.links.setOnline(awake);
    });
  await setAwake(true);

  return {
    ...mac,
    downloadsFolder: downloadsFolderOf(options),
    bluetoothUrl: `ws://${LOOPBACK}:${radio.port}`,
    lanAddress,
    sleep: () => setAwake(false),
    wake: () => setAwake(true),
    changeAddress: () =>
      turns.take('ports', async () => {
        await wifi.close();
        await wifi.open(0);
        if (radio.isOpen) mac.links.announce();
        else await wifi.close();
      }),
    async close() {
      await setAwake(false);
      closed = true;
    },
  };
}
