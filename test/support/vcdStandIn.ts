// A JavaScript parser for small, well-formed VCDs of bits, for tests that need no engine.
import { groupBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';

import { SpanFlag } from '../../src/trace/changes';
import { EngineError, type Hierarchy, type Trace } from '../../src/trace/engine';
import type { Changes, TraceInfo, Variable } from '../../src/trace/messages';
import { type TimeUnit, unitExponents } from '../../src/trace/time';

export type SmallTrace = TraceInfo & Pick<Trace, 'getChanges'> & { hierarchy: Pick<Hierarchy, 'resolveJoined'> };

interface Span {
  time: bigint;
  value: string;
  flags: number;
}

export const vcdStandIn = {
  /** Shipped bundles are searched for this. */
  marker: 'STAND_IN',

  async openTrace(path: string): Promise<SmallTrace> {
    const text = await readFile(path, 'utf8');
    const [header = '', body] = text.split('$enddefinitions');
    if (body === undefined) throw new EngineError({ code: text ? 'unknownFormat' : 'empty' });
    const { variables, codes } = readVariables(header);
    if (variables.length === 0) throw new EngineError({ code: 'noSignals' });
    const widths = codes.map((_, id) => variables.find(({ signal }) => signal === id)!.width);
    const { signals, times } = readBody(body, codes, widths);
    const [, factor, unit = 'ns'] = /\$timescale\s+(\d+)\s*(\w+)/.exec(header) ?? [];
    return {
      format: 'vcd',
      timescale: { factor: Number(factor ?? 1), exponent: unitExponents[unit.replace('u', 'µ') as TimeUnit] },
      startTime: times[0] ?? 0n,
      endTime: times.at(-1) ?? 0n,
      variableCount: variables.length,
      gaps: [],
      warnings: factor ? [] : [{ code: 'noTimescale' }],
      hierarchy: {
        resolveJoined: async (names) =>
          names.map((name) => variables.find(({ path }) => path.join('.') === name) ?? null),
      },
      getChanges: async (id, t0, t1, maxPoints) => windowOf(signals[id]!, widths[id]!, t0, t1, maxPoints),
    };
  },
};

function readVariables(header: string) {
  const scopes: string[] = [];
  const codes: string[] = [];
  const variables: Variable[] = [];
  for (const command of header.split('$end')) {
    const [keyword, kind, nameOrWidth = '', code = '', name = ''] = command.trim().split(/\s+/);
    if (keyword === '$scope') scopes.push(nameOrWidth);
    if (keyword === '$upscope') scopes.pop();
    if (keyword !== '$var') continue;
    if (!codes.includes(code)) codes.push(code);
    variables.push({
      path: [...scopes, name],
      signal: codes.indexOf(code),
      kind: kind === 'reg' ? 'reg' : 'wire',
      encoding: 'bits',
      width: Number(nameOrWidth),
      range: null,
      enumTable: null,
    });
  }
  return { variables, codes };
}

function readBody(body: string, codes: string[], widths: number[]) {
  const signals = codes.map((): Span[] => []);
  const times: bigint[] = [];
  for (const [, stamp, vector, scalar, code] of body.matchAll(/(?<!\S)(?:#(\d+)|(?:b(\S+)\s+|([01xzXZ]))(\S+))/g)) {
    if (stamp) {
      times.push(BigInt(stamp));
      continue;
    }
    const id = codes.indexOf(code!);
    const bits = (vector ?? scalar!).toLowerCase();
    const value = bits.padStart(widths[id]!, bits[0] === '1' ? '0' : bits[0]);
    const time = times.at(-1) ?? 0n;
    const changes = signals[id]!;
    if (changes.at(-1)?.time === time) changes.pop();
    if (changes.at(-1)?.value !== value) changes.push(spanOf(time, value));
  }
  return { signals, times };
}

function spanOf(time: bigint, value: string): Span {
  const flag = (bit: string, meaning: number) => (value.includes(bit) ? meaning : 0);
  return { time, value, flags: flag('1', SpanFlag.high) | flag('x', SpanFlag.unknown) | flag('z', SpanFlag.floating) };
}

function windowOf(changes: Span[], width: number, t0: bigint, t1: bigint, maxPoints: number): Changes {
  const first = spanOf(t0, changes.filter(({ time }) => time <= t0).at(-1)?.value ?? 'x'.repeat(width));
  const inside = changes.filter(({ time }) => time > t0 && time <= t1);
  const exact = inside.length <= maxPoints;
  const spans = [first, ...(exact ? inside : summarise(inside, t0, (t1 - t0) / BigInt(maxPoints) + 1n))];
  let valueEnd = 0;
  return {
    exact,
    times: BigUint64Array.from(spans, ({ time }) => time),
    offsets: Float64Array.from(spans, ({ time }) => Number(time - t0)),
    flags: Uint8Array.from(spans, ({ flags }) => flags),
    values: new TextEncoder().encode(spans.map(({ value }) => value).join('')),
    valueEnds: Uint32Array.from(spans, ({ value }) => (valueEnd += value.length)),
    min: new Float64Array(),
    max: new Float64Array(),
  };
}

/** A column with several changes becomes a busy span, and then the value that it ends with. */
function summarise(changes: Span[], t0: bigint, columnUnits: bigint): Span[] {
  return Object.values(groupBy(changes, ({ time }) => Number((time - t0) / columnUnits))).flatMap((column) => {
    if (column.length === 1) return column;
    const flags = column.reduce<number>((all, span) => all | span.flags, SpanFlag.busy);
    return [{ time: column[0]!.time, value: '', flags }, column.at(-1)!];
  });
}
