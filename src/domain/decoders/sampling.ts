// Gives each role its place in a sample.
import type { SampleQuery } from '../../trace/messages';
import type { RowStore, Widths } from './rowStore';
import type { ValidBus } from './validation';

export interface Sampling {
  query: Pick<SampleQuery, 'clock' | 'lines' | 'words'>;
  /** As in `Wiring`. */
  lines: Record<string, number>;
  words: Record<string, number>;
  /** The numbers that a sample's words take. */
  stride: number;
  /** Masks of lines. */
  alwaysHigh: number;
  resets: number;
  activeLowResets: number;
}

export function widthsOf({ decoder, mapped, params }: ValidBus): Widths {
  const roles = Object.entries(decoder.roles);
  const widest = (use: 'address' | 'data'): number =>
    Math.max(...roles.map(([name, role]) => (role.use === use ? (mapped[name]?.width ?? 0) : 0)));
  return decoder.widths?.(params) ?? { address: widest('address'), data: [widest('data')] };
}

export function planSampling({ decoder, mapped }: ValidBus, store: RowStore): Sampling {
  const query: Sampling['query'] = { clock: null, lines: [], words: [] };
  const plan: Sampling = { query, lines: {}, words: {}, stride: 0, alwaysHigh: 0, resets: 0, activeLowResets: 0 };
  let shift = 0;
  for (const [name, role] of Object.entries(decoder.roles)) {
    const signal = mapped[name]?.signal;
    if (role.use === 'line') {
      plan.lines[name] = ((1 << role.maxWidth) - 1) << shift;
      if (signal !== undefined) query.lines.push({ signal, shift, pulledUp: role.pulledUp ?? false });
      else if (role.highIfUnmapped) plan.alwaysHigh |= 1 << shift;
      shift += role.maxWidth;
    } else if (signal === undefined || role.use === 'unread') {
      continue;
    } else if (role.use === 'reset') {
      plan.resets |= 1 << shift;
      if (!role.activeHigh) plan.activeLowResets |= 1 << shift;
      query.lines.push({ signal, shift: shift++, pulledUp: false });
    } else if (role.use === 'clock') {
      query.clock = signal;
    } else {
      const { lanes } = role.use === 'address' ? store.address : store.data[0]!;
      plan.words[name] = plan.stride;
      plan.stride += 1 + lanes;
      query.words.push({ signal, lanes });
    }
  }
  return plan;
}
