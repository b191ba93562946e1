import * as z from 'zod';

import type { Sql, SqlValue } from '../../services';

type Columns = Record<string, SqlValue>;

export interface Table<Item> {
  all(where?: Partial<Record<keyof Item, SqlValue>>): Promise<Item[]>;
  /** Adds the record, or replaces the one with its id. */
  put(record: Item): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

/** A table whose columns are the schema's fields. Names come from code; users' text is only ever a parameter. */
export function table<Schema extends z.ZodObject & z.ZodType<{ id: string }, Columns>>(
  sql: Sql,
  name: string,
  schema: Schema,
): Table<z.output<Schema>> {
  const columns = Object.keys(schema.shape);
  return {
    async all(where = {}) {
      const conditions = ['TRUE', ...Object.keys(where).map((column) => `${column} IS ?`)].join(' AND ');
      const rows = await sql(
        `SELECT ${columns.join()} FROM ${name} WHERE ${conditions}`,
        Object.values(where as Columns),
      );
      return rows.map((row) => schema.parse(row));
    },
    async put(record) {
      const row: Columns = z.encode(schema, record);
      // REPLACE would delete the old row first, and with it all that refers to it.
      await sql(
        `INSERT INTO ${name} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
         ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
        columns.map((column) => row[column] ?? null),
      );
    },
    async remove(id) {
      await sql(`DELETE FROM ${name} WHERE id = ?`, [id]);
    },
    async clear() {
      await sql(`DELETE FROM ${name}`);
    },
  };
}

export const booleanColumn = z.codec(z.number(), z.boolean(), { decode: Boolean, encode: Number });

export function jsonColumn<Schema extends z.ZodType>(schema: Schema): z.ZodCodec<z.ZodString, Schema> {
  return z.codec(z.string(), schema, { decode: (text) => JSON.parse(text), encode: (value) => JSON.stringify(value) });
}
