import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

export const engineModule = 'modules/trace-engine';

/** Gives the command's output, and throws with its messages if it fails. */
export function run(command, ...args) {
  // Vitest's NODE_ENV=test would change what Expo builds.
  const env = { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: '1', CI: '1' };
  return execFileSync(command, args, { env, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

/** An empty folder for a build that the tests of a suite share. */
export function suiteFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'waveform-build-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const readText = (...path) => readFileSync(join(...path), 'utf8');

export const filesUnder = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

export const autolinking = (command, platform) =>
  JSON.parse(run('npx', 'expo-modules-autolinking', command, '--platform', platform, '--json'));
