import type { Sql } from '../../services';

/** One list of statements per schema version. A released list never changes. */
const migrations: string[][] = [
  [
    `CREATE TABLE traces (
      id TEXT PRIMARY KEY,
      fileName TEXT NOT NULL,
      format TEXT NOT NULL,
      localPath TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL,
      contentHash TEXT NOT NULL UNIQUE,
      timescaleFs TEXT NOT NULL,
      endTime TEXT NOT NULL,
      isSample INTEGER NOT NULL,
      rerunOf TEXT REFERENCES traces ON DELETE SET NULL,
      importedAt INTEGER NOT NULL,
      openedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      traceId TEXT NOT NULL REFERENCES traces ON DELETE CASCADE,
      name TEXT NOT NULL,
      activeTabId TEXT NOT NULL,
      tabs TEXT NOT NULL,
      sourceGtkw TEXT,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE designs (
      id TEXT PRIMARY KEY REFERENCES traces ON DELETE CASCADE,
      pathSketch TEXT NOT NULL,
      untoldRun TEXT REFERENCES traces ON DELETE SET NULL
    )`,
    `CREATE TABLE copies (
      id TEXT PRIMARY KEY,
      traceId TEXT NOT NULL REFERENCES traces ON DELETE CASCADE,
      sourceId TEXT NOT NULL,
      fingerprint TEXT NOT NULL
    )`,
    `CREATE TABLE compareOptions (
      id TEXT PRIMARY KEY REFERENCES traces ON DELETE CASCADE,
      startTime TEXT NOT NULL,
      ignored TEXT NOT NULL
    )`,
    `CREATE TABLE annotations (
      id TEXT PRIMARY KEY,
      originId TEXT NOT NULL,
      traceId TEXT NOT NULL REFERENCES traces ON DELETE CASCADE,
      signalPath TEXT NOT NULL,
      derivation TEXT NOT NULL,
      kind TEXT NOT NULL,
      t0 TEXT NOT NULL,
      t1 TEXT,
      text TEXT NOT NULL,
      colour TEXT NOT NULL,
      recordedValue TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      UNIQUE (traceId, originId)
    )`,
    `CREATE TABLE exchanges (
      id TEXT PRIMARY KEY REFERENCES traces ON DELETE CASCADE,
      cutFrom TEXT NOT NULL,
      revisions TEXT NOT NULL
    )`,
    'CREATE TABLE filters (id TEXT PRIMARY KEY, name TEXT NOT NULL, entries TEXT NOT NULL)',
    'CREATE TABLE settings (id TEXT PRIMARY KEY, value TEXT NOT NULL)',
    'CREATE TABLE usageQueue (id TEXT PRIMARY KEY, nextSequence INTEGER NOT NULL, batch TEXT NOT NULL)',
  ],
];

export class NewerDatabase extends Error {}

/** Runs inside a transaction, so that an interrupted upgrade leaves the old version whole. */
export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > migrations.length) throw new NewerDatabase();
  if (version === migrations.length) return;
  for (const statement of migrations.slice(version).flat()) await sql(statement);
  await sql(`PRAGMA user_version = ${migrations.length}`);
}
