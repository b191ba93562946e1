import { memoize } from 'es-toolkit';

import { translationOf } from '../../domain/filters/translation';
import type { Subjects } from '../../domain/find/compile';
import { RowNames } from '../../domain/find/names';
import { BadCondition } from '../../domain/find/problem';
import type { Subject } from '../../domain/find/valueTest';
import { numberStyleOf } from '../../domain/formats/analog';
import { newSignalRow, type SignalRow } from '../../domain/session/model';
import { nameOf } from '../../domain/session/rowNames';
import { signalRows } from '../../domain/session/rows';
import type { Variable } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { filtersOf } from '../filters/used';
import { selectedSignals } from '../rows/selection';
import { variableOf } from '../workspace/variables';

const mostListedNamesakes = 4;

/** The tab's rows that the trace has a signal for, the selected ones first. */
export function searchableRows(context: ViewerContext): SignalRow[] {
  const rows = new Set([...selectedSignals(context), ...signalRows(context.tab.content.rows)]);
  return [...rows].filter((row) => variableOf(row, context));
}

/** The tab's rows by any end of their paths, and every other signal by its whole path. */
export function subjectsOf(context: ViewerContext): Subjects {
  const { app, trace } = context;
  const rows = searchableRows(context);
  const names = new RowNames(rows);
  const tableOf = memoize((id: number) => trace.hierarchy.enumTable(id));

  async function labelsOf(row: SignalRow, { enumTable }: Variable): Promise<Subject['labels']> {
    const [filter] = await filtersOf(app, [row]);
    if (filter) {
      const translation = translationOf(filter.entries);
      return filter.entries.map(([key, label]) => ({ label: translation(key)?.text ?? label, value: key }));
    }
    const entries = enumTable === null ? [] : await tableOf(enumTable);
    return entries.map(({ label, bits }) => ({ label, value: `'b${bits}` }));
  }

  async function subjectOf(row: SignalRow, variable = variableOf(row, context)): Promise<Subject | null> {
    if (!variable) return null;
    const labels = await labelsOf(row, variable);
    return { name: nameOf(row), variable, format: row.format, number: numberStyleOf(row, variable), labels };
  }

  return {
    async named(word) {
      const called = names.rowsCalled(word);
      if (called.length > 1) {
        const listed = called.slice(0, mostListedNamesakes).map((row) => names.shortestName(row));
        throw new BadCondition({ code: 'ambiguousName', word, names: listed.join(', ') });
      }
      if (called[0]) return subjectOf(called[0]);
      const [variable] = await trace.hierarchy.resolveJoined([word]);
      return variable ? subjectOf(newSignalRow(variable.path, app.settings.getState().defaultFormat), variable) : null;
    },
    async implied() {
      const selected = selectedSignals(context);
      const subjects = await Promise.all((selected.length > 0 ? selected : rows).map((row) => subjectOf(row)));
      return subjects.filter((subject) => subject !== null);
    },
  };
}
