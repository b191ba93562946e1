import * as z from 'zod';

import type { Sql, SqlValue } from '../../services';

type Columns = Record<string, SqlValue>;

export interface Table<Item> {
  /** Leaves out a record that cannot be read. That stays stored as it is. */
  all(where?: Partial<Record<keyof Item, SqlValue>>): Promise<Item[]>;
  /** Adds the record, or replaces the one with its id. */
  put(record: Item): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Database {
  sql: Sql;
  onUnreadable(table: string, id: unknown): void;
}

/** SQLite's drivers read a text only up to its first NUL, which a pasted log can hold. */
const storable = (value: SqlValue): SqlValue => (typeof value === 'string' ? value.replaceAll('\0', '\ufffd') : value);

/** A table whose columns are the schema's fields. Names come from code; users' text is only ever a parameter. */
export function table<Schema extends z.ZodObject & z.ZodType<{ id: string }, Columns>>(
  { sql, onUnreadable }: Database,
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
      return rows.flatMap((row) => {
        const { success, data } = schema.safeParse(row);
        if (!success) onUnreadable(name, row.id);
        return success ? [data] : [];
      });
    },
    async put(record) {
      const row: Columns = z.encode(schema, record);
      // REPLACE would delete the old row first, and with it all that refers to it.
      await sql(
        `INSERT INTO ${name} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
         ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
        columns.map((column) => storable(row[column] ?? null)),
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
  return z.codec(z.string(), schema, {
    decode(input, { issues }) {
      try {
        return JSON.parse(input);
      } catch {
        issues.push({ code: 'invalid_format', format: 'json', input });
        return z.NEVER;
      }
    },
    encode: (value) => JSON.stringify(value),
  });
}
