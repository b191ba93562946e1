// Lets a decoder look at the start of a proposed bus's traffic.
import type { Job, Trace } from '../../../trace/engine';
import type { SamplePage, Time } from '../../../trace/messages';
import { decodeInSlices } from '../decode';
import type { Bus, Candidate, Sample } from '../decoder';
import { timeOf } from '../eras';
import { RowStore } from '../rowStore';
import { planSampling, type Sampling, widthsOf } from '../sampling';
import type { Transactions } from '../transactions';
import type { Proposal } from './proposals';

const enoughSamples = 2048;
const enoughRows = 64;

/** A page of an idle bus is empty. */
const mostPages = 32;

export function candidateOf(trace: Trace, { decoder, mapped }: Proposal, bus: Bus, job: Job): Candidate<string> {
  const valid = { decoder, mapped, params: decoder.params.parse({}) };
  const { lines, query } = planSampling(valid, new RowStore(widthsOf(valid)));
  return {
    lines,
    mapped,
    timescale: trace.timescale,
    firstSamples: () => firstSamples(trace, { ...query, words: [] }, job),
    firstRows: (params) => firstRows(trace, { ...bus, params }, job),
  };
}

async function firstSamples(trace: Trace, query: Sampling['query'], job: Job): Promise<Sample[]> {
  const samples: Sample[] = [];
  let from: Time | null = trace.startTime;
  for (let pages = 0; from !== null && pages < mostPages && samples.length < enoughSamples; pages++) {
    const page: SamplePage = await trace.sample({ ...query, from, limit: enoughSamples - samples.length }, job);
    const eraStart = Number(timeOf(page.era, 0) - trace.startTime);
    page.counts.forEach((count, run) => {
      const [high, unknown, before] = [page.high[run]!, page.unknown[run]!, samples.at(-1)];
      const changed = before ? (high ^ before.high) & ~(unknown | before.unknown) : 0;
      samples.push({ time: eraStart + page.offsets[run]!, count, high, unknown, changed });
    });
    from = page.next;
  }
  return samples;
}

async function firstRows(trace: Trace, bus: Bus, job: Job): Promise<Transactions> {
  const slices = decodeInSlices(trace, bus, job);
  for (let pages = 1; ; pages++) {
    const { value: transactions, done } = await slices.next();
    if (done || pages === mostPages || transactions.count >= enoughRows) return transactions;
  }
}
