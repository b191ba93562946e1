import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { run } from './project';

const llvmNm = join(run('rustc', '--print', 'target-libdir').trim(), '../bin/llvm-nm');

describe.each([
  { target: 'aarch64-apple-ios', entryPoints: ['wv_call', 'wv_free'] },
  { target: 'aarch64-linux-android', entryPoints: ['Java_expo_modules_traceengine_NativeEngine_call'] },
])('the static library for $target', ({ target, entryPoints }) => {
  // Apple's symbols start with an underscore.
  const symbols = (kind) =>
    run(llvmNm, '--extern-only', '--just-symbol-name', kind, `target/${target}/release/libwv.a`)
      .split('\n')
      .map((symbol) => symbol.replace(/^_/, ''));

  beforeAll(() => {
    run('cargo', 'rustc', '--package', 'trace-engine-ffi', '--release', '--target', target, '--crate-type=staticlib');
  });

  test('exports what the glue calls', () => {
    expect(symbols('--defined-only')).toEqual(expect.arrayContaining(entryPoints));
  });

  test('uses files and no network', () => {
    const imported = symbols('--undefined-only');
    expect(imported).toContain('close');
    expect(imported.filter((symbol) => ['socket', 'connect', 'getaddrinfo'].includes(symbol))).toEqual([]);
  });
});
