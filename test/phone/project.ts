import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const engineModule = 'modules/trace-engine';

/** Gives the command's output, and throws with its messages if it fails. */
export function run(command, ...args) {
  // Vitest's NODE_ENV=test would change what Expo builds.
  const env = { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: '1', CI: '1' };
  return execFileSync(command, args, { env, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

export const readText = (...path) => readFileSync(join(...path), 'utf8');

export const filesUnder = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

export const autolinking = (command, platform) =>
  JSON.parse(run('npx', 'expo-modules-autolinking', command, '--platform', platform, '--json'));
