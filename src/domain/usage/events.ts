// All that can be counted. The app, its Settings screen and the collector share this list, and it has no free text.
// A released entry stays on it, since devices may still hold and send it.
import * as z from 'zod';

const counted = <Name extends string>(name: Name) => z.strictObject({ event: z.literal(name) });

export const usageEvent = z.discriminatedUnion('event', [
  counted('trace_opened').extend({ format: z.enum(['vcd', 'fst', 'ghw', 'lxt', 'lxt2']) }),
  counted('sample_opened'),
  counted('decoder_added').extend({
    protocol: z.enum(['uart', 'spi', 'i2c', 'axi4lite', 'apb', 'ahblite', 'wishbone', 'riscv']),
  }),
  counted('note_added').extend({ kind: z.enum(['callout', 'arrow', 'band']) }),
  counted('gtkwave_imported'),
  counted('shared').extend({ kind: z.enum(['waveform', 'report', 'picture', 'gtkwave', 'transactions']) }),
  counted('findings_opened'),
  counted('runs_compared'),
]);
export type UsageEvent = z.infer<typeof usageEvent>;

/** A session can name any protocol. One that is not on the list is not counted. */
export type Countable = UsageEvent | { event: 'decoder_added'; protocol: string };

export const eventNames = usageEvent.options.map(({ shape }) => shape.event.value);
