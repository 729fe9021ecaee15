import { once } from 'node:events';
import { Redis, ReplyError, type RedisOptions } from 'ioredis';
import type { Logger } from 'pino';
import { SettingsError } from '../settings';

export const RETRY_MS = 500;
const SILENCE_MS = 5000;

/** Socket.IO's adapter drops the promises of its subscriptions, and one that failed would end the process. */
class ForgivingRedis extends Redis {
  override sendCommand(...[command, stream]: Parameters<Redis['sendCommand']>): unknown {
    command.promise.catch(() => {});
    return super.sendCommand(command, stream);
  }
}

export interface RedisPair {
  publisher: Redis;
  subscriber: Redis;
  /** Resolves once every subscription asked for so far is in force, and rejects if the connection is lost first. */
  subscribed(): Promise<unknown>;
  close(): void;
}

/** A Redis that refuses is a wrong setting. One that cannot be reached is an outage, and is dialled until it is back. */
export async function connectRedis(url: string, log: Logger): Promise<RedisPair> {
  function connect(options: Pick<RedisOptions, 'enableOfflineQueue' | 'maxRetriesPerRequest'>): Redis {
    const client = new ForgivingRedis(url, { ...options, retryStrategy: () => RETRY_MS, socketTimeout: SILENCE_MS });
    let reported = false;
    client.on('error', (err) => {
      if (!reported) log.warn({ err }, 'Redis is unreachable');
      reported = true;
    });
    client.on('ready', () => {
      if (reported) log.info('Redis is back');
      reported = false;
    });
    return client;
  }

  // Envelopes are never kept for later; subscriptions are.
  const publisher = connect({ enableOfflineQueue: false, maxRetriesPerRequest: 0 });
  const subscriber = connect({ maxRetriesPerRequest: null });
  const clients = [publisher, subscriber];
  const disconnect = (): void => clients.forEach((client) => client.disconnect());
  try {
    await Promise.all(clients.map((client) => once(client, 'ready')));
    await publisher.spublish('hitherly-probe', '');
  } catch (error) {
    if (error instanceof ReplyError) {
      disconnect();
      throw new SettingsError(`Redis at REDIS_URL, which must be 7.0 or newer, refused: ${(error as Error).message}`);
    }
  }

  // A connection that only listens would never notice that it has gone dead.
  const heartbeat = setInterval(() => subscriber.status === 'ready' && subscriber.ping(), SILENCE_MS);

  const waiting = new Set<(error: Error) => void>();
  subscriber.on('close', () => waiting.forEach((reject) => reject(new Error('Redis is unreachable'))));

  return {
    publisher,
    subscriber,
    // Redis answers in order, so the answer to a ping vouches for all before it.
    subscribed: () =>
      new Promise((resolve, reject) => {
        waiting.add(reject);
        void subscriber
          .ping()
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      }),
    close() {
      clearInterval(heartbeat);
      disconnect();
    },
  };
}
