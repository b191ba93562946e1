import { isEqual } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { waveRowHeight } from '../../../domain/scene/waves/look';
import type { Drawing } from '../../../domain/scene/drawing';
import type { DecoderRow } from '../../../domain/session/model';
import { drawOverlay } from '../../../domain/transactions/overlay';
import type { Timeline } from '../../../domain/transactions/timeline';
import { outcomeOf } from '../../../domain/transactions/words';
import { windowAround, type DataWindow } from '../../../domain/viewport/window';
import type { Time } from '../../../trace/messages';
import { joinPath } from '../../../trace/paths';
import type { Decoding } from '../../decoders/scheduler';
import { paramTitle, wordsOf } from '../../decoders/words';
import { describeError } from '../../errors';
import type { Caption, RowKind } from './kind';

const drawn = new WeakMap<Decoding, { window: DataWindow; drawing: Drawing }>();

function problemOf(t: TFunction, { error, problems }: Extract<Decoding, { status: 'failed' }>): string {
  if (problems.length === 0) return describeError(t, error);
  if (problems.some(({ code }) => code === 'unknownProtocol')) return t('transactions.notAvailable');
  const missing = problems.flatMap((problem) => (problem.code === 'missingSignal' ? joinPath(problem.path) : []));
  if (missing.length > 0) return t('transactions.missingSignal', { count: missing.length, names: missing.join(', ') });
  return t('transactions.invalid', { names: problems.map(({ field }) => paramTitle(t, field)).join(', ') });
}

function valueAt(t: TFunction, timeline: Timeline, time: Time | null): Partial<Caption> {
  const row = time === null ? null : timeline.rowAt(time);
  if (row === null) return {};
  const { transactions } = timeline;
  const label = transactions.label(row);
  if (transactions.status(row) === 'ok') return { value: label };
  return { value: `${label} ${outcomeOf(transactions, row, wordsOf(t))}`, isUnknown: true };
}

export const decoder: RowKind<DecoderRow> = {
  height: () => waveRowHeight,
  renamed: (row, name) => ({ ...row, name }),

  caption(row, { app: { t }, tab, decodings }) {
    const { name } = row;
    const decoding = decodings.get(row);
    if (!decoding) return { name };
    if (decoding.status === 'failed') return { name, problem: problemOf(t, decoding) };
    if (decoding.timeline?.count) return { name, ...valueAt(t, decoding.timeline, tab.view.cursorA) };
    return decoding.status === 'done'
      ? { name, problem: t('transactions.none') }
      : { name, progress: decoding.fraction };
  },

  drawing(row, { app, sight, decodings }) {
    const decoding = decodings.get(row);
    if (!sight || !decoding?.timeline) return null;
    const window = windowAround(sight.viewport, sight.width);
    const known = drawn.get(decoding);
    if (known && isEqual(known.window, window)) return known.drawing;
    const drawing = drawOverlay(decoding.timeline, window, wordsOf(app.t));
    drawn.set(decoding, { window, drawing });
    return drawing;
  },
};
