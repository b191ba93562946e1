// Counts as they wait on the device and travel to the collector.
import { customAlphabet } from 'nanoid/non-secure';
import * as z from 'zod';

import { usageEvent, type UsageEvent } from './events';

const batchLimit = 500;

export const newInstallId = customAlphabet('0123456789abcdef', 32);

const stamp = {
  installId: z.string().regex(/^[0-9a-f]{32}$/),
  /** With the ID it names the count, in whichever batch that arrives. */
  sequence: z.int32().nonnegative(),
  appVersion: z.string().regex(/^\d{1,4}(\.\d{1,4}){1,2}$/),
};

const [first, ...rest] = usageEvent.options;
const stampedEvent = z.discriminatedUnion('event', [first.extend(stamp), ...rest.map((event) => event.extend(stamp))]);

export const batchSchema = z.array(stampedEvent).max(batchLimit);
export type Batch = z.infer<typeof batchSchema>;

/** Its `id` is the installation ID. */
export const queueSchema = z.object({ id: stamp.installId, nextSequence: stamp.sequence, batch: batchSchema });
export type UsageQueue = z.infer<typeof queueSchema>;

export const emptyQueue = (id: string): UsageQueue => ({ id, nextSequence: 0, batch: [] });

/** A full queue drops its oldest count. */
export function enqueue({ id, nextSequence, batch }: UsageQueue, event: UsageEvent, appVersion: string): UsageQueue {
  const stamped = { installId: id, ...event, appVersion, sequence: nextSequence };
  return { id, nextSequence: nextSequence + 1, batch: [...batch, stamped].slice(-batchLimit) };
}

/** Keeps what was counted after `sent` left. */
export function withoutSent(queue: UsageQueue, sent: UsageQueue): UsageQueue {
  return { ...queue, batch: queue.batch.filter(({ sequence }) => sequence >= sent.nextSequence) };
}
