// What the app's storage relies on from `Sql`. docs/phone.md says why op-sqlite cannot run these here.
import { beforeEach, expect, test } from 'vitest';

import { memorySql } from '../support/sql';

let sql;
const insert = (value) => sql('INSERT INTO items VALUES (?)', [value]);
const stored = async () => (await sql('SELECT value FROM items ORDER BY rowid')).map((row) => row.value);

beforeEach(async () => {
  sql = await memorySql();
  await sql('CREATE TABLE items (value UNIQUE)');
});

test('parameters come back as they went in', async () => {
  const values = [
    null,
    0,
    -1.5,
    Number.MAX_SAFE_INTEGER,
    '',
    '18446744073709551615',
    "'); DROP TABLE items; --",
    '波形 🌊',
  ];
  for (const value of values) expect(await insert(value)).toEqual([]);
  expect(await stored()).toEqual(values);
});

test('a pragma gives its row', async () => {
  await sql('PRAGMA user_version = 7');
  expect(await sql('PRAGMA user_version')).toEqual([{ user_version: 7 }]);
});

test('a transaction spans calls', async () => {
  await insert('kept');
  await sql('BEGIN');
  await insert('dropped');
  await sql('ROLLBACK');
  expect(await stored()).toEqual(['kept']);
});

test('a failed statement rejects with the reason, and the next one runs', async () => {
  await insert('once');
  await expect(insert('once')).rejects.toThrow('UNIQUE constraint failed');
  expect(await stored()).toEqual(['once']);
});
