import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

const defaultPort = ({ protocol }: URL) => (protocol.startsWith('redis') ? 6379 : 5432);

/** A TCP proxy in front of the service at `target`, through which a test breaks the way to it. */
export async function startProxy(target: string) {
  const url = new URL(target);
  const service = { host: url.hostname, port: Number(url.port) || defaultPort(url) };
  const sockets = new Set<Socket>();
  let state: 'open' | 'cut' | 'frozen' = 'open';
  let bytes = 0;

  function carry(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      to.destroySoon();
    });
    from.on('data', (data) => {
      bytes += data.length;
      to.write(data);
    });
    if (state === 'frozen') from.pause();
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return void client.resetAndDestroy();
    const upstream = connect({ ...service, noDelay: true });
    carry(client, upstream);
    carry(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const become = (next: typeof state, action: 'destroy' | 'pause' | 'resume') => () => {
    state = next;
    for (const socket of sockets) socket[action]();
  };
  const cut = become('cut', 'destroy');
  onTestFinished(() => {
    cut();
    server.close();
  });

  return {
    url: url.href,
    bytes: () => bytes,
    /** Drops every connection and refuses new ones. */
    cut,
    /** Keeps connections open and reads nothing from them. */
    freeze: become('frozen', 'pause'),
    restore: become('open', 'resume'),
    /** Sends new connections elsewhere, as a load balancer would. */
    pointAt: (other: string) => void (service.port = Number(new URL(other).port)),
  };
}
