import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { tempFolder } from '../support/engine';

/** Starts `npm run -s trace` as a user in the folder `cwd` would. `temp` is its folder for temporary files. */
export function startTrace(args: string[], cwd = tempFolder()) {
  const temp = tempFolder();
  const npmArgs = ['--prefix', join(__dirname, '../..'), 'run', '-s', 'trace', '--', ...args];
  return { temp, child: spawn('npm', npmArgs, { cwd, env: { ...process.env, TMPDIR: temp } }) };
}

export async function runTrace(args: string[], cwd?: string) {
  const { child, temp } = startTrace(args, cwd);
  const [stdout, stderr, [status]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { stdout, stderr, status, temp };
}
