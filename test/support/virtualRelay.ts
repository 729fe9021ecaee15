import type { Frame, Server, ServerAnswer, Socket } from '@hitherly/core';
import { Medium, type Side } from './medium';
import type { VirtualClock } from './virtualClock';

export const SIGN_IN_CODE = '246810';
const EMPTY_ROOM = 'empty room';

/** The server as one account sees it, for virtual time. The real one has its own tests, on real sockets. */
export class VirtualRelay {
  /** Each device's way to the server. On both, `phone` names the device's end. */
  readonly paths: Record<Side, Medium>;
  readonly tokens = new Set<string>();
  readonly calls: string[] = [];
  /** How calls are answered: as usual, never, or with this status. */
  http: 'working' | 'hanging' | number = 'working';
  private readonly room = new Map<Socket, Side>();
  private tokensMade = 0;

  constructor(clock: VirtualClock, tap: (frame: Frame, from: Side) => void) {
    const path = (side: Side) => new Medium(clock, 2_500_000, 25, (frame, end) => end === 'phone' && tap(frame, side));
    this.paths = { phone: path('phone'), mac: path('mac') };
  }

  holds(side: Side): boolean {
    return [...this.room.values()].includes(side);
  }

  serverFor(side: Side): Server {
    return {
      call: ({ path, sessionToken = '', body }, signal) =>
        new Promise((resolve, reject) => {
          this.calls.push(path);
          signal.addEventListener('abort', reject);
          if (this.http !== 'hanging') resolve(this.answer(path, sessionToken, body));
        }),

      joinRelay: ({ sessionToken }, events) =>
        this.paths[side].dial(
          {
            onOpen: events.onOpen,
            onFrame: (frame) => (frame === EMPTY_ROOM ? events.onEmptyRoom() : events.onFrame(frame)),
            onClose: () => events.onClose(this.tokens.has(sessionToken) ? 'unreachable' : 'unauthorized'),
          },
          (attach) => {
            if (!this.tokens.has(sessionToken)) return;
            const socket: Socket = attach({
              onOpen: () => this.room.set(socket, side),
              onClose: () => this.room.delete(socket),
              onFrame: (frame) => {
                const others = [...this.room.keys()].filter((other) => other !== socket);
                for (const other of others) other.send(frame);
                if (others.length === 0) socket.send(EMPTY_ROOM);
              },
            });
          },
        ),
    };
  }

  private answer(path: string, token: string, body?: { code?: string }): ServerAnswer {
    const reply = (status: number, json = {}) => ({ status, body: JSON.stringify(json), retryAfterSeconds: 600 });
    if (typeof this.http === 'number') return reply(this.http);
    if (path === '/auth/code') return reply(204);
    if (path === '/auth/verify') {
      if (body?.code !== SIGN_IN_CODE) return reply(400);
      const sessionToken = `token-${++this.tokensMade}`;
      this.tokens.add(sessionToken);
      return reply(200, { userId: 'user', sessionToken });
    }
    if (!this.tokens.delete(token)) return reply(401);
    if (path === '/account') this.tokens.clear();
    return reply(204);
  }
}
