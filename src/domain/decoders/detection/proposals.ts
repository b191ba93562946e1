// Puts the signals of a scope together into buses, by their names alone.
import { groupBy, intersection, isSubset, minBy, partition, sortBy, union } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import type { Path, Variable } from '../../../trace/messages';
import type { Decoder } from '../decoder';
import { findClockAndReset } from './clocking';
import { type Direction, foreignRole, otherHalvesOf, spellStem, stemOfHalf, wordsOf } from './names';
import type { Match, Survey } from './survey';

export interface Proposal {
  decoder: Decoder;
  scope: Path;
  stem: string[];
  mapped: Record<string, Variable>;
  select: Variable | undefined;
}

interface Group {
  stem: string[];
  matches: Record<string, Match>;
}

/** The wire itself is best, and an input shows what is on it, while an output shows only one driver. */
const directionOrder: Record<Direction, number> = { none: 0, in: 1, out: 2 };

export async function proposalsIn(survey: Survey, scope: Path): Promise<Proposal[]> {
  const own = await survey.matchesIn(scope);
  const whole = await assemble(survey, scope, own);
  const proposals = whole.length > 0 ? whole : await joinHalves(survey, scope, own);
  const { notIn = [] } = survey.decoder.detection;
  return proposals.filter(({ stem }) => intersection([...stem, ...wordsOf(scope.at(-1) ?? '')], notIn).length === 0);
}

/** A bus of two records belongs to the scope that holds both. */
async function joinHalves(survey: Survey, record: Path, own: Match[]): Promise<Proposal[]> {
  const [scope, name = ''] = [record.slice(0, -1), record.at(-1)];
  for (const otherName of otherHalvesOf(name)) {
    const other = await survey.matchesIn([...scope, otherName]);
    if (other.length === 0) continue;
    const proposals = await assemble(survey, record, [...own, ...other]);
    return proposals.map((proposal) => ({ ...proposal, scope, stem: [...stemOfHalf(name), ...proposal.stem] }));
  }
  return [];
}

async function assemble(survey: Survey, scope: Path, matches: Match[]): Promise<Proposal[]> {
  const { decoder } = survey;
  const groups = groupsOf(survey, matches);
  const proposals: Proposal[] = [];
  for (const group of groups) {
    const clocking = await findClockAndReset(survey, scope, group.stem);
    for (const select of selectsOf(decoder, group, groups, matches)) {
      const all = { ...clocking, ...group.matches, ...(select && { [select.role]: select }) };
      const stem = select ? stemWith(select, group, groups) : group.stem;
      const mapped = mapValues(all, ({ variable }) => variable);
      proposals.push({ decoder, scope, stem, mapped, select: select?.variable });
    }
  }
  return proposals;
}

/** A slave may have a full set of signals too, and then that bus has the select line's stem already. */
function stemWith(select: Match, group: Group, groups: Group[]): string[] {
  const stem = union(group.stem, select.stem);
  return groups.some((other) => other !== group && spellStem(other.stem) === spellStem(stem))
    ? [...stem, select.role]
    : stem;
}

function selectRoleOf({ roles }: Decoder): string | undefined {
  return Object.entries(roles).find(([, role]) => role.use === 'line' && role.selects)?.[0];
}

function groupsOf(survey: Survey, matches: Match[]): Group[] {
  return Object.values(groupBy(matches, ({ stem }) => ` ${spellStem(stem)}`)).flatMap((namesakes) => {
    const assigned = namesakes.some(({ role }) => role === foreignRole) ? null : assignRoles(survey.decoder, namesakes);
    const isAnchored = assigned && Object.values(assigned).some((match) => survey.isAnchor(match));
    return isAnchored ? { stem: namesakes[0]!.stem, matches: assigned } : [];
  });
}

/** Leaves out the clock, reset and select line, which need not share the stem. Null if a required role stays empty. */
function assignRoles(decoder: Decoder, matches: Match[]): Record<string, Match> | null {
  const keys = matches.filter(({ role }) => role === decoder.detection.keys[0]);
  const keyDirection = minBy(keys, ({ direction }) => directionOrder[direction])?.direction;
  const selectRole = selectRoleOf(decoder);
  const assigned: Record<string, Match> = {};
  // Of `dat_i` and `dat_o`, the first role takes the one that goes the way of the requests, and leaves the other.
  let free = sortBy(matches, ['rank', ({ direction }) => Number(direction !== keyDirection)]);
  for (const [name, { use, required }] of Object.entries(decoder.roles)) {
    if (use === 'clock' || use === 'reset' || name === selectRole) continue;
    const match = free.find(({ role }) => role === name);
    if (match) assigned[name] = match;
    else if (required) return null;
    free = free.filter(({ variable }) => variable !== match?.variable);
  }
  return assigned;
}

/** A select line serves the buses whose stem it repeats or, if there is none, those that have no select of their own. */
function selectsOf(decoder: Decoder, group: Group, groups: Group[], matches: Match[]): (Match | undefined)[] {
  const selectRole = selectRoleOf(decoder);
  if (!selectRole) return [undefined];
  const [own, others] = partition(
    matches.filter(({ role }) => role === selectRole),
    ({ stem }) => isSubset(stem, group.stem),
  );
  const strays = others.filter(({ stem }) => !groups.some((other) => isSubset(stem, other.stem)));
  const selects = own.length > 0 ? own : strays;
  const goesWithout =
    !decoder.roles[selectRole]!.required && (selects.length === 0 || decoder.detection.alsoUnselected);
  return goesWithout ? [undefined, ...selects] : selects;
}
