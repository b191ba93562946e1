import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { filesUnder, readText, run, suiteFolder } from './project';

const holdsStandIn = (path) => readFileSync(path).includes('STAND_IN');

describe('the phone export', () => {
  const output = suiteFolder();
  const exported = (platform, ending) => filesUnder(join(output, '_expo/static/js', platform), ending);

  beforeAll(() => {
    run('npx', 'expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output);
  });

  test.each(['ios', 'android'])('compiles to Hermes bytecode with no stand-in on %s', (platform) => {
    expect(exported(platform, '.hbc').map(holdsStandIn)).toEqual([false]);
  });

  test.each(['ios', 'android'])('holds the app and nothing of the tests or the browser on %s', (platform) => {
    const sources = exported(platform, '.map').flatMap((path) => JSON.parse(readText(path)).sources);
    expect(sources).toEqual(expect.arrayContaining(['/phone/index.ts', '/src/App.tsx']));
    expect(sources.filter((path) => /^\/(test|web|cli)\/|expo-sqlite|canvaskit|\.wasm$/i.test(path))).toEqual([]);
  });
});

test('the web export holds no stand-in', () => {
  run('npm', 'run', 'build:web');
  const scripts = filesUnder('web/dist', '.js');
  expect(scripts).not.toEqual([]);
  expect(scripts.filter(holdsStandIn)).toEqual([]);
});
