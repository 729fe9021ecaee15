import type { Pool } from 'pg';
import { findSessions } from '../accounts/sessions';
import { hangUp } from './connection';
import type { RelaySocket, Revoked } from './wire';

const MAX_SOCKETS_PER_ACCOUNT = 32;

/** This instance's sockets, by account. */
export class Members {
  readonly #byUser = new Map<string, Set<RelaySocket>>();

  add(socket: RelaySocket): void {
    const { userId } = socket.data;
    const sockets = this.#byUser.get(userId) ?? new Set();
    this.#byUser.set(userId, sockets.add(socket));
    socket.on('disconnect', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.#byUser.delete(userId);
    });

    // The oldest gives way, so that the dead sockets which a moving phone leaves behind never lock it out.
    const [oldest] = sockets;
    if (oldest && sockets.size > MAX_SOCKETS_PER_ACCOUNT) hangUp(oldest.conn);
  }

  countOf(userId: string): number {
    return this.#byUser.get(userId)?.size ?? 0;
  }

  close({ userId, tokenHash }: Revoked): void {
    for (const { data, conn } of this.#byUser.get(userId) ?? []) {
      if (!tokenHash || data.tokenHash === tokenHash) hangUp(conn);
    }
  }

  async closeRevoked(database: Pool): Promise<void> {
    const sessions = [...this.#byUser.values()].flatMap((sockets) => [...sockets].map(({ data }) => data));
    // In batches, so that envelopes never wait behind one long answer.
    while (sessions.length > 0) {
      const batch = sessions.splice(0, 250);
      const hashes = batch.map(({ tokenHash }) => tokenHash);
      const valid = new Set((await findSessions(database, hashes)).map(({ tokenHash }) => tokenHash));
      for (const session of batch) if (!valid.has(session.tokenHash)) this.close(session);
    }
  }
}
