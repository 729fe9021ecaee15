import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { findSession } from '../accounts/sessions';
import type { Cluster } from './cluster';
import { hangUp, limitStranger, type Connection } from './connection';
import { relayChannel, type RelayServer, type RelaySocket } from './wire';

/** Lets in only a socket with a valid token, and puts it in its account's room for the channel that it names. */
export function guardAdmission(io: RelayServer, database: Pool, cluster: Cluster | undefined, log: Logger): void {
  async function admit(socket: RelaySocket): Promise<void> {
    const { auth } = socket.handshake;
    const session = await findSession(database, auth.sessionToken).catch((err: unknown) => {
      log.error({ err }, 'could not check a token');
      // Never `unauthorized`, which would sign the user out.
      throw new Error('unavailable');
    });
    if (!session) throw new Error('unauthorized');
    const channel = relayChannel.safeParse(auth.relayChannel);
    if (!channel.success) throw new Error('bad_channel');

    const room = `${session.userId}:${channel.data}`;
    socket.data = { ...session, room };
    await Promise.all([socket.join(room), cluster?.enter(room)]);
  }

  const strangers = new WeakMap<Connection, () => void>();
  io.engine.on('connection', (connection: Connection) => strangers.set(connection, limitStranger(connection)));

  io.use((socket, next) => {
    const liftLimit = strangers.get(socket.conn);
    // A connection gets one attempt, since each costs a query.
    if (!liftLimit) return hangUp(socket.conn);
    strangers.delete(socket.conn);
    admit(socket).then(() => {
      liftLimit();
      next();
    }, next);
  });
}
