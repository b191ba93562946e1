import { isEqual } from 'es-toolkit';

import { shaded } from '../../../domain/compare/drawing';
import { showsPlainly } from '../../../domain/compare/pairs';
import { styleOf } from '../../../domain/formats/rowStyle';
import { formatValue } from '../../../domain/formats/value';
import type { Drawing } from '../../../domain/scene/drawing';
import { drawWave } from '../../../domain/scene/waves';
import { waveRowHeight } from '../../../domain/scene/waves/look';
import { newSignalRow, type OtherRunRow, type SignalRow } from '../../../domain/session/model';
import type { Changes } from '../../../trace/messages';
import { describeError } from '../../errors';
import type { RowContext, RowKind } from './kind';

const drawn = new WeakMap<Changes, { inputs: unknown; drawing: Drawing }>();

/** The row just above, if that shows the same signal in this run. */
function partnerOf(
  { id, path }: OtherRunRow,
  { rows }: Pick<RowContext, 'rows'>,
): { row: SignalRow; height: number } | null {
  const above = rows[rows.findIndex(({ row }) => row.id === id) - 1];
  return above && showsPlainly(above.row, path) ? { row: above.row, height: above.height } : null;
}

/** It has no format of its own, so that a pair always reads alike. */
export function lookOf(row: OtherRunRow, context: Pick<RowContext, 'app' | 'rows'>): SignalRow {
  const { defaultFormat } = context.app.settings.getState();
  return partnerOf(row, context)?.row ?? { ...newSignalRow(row.path, defaultFormat), id: row.id };
}

function runTitle({ run }: OtherRunRow, { app, entry }: RowContext): string {
  const other = app.library.getState().traces.find(({ contentHash }) => contentHash === run);
  if (other && other.fileName !== entry.fileName) return other.fileName;
  return app.t(other && other.id === entry.rerunOf ? 'compare.earlierRun' : 'compare.otherRun');
}

export const otherRun: RowKind<OtherRunRow> = {
  height: () => waveRowHeight,

  caption(row, context) {
    const { t } = context.app;
    const title = { name: row.path.at(-1) ?? '', scope: runTitle(row, context) };
    const load = context.otherLoads.get(row.id);
    if (!load) return title;
    if (load.status === 'loading') return { ...title, progress: load.fraction };
    if (load.status === 'failed') return { ...title, problem: describeError(t, load.error) };
    if (load.status !== 'loaded') return { ...title, problem: t(`compare.${load.status}`) };
    if (!load.changes) return { ...title, problem: t('compare.runEnded') };
    const style = styleOf(lookOf(row, context), load.variable, load, context);
    const value = load.value === undefined ? undefined : formatValue(load.value, style);
    return { ...title, value, isUnknown: style.encoding === 'bits' && value === 'x' };
  },

  drawing(row, context) {
    const load = context.otherLoads.get(row.id);
    if (load?.status !== 'loaded' || !load.changes) return null;
    const { changes, window, variable, differences } = load;
    const look = lookOf(row, context);
    const top = -(partnerOf(row, context)?.height ?? 0);
    const inputs = [look, top, context.translations];
    const known = drawn.get(changes);
    if (known && isEqual(known.inputs, inputs)) return known.drawing;
    const style = styleOf(look, variable, load, context);
    const wave = drawWave({ changes, window, style, width: variable.width, height: waveRowHeight, colour: 'violet' });
    const drawing = shaded(wave, differences, top, waveRowHeight - 1);
    drawn.set(changes, { inputs, drawing });
    return drawing;
  },
};
