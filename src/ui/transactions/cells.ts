import type { TFunction } from 'i18next';

import type { Status } from '../../domain/decoders';
import { inFours } from '../../domain/formats/bases';
import type { Entry } from '../../domain/transactions/merged';
import type { Timescale } from '../../trace/messages';
import { formatTime } from '../../trace/time';
import type { Tone } from '../theme/palette';

export const columns = ['time', 'decoder', 'type', 'address', 'data', 'status'] as const;

export type Cells = Record<(typeof columns)[number], string>;

export const statusTones: Record<Status, Tone> = { ok: 'success', error: 'danger', unanswered: 'warning' };

export function cellsOf({ source, row }: Entry, timescale: Timescale, t: TFunction): Cells {
  const { transactions } = source.timeline;
  return {
    time: formatTime(transactions.start(row), timescale),
    decoder: source.name,
    type: t(`transactions.codes.${transactions.kind(row)}`),
    address: inFours(transactions.address(row) ?? ''),
    data: [...transactions.data(row).map(inFours), transactions.text(row)].filter(Boolean).join(' '),
    status: t(`transactions.codes.${transactions.reason(row) ?? transactions.status(row)}`),
  };
}
