import { Signal } from '@hitherly/core/util/signal';
import express from 'express';
import { createProxyServer } from 'http-proxy-3';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { basename, join } from 'node:path';
import { startNodeMac } from '../mac/nodeMac';
import type { Cloud } from './cloud';
import { deskRoutes } from './deskRoutes';
import { isOwnRequest, LOOPBACK, ownOrigins } from './guard';
import { MacControls } from './macControls';

/** The real server sends no CORS headers, so the browser phone reaches it through the page's own origin. */
const SERVER_PATH = '/server';
const MAILS_SHOWN = 10;

interface DeskOptions {
  /** Holds all that the Mac stores. */
  home: string;
  /** The folder of the web build. */
  build: string;
  cloud: Pick<Cloud, 'serverUrl' | 'mailbox'> | null;
  macName?: string;
}

export interface Desk {
  url: string;
  /** Serves another build. Open pages reload. */
  serve(build: string): void;
  close(): Promise<void>;
}

export const portOf = (http: Server): number => (http.address() as AddressInfo).port;

export async function listenOnLoopback(port: number): Promise<Server> {
  // A page left open by an earlier run keeps asking, and asks again when it is cut off.
  const http = createServer((request) => request.destroy());
  await once(http.listen(port, LOOPBACK), 'listening');
  return http;
}

/** Starts the Mac stand-in, and serves the page that shows it beside the phone. Takes over `http`. */
export async function openDesk(http: Server, { home, build, cloud, macName }: DeskOptions): Promise<Desk> {
  const allowedOrigins = ownOrigins(portOf(http));
  const nodeMac = await startNodeMac({ home, name: macName, serverUrl: cloud?.serverUrl, allowedOrigins });
  const mac = new MacControls(nodeMac, join(home, 'dropped'));
  const changed = new Signal();
  mac.changed.listen(changed.emit);
  cloud?.mailbox.onMail(() => changed.emit());

  const proxy = cloud && createProxyServer({ target: cloud.serverUrl });
  proxy?.on('error', (_error, request) => request.socket.destroy());

  const app = express();
  app.use((request, response, next) => {
    response.set('Content-Security-Policy', "frame-ancestors 'self'");
    if (isOwnRequest(request)) next();
    else response.status(403).type('text').send('Only the dev page itself may use this address.');
  });
  app.use(
    '/desk',
    deskRoutes({
      mac,
      onChange: changed.listen,
      wiring: () => ({ bluetoothUrl: nodeMac.bluetoothUrl, serverPath: cloud && SERVER_PATH }),
      state: () => ({
        build: basename(build),
        mac: mac.view(),
        mail: cloud && cloud.mailbox.mails.slice(-MAILS_SHOWN).reverse(),
      }),
    }),
  );
  if (proxy) app.use(SERVER_PATH, (request, response) => proxy.web(request, response));
  app.get('/phone', (_request, response) => response.sendFile('index.html', { root: build }));
  app.use((request, response, next) => express.static(build)(request, response, next));

  const sockets = new Set<Socket>();
  http.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  http.removeAllListeners('request').on('request', app);
  http.on('upgrade', (request, socket, head) => {
    if (!proxy || !isOwnRequest(request) || !request.url?.startsWith(`${SERVER_PATH}/`)) return socket.destroy();
    request.url = request.url.slice(SERVER_PATH.length);
    proxy.ws(request, socket, head);
  });

  return {
    url: `http://${LOOPBACK}:${portOf(http)}`,
    serve(next) {
      build = next;
      changed.emit();
    },
    async close() {
      http.close();
      for (const socket of sockets) socket.destroy();
      mac.close();
      await nodeMac.close();
    },
  };
}
