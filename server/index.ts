import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { format } from 'node:url';
import { sweepCodes } from './accounts/codes';
import { sweepLimits } from './accounts/limits';
import { createApi } from './api';
import { openDatabase } from './database';
import { createLog } from './log';
import { createRelay } from './relay';
import { SettingsError, type Settings } from './settings';

export type { Settings };

export interface RunningServer {
  url: string;
  /** Lets the requests under way finish, and closes everything else. */
  close(): Promise<void>;
}

const SWEEP_INTERVAL_MS = 60_000;
const SHUTDOWN_GRACE_MS = 8000;

export async function startServer(settings: Settings): Promise<RunningServer> {
  const log = createLog(settings.logLevel);
  const database = await openDatabase(settings.databaseUrl, log);
  const relay = await createRelay(database, settings.redisUrl, log);
  const http = createServer(createApi(settings, database, relay, log));
  relay.attach(http);

  const sweep = (): Promise<unknown> =>
    Promise.all([sweepCodes(database), sweepLimits(database), relay.closeRevoked()]).catch((err: unknown) =>
      log.warn({ err }, 'could not sweep'),
    );
  await sweep();
  const sweeper = setInterval(sweep, SWEEP_INTERVAL_MS);

  async function shutDown(): Promise<void> {
    clearInterval(sweeper);
    // A keep-alive connection whose request ends during the shutdown would otherwise hold it up.
    const idleCloser = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await relay.close();
    clearInterval(idleCloser);
    clearTimeout(deadline);
    await database.end();
    log.info('stopped');
  }

  try {
    await once(http.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await shutDown();
    throw new SettingsError(`Cannot listen at HOST and PORT: ${(error as Error).message}`);
  }
  http.on('error', (err) => log.error({ err }, 'could not accept a connection'));

  const { address, port } = http.address() as AddressInfo;
  const url = format({ protocol: 'http', hostname: address, port });
  log.info({ url }, 'listening');

  let closing: Promise<void> | undefined;
  return { url, close: () => (closing ??= shutDown()) };
}
