import type { Job, Trace } from '../../trace/engine';
import type { Time } from '../../trace/messages';
import type { Bus } from './decoder';
import { Feeder } from './feeder';
import { Recorder } from './recorder';
import { RowStore } from './rowStore';
import { planSampling, widthsOf } from './sampling';
import { Transactions } from './transactions';
import { InvalidBus, resolveBus } from './validation';

/** The slowest decoder takes a few milliseconds for this many, without a JIT. */
const SLICE_SAMPLES = 2048;

/** Of the progress. */
const LOADING_SHARE = 0.3;

/**
 * Decodes a bus in short slices, and yields the same growing `Transactions` after each. Every slice waits for the
 * engine, which lets the screen draw. It throws `InvalidBus`, or `Cancelled` when the job is stopped.
 */
export async function* decodeInSlices(
  trace: Trace,
  bus: Bus,
  { signal, onProgress }: Job = {},
  sliceSamples = SLICE_SAMPLES,
): AsyncGenerator<Transactions, Transactions> {
  const valid = await resolveBus(trace.hierarchy, bus);
  if (Array.isArray(valid)) throw new InvalidBus(valid);
  const { decoder, mapped, params } = valid;
  const { timescale, startTime, endTime } = trace;
  const store = new RowStore(widthsOf(valid));
  const rows = new Recorder(store);
  const sampling = planSampling(valid, store);
  const { query, lines, words } = sampling;
  const feeder = new Feeder(sampling, rows, () => decoder.start({ lines, words, mapped, params, timescale, rows }));
  const transactions = new Transactions(store, decoder, params);

  let job: Job = { signal, onProgress: (loaded) => onProgress?.(LOADING_SHARE * loaded) };
  for (let from: Time | null = startTime; from !== null; job = { signal }) {
    from = feeder.feed(await trace.sample({ ...query, from, limit: sliceSamples }, job), sliceSamples);
    if (from === null) feeder.finish(endTime);
    rows.settle();
    const left = from === null ? 0 : Number(endTime - from) / Number(endTime - startTime);
    onProgress?.(1 - (1 - LOADING_SHARE) * left);
    yield transactions;
  }
  return transactions;
}

/** `decodeInSlices`, for a caller that wants only the end result. */
export async function decodeBus(trace: Trace, bus: Bus, job?: Job): Promise<Transactions> {
  const slices = decodeInSlices(trace, bus, job);
  let slice = await slices.next();
  while (!slice.done) slice = await slices.next();
  return slice.value;
}
