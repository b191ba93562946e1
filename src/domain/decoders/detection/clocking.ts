// A bus's clock and reset often lack its prefix, and may lie in an enclosing scope.
import { difference, intersection, sortBy } from 'es-toolkit/array';

import type { Path } from '../../../trace/messages';
import type { Match, Survey } from './survey';

/** Words that tie a clock or reset to no part of the design. */
const generalWords = [
  'sys',
  'system',
  'core',
  'main',
  'bus',
  'soc',
  'top',
  'tb',
  'sync',
  'axi',
  'axil',
  'ahb',
  'apb',
  'wb',
];

/** Words for a signal about a clock, which is not one itself. */
const noClock = ['en', 'ena', 'enable', 'sel', 'gate', 'locked', 'ok', 'req', 'ack'];

/** By role. Either may be missing. */
export async function findClockAndReset(survey: Survey, scope: Path, stem: string[]): Promise<Record<string, Match>> {
  const strangeWords = (match: Match, known: string[]): number =>
    difference(match.stem, [...known, ...generalWords]).length;

  async function nearest(use: string, known: string[], suits: (match: Match) => boolean): Promise<Match | undefined> {
    if (!Object.values(survey.decoder.roles).some((role) => role.use === use)) return undefined;
    for (let depth = scope.length; depth >= 0; depth--) {
      const matches = await survey.matchesIn(scope.slice(0, depth));
      const [best] = sortBy(
        matches.filter((match) => survey.decoder.roles[match.role]?.use === use && suits(match)),
        [(match) => strangeWords(match, known), (match) => -intersection(match.stem, known).length, 'rank'],
      );
      if (best) return best;
    }
    return undefined;
  }

  const clock = await nearest('clock', stem, (match) => intersection(match.stem, noClock).length === 0);
  const domain = [...stem, ...(clock?.stem ?? [])];
  // Another part's reset would cut good transactions short, which is worse than having none.
  const reset = await nearest('reset', domain, (match) => strangeWords(match, domain) === 0);
  return Object.fromEntries([clock, reset].flatMap((match) => (match ? [[match.role, match]] : [])));
}
