import initSqlite from '@sqlite.org/sqlite-wasm';

const sqlite = initSqlite();

/** Real SQLite, in memory. */
export async function memorySql() {
  const database = new (await sqlite).oo1.DB(':memory:');
  return async (statement, parameters = []) =>
    database.selectObjects(statement, parameters.length ? parameters : undefined);
}
