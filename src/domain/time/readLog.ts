// Picks the time and the paths out of a simulator's message.
import type { Path } from '../../trace/messages';
import { asMeant } from '../typing';
import { readTime, type Timeline, type TimeReading } from './readTime';

export type MomentReading = TimeReading & {
  /** Set if the text is a log's: its time as written there, and the paths that it names. */
  log?: { stamp: string; paths: Path[] };
};

interface Stamp {
  text: string;
  start: number;
  end: number;
}

/** Some screenfuls. What lies beyond is not read. */
const longestLog = 20_000;
const mostPaths = 16;
const deepestPath = 64;

const numberPattern = String.raw`\d[\d,_]{0,40}(?:\.\d{1,20})?(?:e[+-]?\d{1,3})?`;
const withUnit = String.raw`${numberPattern} ?(?:[fpnuμm]s|sec)\b`;
const timePattern = String.raw`${withUnit}|${numberPattern}(?: ?s)?(?![\w']|[.:-]\d)`;

/** Surest first. A number counts only where one of these frames it, so line numbers and data never do. */
const stampPatterns = [
  [
    String.raw`@ ?(${timePattern}) ?:`, // UVM, GHDL
    String.raw`(?<!(?:cpu|elapsed|wall|real|run) )\btime: ?(${timePattern})`, // Icarus, Questa
    String.raw`called at (\d+) \(`, // Icarus
    String.raw`\[ ?(${timePattern}) ?\] [%-](?=[a-z])`, // Verilator
    String.raw`(?<![\w.])(${withUnit}) (?=debug|info|warning|error|critical)`, // cocotb
  ],
  [String.raw`(?:@|\bat) ?(${withUnit})`, String.raw`\b(?:time ?=?|t ?=) ?(${timePattern})`],
  [String.raw`(?<!\S)\[ ?(${timePattern}) ?\]`, String.raw`^@ ?(${timePattern}) \S+ `],
  [String.raw`(?<![\w.,-])(${withUnit})`],
].map((patterns) => new RegExp(patterns.join('|'), 'gi'));

const severityPattern = /(?:\((?:assertion|report) |\b(?:uvm_)?)(?:error|fatal|critical|fail(?:ed|ure)?)\b/i;
const filePattern = /\.(?:s?vh?|svp|vhdl?|py|cc?|cpp|log)(?:$|[:(])/i;

/** Without colours, whose escape character a clipboard may drop, and what mail and transcripts put before a line. */
function plain(text: string): string {
  return asMeant(text.slice(0, longestLog))
    .replace(/(?:\^\[)?\[[\d;]*[mK](?!s?\])/g, '')
    .replace(/\p{Cc}/gu, '')
    .split(/\s+/)
    .filter((word) => !/^[#>|]*$/.test(word))
    .join(' ');
}

function stampsIn(text: string): Stamp[] {
  const matches = stampPatterns.map((pattern) => [...text.matchAll(pattern)]).find(({ length }) => length > 0) ?? [];
  return matches.map((match) => ({
    text: match.slice(1).join(''),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Of several messages, the first failure. Its time stands right before the severity, or somewhere after it. */
function failureIn(text: string): { stamp: string; message: string } | null {
  const stamps = stampsIn(text);
  const severity = Math.max(text.search(severityPattern), 0);
  const stamp = stamps.find(({ end }) => end + 1 >= severity) ?? stamps.at(-1);
  if (!stamp) return null;
  const next = stamps[stamps.indexOf(stamp) + 1];
  const start = stamp === stamps[0] ? 0 : Math.min(severity, stamp.start);
  return { stamp: stamp.text, message: text.slice(start, next?.start) };
}

/** Such as `tb.dut`, Questa's `/tb/dut`, VHDL's `:tb:dut:` and GHDL's `.tb(sim).dut@fifo(rtl)`. */
function pathsIn(message: string): Path[] {
  const words = message.split(/[ ,;'"=]+/);
  const isPath = (word: string, at: number): boolean =>
    !filePattern.test(word) && (/[./:][a-z_]/i.test(word) || /^(scope:|in)$/i.test(words[at - 1] ?? ''));
  return words
    .filter(isPath)
    .slice(0, mostPaths)
    .map((word) => word.replace(/^cocotb\.|@\w+|\([a-z]\w*\)/gi, ''))
    .map((word) => word.match(/[\w$]+(?:[[(]\d+[\])])*/g)?.slice(0, deepestPath) ?? []);
}

/** Reads a typed time or a pasted message. A log's bare number counts steps of the timescale, as simulators print it. */
export function readMoment(text: string, timeline: Timeline): MomentReading {
  const typed = readTime(text, timeline);
  const failure = 'problem' in typed && typed.problem === 'notATime' && failureIn(plain(text));
  if (!failure) return typed;
  const { stamp, message } = failure;
  return { ...readTime(`#${stamp}`, timeline), log: { stamp, paths: pathsIn(message) } };
}
