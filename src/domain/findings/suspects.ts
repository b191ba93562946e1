// What went on just before a failure. It proves nothing, and says where to look.
import { orderBy, uniqBy } from 'es-toolkit/array';

import type { Scanned } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import type { Evidence } from './evidence';
import type { Finding, Symptom } from './finding';
import { isClock } from './names';
import { turnedUnknown } from './unknowns';

const mostOfAKind = 12;

/** Signals that went X, stopped or changed, latest first, without those that `findings` name already. */
export function findSuspects(evidence: Evidence, findings: Finding[]): Finding[] {
  const { scan, until } = evidence;
  const lastChanges = (kind: 'stopped' | 'changed', list: Scanned[]): Symptom[] =>
    list.map(({ variable, history }) => ({ kind, time: history.lastChange, end: until, path: variable.path }));
  const unknown = scan.unknown.map((scanned) => turnedUnknown(evidence, scanned));
  const changed = scan.changed.filter(({ variable }) => !isClock(variable));
  const lists = [
    orderBy(unknown, ['time'], ['desc']),
    lastChanges('stopped', scan.stopped),
    lastChanges('changed', changed),
  ];

  const named = new Set(findings.flatMap((each) => [each, ...each.effects]).map(({ path }) => pathKey(path)));
  const suspects = lists.flatMap((list) => list.filter(({ path }) => !named.has(pathKey(path))).slice(0, mostOfAKind));
  return uniqBy(suspects, ({ path }) => pathKey(path)).map((symptom) => ({ ...symptom, effects: [] }));
}
