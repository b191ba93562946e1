import { numberStyleOf, roughText, type NumberStyle } from '../../../domain/formats/analog';
import { styleOf } from '../../../domain/formats/rowStyle';
import { formatValue } from '../../../domain/formats/value';
import type { Drawing } from '../../../domain/scene/drawing';
import { drawWave } from '../../../domain/scene/waves';
import { extremesOf } from '../../../domain/scene/waves/curve';
import { curveHeight, waveRowHeight } from '../../../domain/scene/waves/look';
import type { Row, SignalRow } from '../../../domain/session/model';
import { distinguisher, nameOf, type Distinction } from '../../../domain/session/rowNames';
import { signalRows } from '../../../domain/session/rows';
import type { Variable } from '../../../trace/messages';
import { variableOf } from '../../workspace/variables';
import type { Loaded } from '../model';
import type { Caption, RowContext, RowKind } from './kind';

const drawn = new WeakMap<Loaded, { row: SignalRow; translations: unknown; drawing: Drawing }>();
const distinguishers = new WeakMap<Row[], (row: SignalRow) => Distinction>();

function heightOf({ analog, height }: SignalRow): number {
  return analog === 'off' ? waveRowHeight : curveHeight(height);
}

function titleOf(row: SignalRow, { tab }: RowContext): Caption {
  const { rows } = tab.content;
  const distinguish = distinguishers.get(rows) ?? distinguisher(signalRows(rows));
  distinguishers.set(rows, distinguish);
  const marks = (row.inverted ? '~' : '') + (row.reversed ? '⇄' : '');
  return { name: nameOf(row), marks, ...distinguish(row) };
}

function warningOf(row: SignalRow, variable: Variable, { app, translations }: RowContext): string | undefined {
  if (row.caveat) return app.t(`rows.caveats.${row.caveat}`);
  if (row.enumFilterId && !translations.has(row.enumFilterId)) return app.t('rows.caveats.missingFilter');
  return row.analog !== 'off' && !numberStyleOf(row, variable) ? app.t('rows.noCurve') : undefined;
}

function rangeOf({ changes }: Loaded, { fracBits }: NumberStyle): Pick<Caption, 'least' | 'most'> | null {
  const extremes = extremesOf(changes);
  const scale = 2 ** fracBits;
  return extremes && { least: roughText(extremes.least / scale), most: roughText(extremes.most / scale) };
}

export const signal: RowKind<SignalRow> = {
  height: heightOf,

  caption(row, context) {
    const { app, loads, values } = context;
    const title = titleOf(row, context);
    const variable = variableOf(row, context);
    if (variable === null) return { ...title, problem: app.t('canvas.missing') };
    if (!variable) return title;

    const detail = variable.width > 1 ? `[${variable.width}]` : undefined;
    const found = { ...title, detail, warning: warningOf(row, variable, context) };
    const load = loads.get(row.id);
    if (!load) return found;
    if (load.status === 'failed') return { ...found, problem: app.t('canvas.failed') };
    if (load.status === 'loading') return { ...found, progress: load.fraction };

    const style = styleOf(row, variable, load, context);
    const raw = values.get(row.id);
    const value = raw === undefined ? undefined : formatValue(raw, style);
    const range = style.number && rangeOf(load, style.number);
    return { ...found, ...range, value, isUnknown: variable.encoding === 'bits' && value === 'x' };
  },

  drawing(row, context) {
    const variable = variableOf(row, context);
    const load = context.loads.get(row.id);
    if (!variable || load?.status !== 'loaded') return null;
    const known = drawn.get(load);
    const { translations } = context;
    if (known?.row === row && known.translations === translations) return known.drawing;
    const drawing = drawWave({
      ...load,
      width: variable.width,
      height: heightOf(row),
      style: styleOf(row, variable, load, context),
      colour: row.colour,
    });
    drawn.set(load, { row, translations, drawing });
    return drawing;
  },

  renamed: (row, name) => ({ ...row, alias: name === row.path.at(-1) ? null : name }),
};
