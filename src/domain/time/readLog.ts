// Picks the time and the paths out of a simulator's message.
import type { Path } from '../../trace/messages';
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
const LONGEST_LOG = 20_000;
const MOST_PATHS = 16;
const DEEPEST_PATH = 64;

const NUMBER = String.raw`\d[\d,_]{0,40}(?:\.\d{1,20})?(?:e[+-]?\d{1,3})?`;
const WITH_UNIT = String.raw`${NUMBER} ?(?:[fpnuμm]s|sec)\b`;
const TIME = String.raw`${WITH_UNIT}|${NUMBER}(?: ?s)?(?![\w']|[.:-]\d)`;

/** Surest first. A number counts only where one of these frames it, so line numbers and data never do. */
const STAMPS = [
  [
    String.raw`@ ?(${TIME}) ?:`, // UVM, GHDL
    String.raw`(?<!(?:cpu|elapsed|wall|real|run) )\btime: ?(${TIME})`, // Icarus, Questa
    String.raw`called at (\d+) \(`, // Icarus
    String.raw`\[ ?(${TIME}) ?\] [%-](?=[a-z])`, // Verilator
    String.raw`(?<![\w.])(${WITH_UNIT}) (?=debug|info|warning|error|critical)`, // cocotb
  ],
  [String.raw`(?:@|\bat) ?(${WITH_UNIT})`, String.raw`\b(?:time ?=?|t ?=) ?(${TIME})`],
  [String.raw`(?<!\S)\[ ?(${TIME}) ?\]`, String.raw`^@ ?(${TIME}) \S+ `],
  [String.raw`(?<![\w.,-])(${WITH_UNIT})`],
].map((patterns) => new RegExp(patterns.join('|'), 'gi'));

const SEVERITY = /(?:\((?:assertion|report) |\b(?:uvm_)?)(?:error|fatal|critical|fail(?:ed|ure)?)\b/i;
const FILE = /\.(?:s?vh?|svp|vhdl?|py|cc?|cpp|log)(?:$|[:(])/i;

/** Without colours, whose escape character a clipboard may drop, and what mail and transcripts put before a line. */
function plain(text: string): string {
  return text
    .slice(0, LONGEST_LOG)
    .normalize('NFKC')
    .replace(/(?:\^\[)?\[[\d;]*[mK](?!s?\])/g, '')
    .replace(/(?!\s)[\p{Cc}\p{Cf}]/gu, '')
    .split(/\s+/)
    .filter((word) => !/^[#>|]*$/.test(word))
    .join(' ');
}

function stampsIn(text: string): Stamp[] {
  const matches = STAMPS.map((pattern) => [...text.matchAll(pattern)]).find(({ length }) => length > 0) ?? [];
  return matches.map((match) => ({
    text: match.slice(1).join(''),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Of several messages, the first failure. Its time stands right before the severity, or somewhere after it. */
function failureIn(text: string): { stamp: string; message: string } | null {
  const stamps = stampsIn(text);
  const severity = Math.max(text.search(SEVERITY), 0);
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
    !FILE.test(word) && (/[./:][a-z_]/i.test(word) || /^(scope:|in)$/i.test(words[at - 1] ?? ''));
  return words
    .filter(isPath)
    .slice(0, MOST_PATHS)
    .map((word) => word.replace(/^cocotb\.|@\w+|\([a-z]\w*\)/gi, ''))
    .map((word) => word.match(/[\w$]+(?:[[(]\d+[\])])*/g)?.slice(0, DEEPEST_PATH) ?? []);
}

/** Reads a typed time or a pasted message. A log's bare number counts steps of the timescale, as simulators print it. */
export function readMoment(text: string, timeline: Timeline): MomentReading {
  const typed = readTime(text, timeline);
  const failure = 'problem' in typed && typed.problem === 'notATime' && failureIn(plain(text));
  if (!failure) return typed;
  const { stamp, message } = failure;
  return { ...readTime(`#${stamp}`, timeline), log: { stamp, paths: pathsIn(message) } };
}
