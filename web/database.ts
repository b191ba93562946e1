import { noop } from 'es-toolkit';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sql, SqlValue } from '../src/services';

const connectionSetting = /^PRAGMA \w+ = ON$/;

/** A private window cuts the write short instead of throwing, and that is the only I/O error that SQLite gets here. */
const isFullQuota = (error: unknown): boolean => /QuotaExceeded|disk I\/O error/.test(String(error));

const connect = (): Promise<SQLiteDatabase> => openDatabaseAsync('library.db', { useNewConnection: true });

/** Not `getAllAsync`, which hides why a statement failed behind the failure to finalize it. */
async function run(database: SQLiteDatabase, source: string, parameters: SqlValue[] = []): ReturnType<Sql> {
  const statement = await database.prepareAsync(source);
  try {
    return await (await statement.executeAsync<Record<string, unknown>>(parameters)).getAllAsync();
  } catch (error) {
    // Finalizing would otherwise try a broken-off commit again, and fail to finalize.
    if (isFullQuota(error)) await database.execAsync('ROLLBACK').catch(noop);
    throw error;
  } finally {
    await statement.finalizeAsync().catch(noop);
  }
}

export async function openDatabase(): Promise<Sql> {
  let database = await connect();
  const settings = new Set<string>();

  /** The browser's exception flies straight through SQLite, and leaves the connection's cache unsound. */
  async function reconnect(): Promise<void> {
    await database.closeAsync();
    database = await connect();
    for (const setting of settings) await run(database, setting);
  }

  return async (source, parameters) => {
    if (connectionSetting.test(source)) settings.add(source);
    try {
      return await run(database, source, parameters);
    } catch (error) {
      if (!isFullQuota(error)) throw error;
      await reconnect();
      throw new DOMException('No space is left', 'QuotaExceededError');
    }
  };
}
