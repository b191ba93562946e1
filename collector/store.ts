import { Pool } from 'pg';

import type { Batch } from '../src/domain/usage/batch';
import { schema } from './schema';

export interface Store {
  /** Creates the table and the view, unless that has been done. */
  prepare(): Promise<unknown>;
  /** Stores all of a batch or none of it, and passes over the counts that it has already. */
  add(batch: Batch): Promise<void>;
  close(): Promise<void>;
}

/** Short enough to answer before the app gives up. */
const timeoutMs = 4000;

// In order, so that overlapping batches cannot deadlock.
const insert = `
  INSERT INTO usage_events (install_id, sequence, event, detail, app_version)
  SELECT install_id, sequence, event, detail, app_version FROM json_populate_recordset(NULL::usage_events, $1)
  ORDER BY install_id, sequence
  ON CONFLICT DO NOTHING`;

function toRow({ installId, sequence, event, appVersion, ...detail }: Batch[number]): object {
  return { install_id: installId, sequence, event, detail: Object.values(detail)[0], app_version: appVersion };
}

export function openStore(connectionString: string, onIdleError: (error: Error) => void): Store {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: timeoutMs, query_timeout: timeoutMs });
  pool.on('error', onIdleError);

  let preparing: Promise<unknown> | undefined;
  const prepare = (): Promise<unknown> =>
    (preparing ??= pool.query(schema).catch((error: unknown) => {
      preparing = undefined;
      throw error;
    }));

  return {
    prepare,
    async add(batch) {
      await prepare();
      await pool.query({ name: 'insert', text: insert, values: [JSON.stringify(batch.map(toRow))] });
    },
    close: () => pool.end(),
  };
}
