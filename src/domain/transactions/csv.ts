import { sumBy } from 'es-toolkit';
import { unparse } from 'papaparse';

import type { Job } from '../../trace/engine';
import type { Time, Timescale } from '../../trace/messages';
import { exactDecimal, unitExponents } from '../../trace/time';
import { inSlices } from '../inSlices';
import type { Entry, Merged } from './merged';
import { prefixed, type Words } from './words';

export const csvColumns = [
  'startNs',
  'endNs',
  'decoder',
  'type',
  'address',
  'data',
  'text',
  'status',
  'reason',
] as const;

export interface CsvStyle {
  /** One for each of `csvColumns`. */
  headings: string[];
  words: Words;
  timescale: Timescale;
}

/** Without it, Excel reads the file in the system's old encoding. */
const byteOrderMark = '\ufeff';

const formulaStart = /^[=+\-@\t\r]/;

function cellsOf({ source, row }: Entry, { words, timescale }: CsvStyle): (string | undefined)[] {
  const { transactions } = source.timeline;
  const inNanoseconds = (time: Time): string =>
    exactDecimal(time * BigInt(timescale.factor), timescale.exponent - unitExponents.ns);
  const address = transactions.address(row);
  const reason = transactions.reason(row);
  return [
    inNanoseconds(transactions.start(row)),
    inNanoseconds(transactions.end(row)),
    source.name,
    words[transactions.kind(row)],
    address && prefixed(address),
    transactions.data(row).map(prefixed).join(' '),
    transactions.text(row),
    words[transactions.status(row)],
    reason && words[reason],
  ];
}

/** The entries as a UTF-8 file that a spreadsheet opens without running or converting anything. */
export async function toCsv(entries: Merged, style: CsvStyle, job?: Job): Promise<Uint8Array> {
  const utf8 = new TextEncoder();
  const linesOf = (rows: unknown[][]): string => `${unparse(rows, { escapeFormulae: formulaStart })}\r\n`;
  const chunks = [utf8.encode(byteOrderMark + linesOf([style.headings]))];
  const write = (from: number, to: number): void =>
    void chunks.push(utf8.encode(linesOf(entries.slice(from, to).map((entry) => cellsOf(entry, style)))));
  await inSlices(0, entries.count, write, job);

  const file = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let filled = 0;
  const copy = (from: number, to: number): void => {
    for (const chunk of chunks.slice(from, to)) {
      file.set(chunk, filled);
      filled += chunk.length;
    }
  };
  await inSlices(0, chunks.length, copy, { signal: job?.signal });
  return file;
}
