import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { SOCKET_OPTIONS } from '../node/webSocket';

/** A WebSocket port that can go away and come back. */
export class Listener {
  private server: WebSocketServer | null = null;

  constructor(
    private readonly host: string,
    public port: number,
    /** The web pages that may connect. A client that is no web page is always let in. */
    private readonly allowedOrigins: readonly string[],
    private readonly onSocket: (socket: WebSocket) => void,
  ) {}

  get isOpen(): boolean {
    return this.server !== null;
  }

  async open(port = this.port): Promise<void> {
    if (this.server) return;
    const verifyClient: WebSocket.VerifyClientCallbackSync = ({ origin }) =>
      !origin || this.allowedOrigins.includes(origin);
    const server = new WebSocketServer({ ...SOCKET_OPTIONS, host: this.host, port, verifyClient });
    server.on('connection', this.onSocket);
    await once(server, 'listening');
    this.server = server;
    this.port = (server.address() as AddressInfo).port;
  }

  async close(): Promise<void> {
    const { server } = this;
    if (!server) return;
    this.server = null;
    for (const socket of server.clients) socket.terminate();
    await new Promise((closed) => server.close(closed));
  }
}
