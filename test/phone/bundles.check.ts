import { difference, uniq } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import notices from '../../assets/notices.json';
import { filesUnder, readText, run, suiteFolder } from './project';

const holdsStandIn = (path) => readFileSync(path).includes('STAND_IN');

describe('the phone export', () => {
  const output = suiteFolder();
  const exported = (platform, ending) => filesUnder(join(output, '_expo/static/js', platform), ending);
  const sourcesOf = (platform) => exported(platform, '.map').flatMap((path) => JSON.parse(readText(path)).sources);

  beforeAll(() => {
    run('npx', 'expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output);
  });

  test.each(['ios', 'android'])('compiles to Hermes bytecode with no stand-in on %s', (platform) => {
    expect(exported(platform, '.hbc').map(holdsStandIn)).toEqual([false]);
  });

  test.each(['ios', 'android'])('holds the app and nothing of the tests or the browser on %s', (platform) => {
    const sources = sourcesOf(platform);
    expect(sources).toEqual(expect.arrayContaining(['/phone/index.ts', '/src/App.tsx']));
    expect(sources.filter((path) => /^\/(test|web|cli)\/|expo-sqlite|canvaskit|\.wasm$/i.test(path))).toEqual([]);
  });

  test.each(['ios', 'android'])('has a notice for every package in it on %s', (platform) => {
    const packages = uniq(
      sourcesOf(platform).flatMap((path) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []),
    );
    expect(packages).toContain('react');
    expect(
      difference(
        packages,
        notices.flatMap(({ libraries }) => libraries),
      ),
      'npm run build:notices',
    ).toEqual([]);
  });
});

test('the web export holds no stand-in', () => {
  run('npm', 'run', 'build:web');
  const scripts = filesUnder('web/dist', '.js');
  expect(scripts).not.toEqual([]);
  expect(scripts.filter(holdsStandIn)).toEqual([]);
});
