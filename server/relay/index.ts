import type { Server as HttpServer } from 'node:http';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { guardAdmission } from './admission';
import { Cluster } from './cluster';
import { hangUp, limitBacklog, pace, type Connection } from './connection';
import { forward } from './forward';
import { Members } from './members';
import { connectRedis } from './redis';
import { MAX_MESSAGE_BYTES, parser, type RelayServer, type Revoked } from './wire';

export interface Relay {
  attach(http: HttpServer): void;
  /** Closes those sessions' sockets, on every instance. */
  revoke(revoked: Revoked): void;
  /** Checks every socket's session against the database, for revocations that this instance did not hear of. */
  closeRevoked(): Promise<void>;
  /** Closes the HTTP server too. */
  close(): Promise<void>;
}

export async function createRelay(database: Pool, redisUrl: string | undefined, log: Logger): Promise<Relay> {
  const io: RelayServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    parser,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: 15_000,
    // On a slow link, a ping waits behind a whole window of file chunks.
    pingTimeout: 60_000,
  });
  const redis = redisUrl ? await connectRedis(redisUrl, log) : undefined;
  const cluster = redis && new Cluster(io, redis);
  const members = new Members();

  const closeRevoked = (): Promise<void> =>
    members.closeRevoked(database).catch((err: unknown) => log.warn({ err }, 'could not check the open sessions'));
  cluster?.onRecovery(closeRevoked);
  io.on('revoked', (revoked) => members.close(revoked));

  io.on('connection', (socket) => {
    members.add(socket);
    pace(socket.conn, () => members.countOf(socket.data.userId));
    socket.on('envelope', (envelope) => forward(socket, envelope, cluster));
    socket.on('disconnect', () => hangUp(socket.conn));
  });

  return {
    attach(http) {
      io.attach(http);
      io.engine.on('connection', (connection: Connection) => {
        limitBacklog(connection);
        // However it came to close, do not wait for a goodbye from a peer that may be gone.
        connection.once('close', () => hangUp(connection));
      });
      guardAdmission(io, database, cluster, log);
    },
    revoke(revoked) {
      members.close(revoked);
      if (cluster) io.serverSideEmit('revoked', revoked);
    },
    closeRevoked,
    async close() {
      await io.close();
      redis?.close();
    },
  };
}
