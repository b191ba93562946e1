import { formatValue, type ValueStyle } from '../../../domain/formats/value';
import type { Drawing } from '../../../domain/scene/drawing';
import { drawWave } from '../../../domain/scene/waves';
import { waveRowHeight } from '../../../domain/scene/waves/look';
import type { SignalRow } from '../../../domain/session/model';
import type { Variable } from '../../../trace/messages';
import { variableOf } from '../../workspace/variables';
import type { Loaded } from '../model';
import type { RowKind } from './kind';

const drawn = new WeakMap<Loaded, { row: SignalRow; drawing: Drawing }>();

function styleOf({ format, enumerated }: SignalRow, { encoding }: Variable, { labels }: Loaded): ValueStyle {
  return { encoding, format, labels: enumerated ? labels : undefined };
}

export const signal: RowKind<SignalRow> = {
  height: () => waveRowHeight,

  caption(row, { app, variables, loads, values }) {
    const name = row.alias ?? row.path.at(-1) ?? '';
    const variable = variableOf(row, { variables });
    if (variable === null) return { name, problem: app.t('canvas.missing') };
    if (!variable) return { name };

    const title = { name, detail: variable.width > 1 ? `[${variable.width}]` : undefined };
    const load = loads.get(row.id);
    if (load?.status === 'failed') return { ...title, problem: app.t('canvas.failed') };
    if (load?.status === 'loading') return { ...title, progress: load.fraction };
    const raw = values.get(row.id);
    if (!load || raw === undefined) return title;
    const value = formatValue(raw, styleOf(row, variable, load));
    return { ...title, value, isUnknown: variable.encoding === 'bits' && value === 'x' };
  },

  drawing(row, { variables, loads }) {
    const variable = variableOf(row, { variables });
    const load = loads.get(row.id);
    if (!variable || load?.status !== 'loaded') return null;
    const known = drawn.get(load);
    if (known?.row === row) return known.drawing;
    const drawing = drawWave({
      ...load,
      width: variable.width,
      style: styleOf(row, variable, load),
      colour: row.colour,
    });
    drawn.set(load, { row, drawing });
    return drawing;
  },
};
