import { spanValue } from '../../src/trace/changes';
import type { Trace } from '../../src/trace/engine';
import type { ChangePage, Encoding, Time, Variable } from '../../src/trace/messages';
import { joinPath } from '../../src/trace/paths';
import { timescaleFs } from '../../src/trace/time';
import { StreamedArray } from '../json';
import type { Context } from '../verb';

const pageChanges = 8192;

const valueJson: Record<Encoding, (value: string) => string> = {
  bits: (bits) => `"${bits}"`,
  // JSON has no NaN or Infinity.
  real: (real) => (Number.isFinite(Number(real)) ? real : `"${real}"`),
  text: (text) => JSON.stringify({ text }),
  event: () => '""',
};

export async function read({ openTrace }: Context, file: string, paths: string[]): Promise<object> {
  const trace = await openTrace(file);
  const variables = await trace.hierarchy.resolveJoined(paths);
  const found = variables.filter((variable) => variable !== null);
  // Loads them all in one pass over the file, and meets any damage before something is printed.
  await trace.valuesAt(
    found.map(({ signal }) => signal),
    trace.startTime,
  );
  return {
    format: trace.format,
    timescaleFs: timescaleFs(trace.timescale),
    startTime: trace.startTime,
    endTime: trace.endTime,
    warnings: await warningsOf(
      trace,
      paths.filter((_, index) => !variables[index]),
    ),
    signals: found.map((variable) => ({
      path: joinPath(variable.path),
      width: variable.encoding === 'bits' ? variable.width : undefined,
      changes: new StreamedArray(changesJson(trace, variable)),
    })),
  };
}

async function warningsOf({ warnings, timescale }: Trace, unknownPaths: string[]): Promise<string[]> {
  if (warnings.length + unknownPaths.length === 0) return [];
  const { describeWarning, t } = await import('../words');
  return [
    ...warnings.map((warning) => describeWarning(t, warning, timescale)),
    ...unknownPaths.map((path) => t('faults.warnings.unknownPath', { path })),
  ];
}

async function* changesJson(trace: Trace, { signal, encoding }: Variable): AsyncGenerator<string> {
  const json = valueJson[encoding];
  for (let from: Time | null = 0n; from !== null;) {
    const { changes, next }: ChangePage = await trace.listChanges(signal, from, pageChanges);
    const items = Array.from(changes.times, (time, span) => `["${time}",${json(spanValue(changes, span))}]`);
    if (items.length > 0) yield items.join();
    from = next;
  }
}
