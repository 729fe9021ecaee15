import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface ScratchDatabase {
  /** Whatever connects with this URL sees only the scratch schema. */
  url: string;
  query(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

/** Makes an empty schema of its own in the given database, and touches nothing else there. */
export async function createScratchDatabase(databaseUrl: string): Promise<ScratchDatabase> {
  const schema = `hitherly_scratch_${randomBytes(8).toString('hex')}`;
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `${url.searchParams.get('options') ?? ''} --search_path=${schema}`.trim());

  async function query(sql: string, values?: unknown[]): Promise<QueryResultRow[]> {
    const client = new Client(url.href);
    await client.connect();
    try {
      return (await client.query(sql, values)).rows;
    } finally {
      await client.end();
    }
  }

  await query(`CREATE SCHEMA ${schema}`);
  return { url: url.href, query, drop: async () => void (await query(`DROP SCHEMA IF EXISTS ${schema} CASCADE`)) };
}
