import * as z from 'zod';

import { compareOptions, type CompareOptions } from '../../domain/compare/options';
import { filterName, filterSchema, type FilterName, type TranslateFilter } from '../../domain/filters/filter';
import { noteSchema, type Note } from '../../domain/notes/model';
import { sessionSchema, type Session } from '../../domain/session/model';
import { queueSchema, type UsageQueue } from '../../domain/usage/batch';
import type { Sql } from '../../services';
import {
  sessionEntry,
  traceEntry,
  traceFile,
  type SessionEntry,
  type TraceEntry,
  type TraceFile,
} from '../library/entries';
import { copyRecord, designRecord, type CopyRecord, type DesignRecord } from '../reruns/records';
import { exchangeRecord, type Exchange } from '../share/exchanges';
import { migrate } from './migrations';
import { booleanColumn, jsonColumn, table, type Database, type Table } from './table';
import pLimit from 'p-limit';

export interface Tables {
  traces: Table<TraceEntry>;
  /** Where each trace lies, also one whose other columns cannot be read. */
  traceFiles: Pick<Table<TraceFile>, 'all'>;
  sessions: Table<Session>;
  /** Sessions without their tabs, for the library's list. */
  sessionEntries: Pick<Table<SessionEntry>, 'all'>;
  annotations: Table<Note>;
  filters: Table<TranslateFilter>;
  /** Filters without their entries, for menus. */
  filterNames: Pick<Table<FilterName>, 'all'>;
  designs: Table<DesignRecord>;
  copies: Table<CopyRecord>;
  exchanges: Table<Exchange>;
  compareOptions: Table<CompareOptions>;
  settings: Table<{ id: string; value: unknown }>;
  /** One row while usage statistics are on, and none otherwise. */
  usageQueue: Table<UsageQueue>;
}

export interface Storage extends Tables {
  /** All of `work` is stored, or none of it. It must use the tables that it is given. */
  transaction<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Empties every table. */
  clear(): Promise<void>;
  /** Rewrites the database's file and empties its journal, so that neither keeps a byte of what was deleted. */
  compact(): Promise<void>;
}

const traceRow = traceEntry.extend({ isSample: booleanColumn });
// A session is one row, so that one statement saves it whole.
const sessionRow = sessionSchema.extend({ tabs: jsonColumn(sessionSchema.shape.tabs) });
const noteRow = noteSchema.extend({
  signalPath: jsonColumn(noteSchema.shape.signalPath),
  derivation: jsonColumn(noteSchema.shape.derivation),
});
const filterRow = filterSchema.extend({ entries: jsonColumn(filterSchema.shape.entries) });
const exchangeRow = exchangeRecord.extend({
  cutFrom: jsonColumn(exchangeRecord.shape.cutFrom),
  revisions: jsonColumn(exchangeRecord.shape.revisions),
});
const compareOptionsRow = compareOptions.extend({ ignored: jsonColumn(compareOptions.shape.ignored) });
const settingRow = z.object({ id: z.string(), value: jsonColumn(z.unknown()) });
const usageQueueRow = queueSchema.extend({ batch: jsonColumn(queueSchema.shape.batch) });

function tablesOn(database: Database): Tables {
  return {
    traces: table(database, 'traces', traceRow),
    traceFiles: table(database, 'traces', traceFile),
    sessions: table(database, 'sessions', sessionRow),
    sessionEntries: table(database, 'sessions', sessionEntry),
    annotations: table(database, 'annotations', noteRow),
    filters: table(database, 'filters', filterRow),
    filterNames: table(database, 'filters', filterName),
    designs: table(database, 'designs', designRecord),
    copies: table(database, 'copies', copyRecord),
    exchanges: table(database, 'exchanges', exchangeRow),
    compareOptions: table(database, 'compareOptions', compareOptionsRow),
    settings: table(database, 'settings', settingRow),
    usageQueue: table(database, 'usageQueue', usageQueueRow),
  };
}

/** SQLite is asked for the tables, so that none can be forgotten. */
async function clearTables(sql: Sql): Promise<void> {
  await sql('PRAGMA defer_foreign_keys = ON');
  const tables = await sql("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name } of tables) await sql(`DELETE FROM ${name}`);
}

/** `tellOfUnreadable` is called once for each record that a table leaves out. */
export async function openStorage(sql: Sql, tellOfUnreadable: () => void): Promise<Storage> {
  const told = new Set<string>();
  function onUnreadable(name: string, id: unknown): void {
    if (!told.has(`${name} ${id}`)) tellOfUnreadable();
    told.add(`${name} ${id}`);
  }

  // There is one connection, so a statement from elsewhere would otherwise join an open transaction.
  const inTurn = pLimit(1);
  const atomically = <Result>(work: () => Promise<Result>): Promise<Result> =>
    inTurn(async () => {
      await sql('BEGIN');
      try {
        const result = await work();
        await sql('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back by itself, and the first error is the one to report.
        await sql('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  // In a browser, a lone write that meets a full quota would be committed half done.
  const alone: Sql = (statement, parameters) =>
    statement.startsWith('SELECT') ? inTurn(sql, statement, parameters) : atomically(() => sql(statement, parameters));

  await sql('PRAGMA foreign_keys = ON');
  await sql('PRAGMA secure_delete = ON');
  await atomically(() => migrate(sql));
  return {
    ...tablesOn({ sql: alone, onUnreadable }),
    transaction: (work) => atomically(() => work(tablesOn({ sql, onUnreadable }))),
    clear: () => atomically(() => clearTables(sql)),
    async compact() {
      await inTurn(sql, 'VACUUM');
      await inTurn(sql, 'PRAGMA wal_checkpoint(TRUNCATE)');
    },
  };
}
