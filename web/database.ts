import { noop } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from '../src/services';

/** SQLite's file system for browsers reports only one I/O error: a write that the quota cut short. */
const shortWrite = /disk I\/O error/;

export async function openDatabase(): Promise<Sql> {
  const database = await openDatabaseAsync('library.db');
  // Not `getAllAsync`, which hides why a statement failed behind the failure to finalize it.
  return async (source, parameters = []) => {
    const statement = await database.prepareAsync(source);
    try {
      return await (await statement.executeAsync<Record<string, unknown>>(parameters)).getAllAsync();
    } catch (error) {
      throw shortWrite.test(String(error)) ? new DOMException('No space is left', 'QuotaExceededError') : error;
    } finally {
      await statement.finalizeAsync().catch(noop);
    }
  };
}
