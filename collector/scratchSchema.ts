import { randomBytes } from 'node:crypto';
import { Pool } from 'pg';

export interface ScratchSchema {
  url: string;
  query(statement: string): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

/** A schema of its own for a test or a benchmark, so that neither touches real counts. */
export async function createScratchSchema(databaseUrl: string): Promise<ScratchSchema> {
  const name = `scratch_${randomBytes(8).toString('hex')}`;
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `--search_path=${name}`);
  const pool = new Pool({ connectionString: url.href });
  await pool.query(`CREATE SCHEMA ${name}`);
  return {
    url: url.href,
    query: async (statement) => (await pool.query(statement)).rows,
    async drop() {
      await pool.query(`DROP SCHEMA ${name} CASCADE`);
      await pool.end();
    },
  };
}
