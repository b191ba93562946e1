import initSqlite from '@sqlite.org/sqlite-wasm';

const sqlite = initSqlite();

/** Real SQLite, in memory: empty, or a copy of a database file's bytes. */
export async function memorySql(bytes?: Uint8Array) {
  const { oo1, capi } = await sqlite;
  const name = bytes ? `/${crypto.randomUUID()}` : ':memory:';
  if (bytes) capi.sqlite3_js_posix_create_file(name, bytes);
  const database = new oo1.DB(name);
  return async (statement, parameters = []) =>
    database.selectObjects(statement, parameters.length ? parameters : undefined);
}
