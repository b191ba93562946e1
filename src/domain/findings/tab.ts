// The view that shows a finding: its signals, decoder, cursor and zoom.
import { orderBy, uniqBy } from 'es-toolkit/array';

import type { Trace } from '../../trace/engine';
import type { Path, Time, Variable } from '../../trace/messages';
import { pathKey, scopeOf } from '../../trace/paths';
import { busTitle, newDecoderRow } from '../session/decoderRows';
import { type BaseFormat, newGroupRow, newSignalRow, newTab, type Row, type ViewTab } from '../session/model';
import { rowOfVariable } from '../session/rows';
import { clockOf } from './busSignals';
import { clockNear, type Design, designOf } from './design';
import { type Finding, nameOf, type Symptom } from './finding';
import { isClock, isState, likeness } from './names';

const mostEffects = 8;
const mostNeighbours = 6;
/** Before the moment. A phone still has room for a value in each. */
const shownCycles = 6n;
/** Of the trace, where no clock gives a measure. */
const shownPart = 50n;

interface Look {
  effectsTitle: string;
  neighboursTitle: string;
  format: BaseFormat;
}

export async function tabFor(trace: Trace, finding: Finding, look: Look): Promise<ViewTab> {
  const design = designOf(trace);
  const { time, path } = finding;
  const clock = await ('bus' in finding ? clockOf(design, finding.bus) : clockNear(design, path));
  const rowOf = (variable: Variable): Row => rowOfVariable(variable, look.format);
  const own = rowsOf(finding, look.format);
  const effects = finding.effects.slice(0, mostEffects).flatMap((effect) => rowsOf(effect, look.format));
  const groups = [
    newGroupRow(look.neighboursTitle, (await neighboursOf(design, finding)).map(rowOf)),
    newGroupRow(look.effectsTitle, effects),
  ];
  const rows = [...(clock ? [rowOf(clock)] : []), ...own, ...groups.filter((group) => group.rows.length > 0)];

  const reach = await reachOf(trace, finding, clock);
  const tab = newTab(nameOf(path), extentAround(trace, time, reach));
  const openScopes = scopeOf(path).map((_, depth) => path.slice(0, depth + 1));
  const selectedRows = own.slice(0, 1).map(({ id }) => id);
  return { ...tab, content: { ...tab.content, rows }, view: { ...tab.view, cursorA: time, openScopes, selectedRows } };
}

function pathsOf(symptom: Symptom): Path[] {
  if ('bus' in symptom) return symptom.signals;
  return symptom.kind === 'stall' ? [symptom.path, symptom.ready] : [symptom.path];
}

function rowsOf(symptom: Symptom, format: BaseFormat): Row[] {
  const signals = pathsOf(symptom).map((path) => newSignalRow(path, format));
  return 'bus' in symptom ? [newDecoderRow(symptom.bus, busTitle(symptom.bus)), ...signals] : signals;
}

/** What may have led to it: its scope's state machines, and the signals that are named most like it. A bus speaks for itself. */
async function neighboursOf({ trace, variablesIn }: Design, finding: Finding): Promise<Variable[]> {
  if ('bus' in finding) return [];
  const shown = new Set([finding, ...finding.effects].flatMap(pathsOf).map(pathKey));
  const others = (await variablesIn(scopeOf(finding.path))).filter(
    (variable) => !isClock(variable) && !shown.has(pathKey(variable.path)),
  );
  const alike = orderBy(others, [({ path }) => likeness(path, finding.path)], ['desc']);
  return uniqBy([...others.filter(isState), ...alike], ({ signal }) => signal).slice(0, mostNeighbours);
}

/** Off centre, so that the cursor does not cross the labels of steady values. */
function extentAround({ startTime, endTime }: Trace, time: Time, reach: Time): { startTime: Time; endTime: Time } {
  const [start, end] = [time - reach, time + reach - reach / 3n];
  return { startTime: start > startTime ? start : startTime, endTime: end < endTime ? end : endTime };
}

/** How far the view reaches back. On a bus, that takes in the transactions before. */
async function reachOf(trace: Trace, finding: Finding, clock: Variable | undefined): Promise<Time> {
  const length =
    finding.kind === 'error' ? finding.end - finding.time : finding.kind === 'unanswered' ? finding.usualLatency : 0n;
  const cycle = clock ? await cycleBefore(trace, clock, finding.time) : 0n;
  return 2n * length + shownCycles * cycle || (trace.endTime - trace.startTime) / shownPart + 1n;
}

async function cycleBefore(trace: Trace, { signal }: Variable, time: Time): Promise<Time> {
  const edge = await trace.findChange([signal], time + 1n, 'previous');
  const before = edge && (await trace.findChange([signal], edge, 'previous'));
  return edge === null || before === null ? 0n : 2n * (edge - before);
}
