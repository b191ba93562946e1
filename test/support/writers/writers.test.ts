import { join } from 'node:path';
import { expect, test } from 'vitest';

import { openFile, tempFolder, variableOf } from '../engine';
import { FstWriter } from './fst';
import { netlistPaths, writeNetlist } from './netlist';
import { socPaths, writeSoc } from './soc';
import { VcdWriter } from './vcd';
import type { TraceWriter } from './writer';

async function changesIn(file: string, paths: string[]) {
  const trace = await openFile(file);
  const variables = await Promise.all(paths.map((path) => variableOf(trace, path)));
  return Promise.all(variables.map(({ signal }) => trace.getChanges(signal, trace.startTime, trace.endTime, 4000)));
}

test.each([
  ['a two-state chip', socPaths, (writer: TraceWriter) => writeSoc(writer, { cycles: 500 })],
  ['a four-state chip', socPaths, (writer: TraceWriter) => writeSoc(writer, { cycles: 500, fourState: true })],
  ['a netlist', netlistPaths, (writer: TraceWriter) => writeNetlist(writer, { tiles: 1 })],
])('%s reads the same from its VCD and its FST', async (_, { shown, extra }, write) => {
  const [vcd, fst] = [join(tempFolder(), 'run.vcd'), join(tempFolder(), 'run.fst')];
  write(new VcdWriter(vcd, { stripZeros: true }));
  write(new FstWriter(fst));

  const fromVcd = await changesIn(vcd, [...shown, extra]);
  expect(fromVcd).toHaveLength(21);
  expect(fromVcd[0]?.times.length).toBeGreaterThanOrEqual(200);
  expect(await changesIn(fst, [...shown, extra])).toEqual(fromVcd);
});
