import { createShardedAdapter } from '@socket.io/redis-adapter';
import { hangUp } from './connection';
import { RETRY_MS, type RedisPair } from './redis';
import { MIB, type RelayServer } from './wire';

const PRESENCE = 'hitherly-presence#';
const MAX_UNSENT_BYTES = 64 * MIB;

/** After an outage, how long the other instances may need to be back too. */
const SETTLING_MS = 10 * RETRY_MS;

/**
 * Shares rooms with other instances. Socket.IO's adapter carries the envelopes. Beside it, each instance
 * subscribes to a presence channel for each of its rooms: Redis counts the subscribers, and forgets a dead one
 * by itself. An arrival is announced there, so a room known to be wholly on this instance needs no Redis.
 */
export class Cluster {
  readonly #rooms = new Map<string, { mayBeShared: boolean }>();
  #settledAt = 0;

  constructor(
    private readonly io: RelayServer,
    private readonly redis: RedisPair,
  ) {
    const { publisher, subscriber } = redis;
    io.adapter(createShardedAdapter(publisher, subscriber, { channelPrefix: 'hitherly' }));
    io.sockets.adapter.on('delete-room', (room: string) => {
      if (this.#rooms.delete(room)) void subscriber.unsubscribe(PRESENCE + room);
    });
    subscriber.on('message', (channel) => this.#doubt(channel.slice(PRESENCE.length)));
    this.onRecovery(() => {
      this.#settledAt = performance.now() + SETTLING_MS;
      for (const room of this.#rooms.keys()) void this.#reunite(room);
    });
  }

  onRecovery(listener: () => void): void {
    for (const client of [this.redis.publisher, this.redis.subscriber]) {
      client.on('ready', () => this.#connected && listener());
    }
  }

  /** Resolves once the other instances can reach the room here, or Redis has proved to be down. */
  async enter(room: string): Promise<void> {
    this.#rooms.set(room, { mayBeShared: true });
    void this.redis.subscriber.subscribe(PRESENCE + room);
    await this.#announce(room);
  }

  mayShare(room: string): boolean {
    return this.#rooms.get(room)?.mayBeShared ?? true;
  }

  /** Sends to the room's sockets on other instances. Resolves to false only if it is certain that there are none. */
  async forward(room: string, envelope: unknown, socketsHere: string[]): Promise<boolean> {
    if (!this.#connected || this.redis.publisher.stream.writableLength > MAX_UNSENT_BYTES) return true;
    const settling = performance.now() < this.#settledAt;
    this.io.to(room).except(socketsHere).emit('envelope', envelope);
    return (await this.#isShared(room).catch(() => true)) || settling;
  }

  get #connected(): boolean {
    return this.redis.publisher.status === 'ready' && this.redis.subscriber.status === 'ready';
  }

  /** Replaces the record, so that a count asked for before this arrival cannot overwrite it. */
  #doubt(room: string): void {
    if (this.#rooms.has(room)) this.#rooms.set(room, { mayBeShared: true });
  }

  async #isShared(room: string): Promise<boolean> {
    const record = this.#rooms.get(room);
    const [, instances] = (await this.redis.publisher.pubsub('NUMSUB', PRESENCE + room)) as [string, number];
    if (record) record.mayBeShared = instances > 1;
    // A device that arrived meanwhile may already have said hello, and must not then be called absent.
    return instances > 1 || this.#rooms.get(room) !== record;
  }

  /** Resolves to whether another instance is known to have heard. */
  async #announce(room: string): Promise<boolean> {
    if (!this.#connected) return false;
    try {
      await this.redis.subscribed();
      return (await this.redis.publisher.publish(PRESENCE + room, '')) > 1;
    } catch {
      // Every room is announced again when Redis is back.
      return false;
    }
  }

  /** Devices that an outage kept apart may have given up on each other. Dialling again makes them say hello. */
  async #reunite(room: string): Promise<void> {
    if (!(await this.#announce(room))) return;
    for (const id of this.io.sockets.adapter.rooms.get(room) ?? []) {
      const socket = this.io.sockets.sockets.get(id);
      if (socket) hangUp(socket.conn);
    }
  }
}
