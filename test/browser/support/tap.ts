import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Receiver } from 'ws';

/** Stands at the server's door. It counts connections, and keeps all that they bring, with WebSocket frames unmasked. */
export async function tapServer(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  const seen = { connections: 0, openRelaySockets: 0, http: [] as string[], relay: [] as string[] };

  const door = createServer({ noDelay: true }, (client) => {
    seen.connections++;
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    for (const [from, to] of [
      [client, server],
      [server, client],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }

    let frames;
    client.on('data', (bytes) => {
      // A copy, because unmasking is done in place.
      if (frames) return frames.write(Buffer.from(bytes));
      seen.http.push(String(bytes));
      if (!/^upgrade: websocket/im.test(String(bytes))) return;
      frames = new Receiver({ isServer: true }).on('message', (data) => seen.relay.push(String(data)));
      seen.openRelaySockets++;
      client.on('close', () => seen.openRelaySockets--);
    });
  });
  await once(door.listen(0, hostname), 'listening');

  return {
    url: `http://${hostname}:${door.address().port}`,
    seen,
    close() {
      door.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
