import { lastingCaveat } from '../../domain/session/arrange';
import { baseFormats, type SignalRow } from '../../domain/session/model';
import type { ViewerContext } from '../commands/command';
import type { MenuItem } from '../screens';
import { restyle, selectedSignals, selectedVariables } from './selection';

type Format = Partial<Pick<SignalRow, 'format' | 'enumerated' | 'enumFilterId'>>;

/** A curve that is given a format becomes a bus again. */
export function setFormat(context: ViewerContext, rows: SignalRow[], format: Format): void {
  restyle(context, context.app.t('rows.format'), rows, ({ caveat }) => ({
    analog: 'off',
    enumerated: false,
    enumFilterId: null,
    caveat: lastingCaveat(caveat),
    ...format,
  }));
}

export function baseItems(context: ViewerContext): MenuItem[] {
  const rows = selectedSignals(context);
  return baseFormats.map((format) => ({
    title: context.app.t(`settings.formats.${format}`),
    checked: rows.every((row) => row.format === format && !row.enumerated && row.analog === 'off'),
    run: () => setFormat(context, rows, { format }),
  }));
}

export function enumItems(context: ViewerContext): MenuItem[] {
  const { t } = context.app;
  const rows = selectedVariables(context).flatMap(({ row, variable }) => (variable.enumTable === null ? [] : row));
  const disabled = rows.length === 0;
  return [
    {
      title: t('rows.enum'),
      detail: disabled ? t('rows.noEnumTable') : undefined,
      disabled,
      checked: !disabled && rows.every((row) => row.enumerated && !row.enumFilterId && row.analog === 'off'),
      run: () => setFormat(context, rows, { enumerated: true }),
    },
  ];
}

export function bitItems(context: ViewerContext): MenuItem[] {
  const rows = selectedVariables(context).flatMap(({ row, variable }) => (variable.encoding === 'bits' ? row : []));
  if (rows.length === 0) return [];
  return (['inverted', 'reversed'] as const).map((field) => {
    const title = context.app.t(`rows.${field}`);
    const checked = rows.every((row) => row[field]);
    return { title, checked, run: () => restyle(context, title, rows, () => ({ [field]: !checked })) };
  });
}
