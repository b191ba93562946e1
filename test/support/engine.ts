// The real engine in a temporary folder. Call these inside a test: what they make is gone when it ends.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { onTestFinished } from 'vitest';

import { createNodeEngine } from '../../cli/engine';
import { spanValue } from '../../src/trace/changes';
import type { Job, Trace } from '../../src/trace/engine';
import type { Changes } from '../../src/trace/messages';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'waveform-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function tempFile(content: string | Uint8Array, name = 'trace.vcd') {
  const path = join(tempFolder(), name);
  writeFileSync(path, content);
  return path;
}

export function testEngine() {
  const root = tempFolder();
  return { root, ...createNodeEngine(root) };
}

export async function openFile(path: string, job?: Job) {
  const trace = await testEngine().engine.openTrace(resolve(path), job);
  onTestFinished(() => trace.close());
  return trace;
}

export function openVcd(text: string, job?: Job) {
  return openFile(tempFile(text), job);
}

/** `name` is joined with dots. */
export async function variableOf(trace: { hierarchy: Pick<Trace['hierarchy'], 'resolveJoined'> }, name: string) {
  const [variable] = await trace.hierarchy.resolveJoined([name]);
  if (!variable) throw new Error(`The trace has no ${name}`);
  return variable;
}

/** Each span as its start and its value. */
export function spansOf(changes: Changes) {
  return Array.from(changes.times, (time, span) => [time, spanValue(changes, span)] as const);
}
