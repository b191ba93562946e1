import type { Variable } from '../../trace/messages';
import type { Translation } from '../filters/translation';
import type { SignalRow } from '../session/model';
import { numberStyleOf } from './analog';
import type { ValueStyle } from './value';

/** `labels` are those of the variable's own enum table. */
export function styleOf(
  row: SignalRow,
  variable: Pick<Variable, 'encoding' | 'width'>,
  { labels }: Pick<ValueStyle, 'labels'>,
  { translations }: { translations: ReadonlyMap<string, Translation> },
): ValueStyle {
  return {
    encoding: variable.encoding,
    format: row.format,
    labels: row.enumerated && !row.enumFilterId ? labels : undefined,
    translation: translations.get(row.enumFilterId ?? ''),
    number: numberStyleOf(row, variable),
  };
}
