import { spellPath } from '../../src/domain/gtkwave/names';
import type { Row } from '../../src/domain/session/model';
import type { Format } from '../../src/trace/messages';
import { importSession } from '../gtkwave';
import type { Context } from '../verb';

/** The rows that show one whole signal. */
function signalsOf(rows: Row[], format: Format, group: string[] = []): object[] {
  return rows.flatMap((row) => {
    if (row.kind === 'group') return signalsOf(row.rows, format, [...group, row.name]);
    if (row.kind !== 'signal' || row.parts) return [];
    return {
      path: spellPath(row.path, format),
      alias: row.alias,
      group,
      format: row.enumerated ? 'enum' : row.format,
      colour: row.colour,
      analog: row.analog !== 'off',
    };
  });
}

export async function gtkw(context: Context, session: string, traceFile: string): Promise<object> {
  const trace = await context.openTrace(traceFile);
  const { dump, tab, filters, skipped } = await importSession(context, session, trace);
  const { zoomStart, zoomEnd, cursorA, openScopes } = tab.view;
  return {
    dump,
    zoomStart,
    zoomEnd,
    cursorA,
    markers: tab.content.markers.map(({ label, time }) => ({ label, time })),
    openScopes: openScopes.map((scope) => spellPath(scope, trace.format)),
    signals: signalsOf(tab.content.rows, trace.format),
    filters: filters.map(({ name, entries }) => ({ name, entries })),
    skipped,
  };
}
