// Reads a signal's name as words: some name a role, some a direction, and the rest, its stem, name the bus.
import { memoize } from 'es-toolkit/function';

import type { Decoder } from '../decoder';

/** In place of a role, for a name that belongs to a related protocol. */
export const foreignRole = '';

export type Direction = 'none' | 'in' | 'out';

export interface Reading {
  role: string;
  /** The name's place among the role's usual ones. */
  rank: number;
  stem: string[];
  direction: Direction;
  /** More than a number follows the role, as in `tx_busy`. */
  isQualified: boolean;
}

const directions = new Map<string, Direction>([
  ['i', 'in'],
  ['in', 'in'],
  ['o', 'out'],
  ['out', 'out'],
]);

/** Chisel and SpinalHDL add the first three. */
const fillers = new Set(['io', 'bits', 'payload', 'pad', 'pin', 'line', 'serial']);

/** After a role, these mark a module's own copy of a signal, as in `psel_q`. */
const copies = new Set(['reg', 'q', 'qq', 'ff', 'next', 'nxt', 'prev', 'last', 'dly', 'delayed', 'active']);

const mostRoleWords = 3;

export const isNumber = (word: string): boolean => /^\d/.test(word);

export function wordsOf(name: string): string[] {
  const spaced = name
    .replace(/#$/, ' n')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/(\d+)(?![a-z\d])/gi, ' $1');
  return (spaced.toLowerCase().match(/[a-z\d]+/g) ?? []).filter((word) => !fillers.has(word));
}

const rolesByName = memoize(({ roles, detection }: Decoder) => {
  const usual = Object.entries(roles).map(([role, { names }]) => ({
    role,
    names: names.includes(role) ? names : [role, ...names],
  }));
  const byName = new Map<string, Pick<Reading, 'role' | 'rank'>[]>();
  for (const { role, names } of [...usual, { role: foreignRole, names: detection.foreign ?? [] }]) {
    [...new Set(names.map((name) => name.replaceAll('_', '')))].forEach((name, rank) => {
      byName.set(name, [...(byName.get(name) ?? []), { role, rank }]);
    });
  }
  return byName;
});

/** Only the longest fit counts, so `rst_n` is never `rst`. Of equally many words, the last do. */
export function readName(decoder: Decoder, name: string): Reading[] {
  const words = wordsOf(name);
  if (copies.has(words.at(-1) ?? '')) return [];
  for (let length = mostRoleWords; length > 0; length--) {
    for (let end = words.length; end >= length; end--) {
      const fits = rolesByName(decoder).get(words.slice(end - length, end).join(''));
      if (fits) return fits.map((fit) => ({ ...fit, ...readRest(words.slice(0, end - length), words.slice(end)) }));
    }
  }
  return [];
}

function readRest(before: string[], after: string[]): Omit<Reading, 'role' | 'rank'> {
  const words = [...before, ...after];
  // Only one word is the direction: `in_awvalid_i` belongs to the bus `in`.
  const marks = words.filter((word) => directions.has(word));
  const mark = marks.find((word) => word.length === 1) ?? marks.at(-1) ?? '';
  const namesBus = mark.length > 1 && !after.includes(mark) && before.length > 0;
  return {
    stem: namesBus ? words : words.filter((word) => word !== mark),
    direction: directions.get(mark) ?? 'none',
    isQualified: after.some((word) => word !== mark && !isNumber(word)),
  };
}

export function spellStem(stem: string[]): string {
  return stem.map((word, index) => (index === 0 || isNumber(word) ? word : `_${word}`)).join('');
}

const halves = [
  ['m2s', 's2m'],
  ['mosi', 'miso'],
  ['req', 'rsp'],
  ['req', 'resp'],
  ['out', 'in'],
  ['o', 'i'],
].flatMap(([one, other]) => [[one!, other!] as const, [other!, one!] as const]);

/** The words of a record's name that its other half shares. */
export function stemOfHalf(record: string): string[] {
  return wordsOf(record).filter((word) => !halves.some(([half]) => half === word));
}

/** A bus is often two records, one for each direction. These are the names that the other one may have. */
export function otherHalvesOf(record: string): string[] {
  const swapped = (name: string): string[] =>
    halves.map(([one, other]) =>
      name.replace(new RegExp(`${one}$|(^|_)${one}(?=_)`, 'i'), (found, separator = '') => {
        return separator + (found === found.toLowerCase() ? other : other.toUpperCase());
      }),
    );
  // Twice, for `bus_req_o` and `bus_rsp_i`.
  const once = new Set(swapped(record));
  return [...new Set([...once, ...[...once].flatMap(swapped)])].filter((name) => name !== record);
}
