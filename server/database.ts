import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { Client, Pool } from 'pg';
import type { Logger } from 'pino';
import { SettingsError } from './settings';

/** Short enough that a phone, which waits 10 s, hears about an outage. */
const TIMEOUT_MS = 4000;

async function migrate(connectionString: string, log: Logger): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 30_000 });
  client.on('error', (err) => log.warn({ err }, 'lost the database while migrating'));
  try {
    await client.connect();
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    const applied = await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      migrationsSchema: rows[0]?.schema,
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (line) => log.debug(line),
    });
    for (const { name } of applied) log.info({ migration: name }, 'migrated');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SettingsError(`The database at DATABASE_URL could not be opened and migrated: ${message || code}`);
  } finally {
    await client.end();
  }
}

export async function openDatabase(connectionString: string, log: Logger): Promise<Pool> {
  await migrate(connectionString, log);
  return new Pool({ connectionString, connectionTimeoutMillis: TIMEOUT_MS, query_timeout: TIMEOUT_MS }).on(
    'error',
    (err) => log.warn({ err }, 'lost an idle database connection'),
  );
}
