// The text of a signal's line: `+{alias} #{title} (3)a.bus[7:0] a.flag` and its simpler forms.
import { chunk } from 'es-toolkit';

import { firstWord } from '../lines';
import { hasAny } from './flags';
import type { Member, SignalLine } from './saveFile';

type SignalText = Pick<SignalLine, 'members' | 'title' | 'alias' | 'shifted'>;

/** Parts `{two words} rest` or `word rest`. */
function firstLabel(text: string): [label: string, rest: string] {
  const end = text.startsWith('{') ? text.search(/\}(\s|$)/) : -1;
  return end < 0 ? firstWord(text) : [text.slice(1, end), text.slice(end + 1).trim()];
}

/** An extended identifier of VHDL, such as `\Odd Name\`, stays within one word. */
const wordsOf = (text: string): string[] => text.match(/(?:[^\s\\]+|\\[^\\]*\\(?=[.[\s]|$)|\\)+/g) ?? [];

function readMember(text: string, inverted = false): Member {
  const [select = '', place] = /^\((\d+)\)/.exec(text) ?? [];
  return { name: text.slice(select.length), place: place ? Number(place) : null, inverted };
}

function readMembers(text: string): Omit<SignalText, 'alias'> {
  if (!/^[#:]/.test(text)) return { title: null, members: [readMember(text)], shifted: false };
  const [title, rest] = firstLabel(text.slice(1));
  if (text.startsWith('#')) return { title, members: wordsOf(rest).map((word) => readMember(word)), shifted: false };
  const triples = chunk(wordsOf(rest), 3);
  return {
    title,
    members: triples.map(([name = '', , flags]) => readMember(name, hasAny(BigInt(`0x${flags}`), 'inverted'))),
    shifted: triples.some(([, shift]) => Number(shift) !== 0),
  };
}

export function readSignalText(line: string): SignalText {
  const [alias, rest] = line.startsWith('+') ? firstLabel(line.slice(1)) : [null, line];
  return { alias: alias || null, ...readMembers(rest) };
}
