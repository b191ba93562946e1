import { noop } from 'es-toolkit/function';

import { Cancelled, type Job, type Trace } from '../../trace/engine';
import type { SamplePage, Time } from '../../trace/messages';
import { partOf } from '../progress';
import type { Bus } from './decoder';
import { Feeder } from './feeder';
import { Recorder } from './recorder';
import { RowStore } from './rowStore';
import { planSampling, widthsOf } from './sampling';
import { Transactions } from './transactions';
import { InvalidBus, resolveBus } from './validation';

/** The slowest decoder takes a few milliseconds for this many, without a JIT. */
const usualSliceRuns = 3072;

/** A run can take any number of steps. A slice whose runs average more than this ends early. */
const stepsPerRun = 2;

/** Of the progress. */
const loadingShare = 0.3;

/**
 * Decodes a bus in short slices, and yields the same growing `Transactions` after each. Every slice waits for the
 * engine, which lets the screen draw. It throws `InvalidBus`, or `Cancelled` when the job is stopped.
 */
export async function* decodeInSlices(
  trace: Trace,
  bus: Bus,
  { signal, onProgress }: Job = {},
  sliceRuns = usualSliceRuns,
): AsyncGenerator<Transactions, Transactions> {
  const valid = await resolveBus(trace.hierarchy, bus);
  if (Array.isArray(valid)) throw new InvalidBus(valid);
  const { decoder, mapped, params } = valid;
  const { timescale, startTime, endTime, gaps } = trace;
  const store = new RowStore(widthsOf(valid));
  const rows = new Recorder(store);
  const sampling = planSampling(valid, store);
  const { query, lines, words } = sampling;
  const feeder = new Feeder(sampling, rows, gaps, () =>
    decoder.start({ lines, words, mapped, params, timescale, rows }),
  );
  const transactions = new Transactions(store, decoder, params);

  function pageFrom(from: Time | null, job: Job = { signal }): Promise<SamplePage> | null {
    const page = from === null ? null : trace.sample({ ...query, from, limit: sliceRuns }, job);
    // A page that is asked for ahead may never be awaited.
    page?.catch(noop);
    return page;
  }

  let coming = pageFrom(startTime, partOf({ signal, onProgress }, 0, loadingShare));
  while (coming) {
    const page = await coming;
    if (signal?.aborted) throw new Cancelled();
    // The engine has its own thread, so it samples the next page while this one is decoded.
    coming = pageFrom(page.next);
    const reached = feeder.feed(page, stepsPerRun * sliceRuns);
    if (reached !== page.next) coming = pageFrom(reached);
    if (reached === null) feeder.finish(endTime);
    rows.settle();
    const left = reached === null ? 0 : Number(endTime - reached) / Number(endTime - startTime);
    onProgress?.(1 - (1 - loadingShare) * left);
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
