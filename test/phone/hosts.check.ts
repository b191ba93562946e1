import { execFile, spawn } from 'node:child_process';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createEngine } from '../../modules/trace-engine/src/client';
import { tempFile, tempFolder } from '../support/engine';
import { engineModule, filesUnder, run, suiteFolder } from './project';

const output = suiteFolder();
const libraries = resolve('target/debug');
const counter = '$timescale 1ns $end $var wire 4 ! count $end $enddefinitions $end\n#0\nb0011 !\n#10\nb1x00 !\n#20\n';

/** Each builds a program and gives its command line. */
const hosts = {
  C() {
    const program = join(output, 'host');
    const linking = [`-L${libraries}`, `-Wl,-rpath,${libraries}`, '-lwv'];
    run('cc', '-Wall', '-Werror', `-I${engineModule}/ios`, 'test/phone/hosts/host.c', ...linking, '-o', program);
    return [program];
  },
  Kotlin() {
    const jar = join(output, 'host.jar');
    const sources = ['test/phone/hosts/Host.kt', ...filesUnder(`${engineModule}/android/src`, 'NativeEngine.kt')];
    run('kotlinc', '-language-version', '2.1', ...sources, '-include-runtime', '-d', jar);
    const access = ['--add-opens=java.base/java.io=ALL-UNNAMED', '--enable-native-access=ALL-UNNAMED'];
    return ['java', '-Xcheck:jni', ...access, `-Djava.library.path=${libraries}`, '-jar', jar];
  },
};

function startEngine([command, ...args]) {
  const host = spawn(command, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  onTestFinished(() => void host.stdin.end());
  const replies = createInterface(host.stdout)[Symbol.asyncIterator]();
  async function callWithFile(path, request) {
    host.stdin.write(`${Buffer.from(request).toString('hex')} ${path}\n`);
    const { value: reply } = await replies.next();
    // -Xcheck:jni writes its warnings among the replies.
    expect(reply).toMatch(/^[\da-f]+$/);
    return new Uint8Array(Buffer.from(reply, 'hex'));
  }
  return createEngine({ root: tempFolder(), call: (request) => callWithFile('', request), callWithFile });
}

beforeAll(() => void run('cargo', 'build', '--package', 'trace-engine-ffi'));

describe.each(Object.keys(hosts))('the native engine, called from %s', (language) => {
  let host;
  beforeAll(() => void (host = hosts[language]()));

  test('imports a trace from a descriptor and reads its values', async () => {
    const engine = startEngine(host);
    expect(await engine.importFile(tempFile(counter), 'a/trace')).toMatchObject({ sizeBytes: counter.length });
    const trace = await engine.openTrace('a/trace');
    const [{ signal }] = await trace.hierarchy.resolve([['count']]);
    expect(trace.endTime).toBe(20n);
    expect(await trace.valuesAt([signal], 15n)).toEqual(['1x00']);
  });

  test('imports from a pipe, as a mail app may serve it, what it does from a file', async () => {
    const engine = startEngine(host);
    const file = tempFile(counter.repeat(100_000));
    const pipe = join(tempFolder(), 'pipe');
    run('mkfifo', pipe);
    const sender = execFile('cp', [file, pipe]);
    onTestFinished(() => void sender.kill());
    expect(await engine.importFile(pipe, 'a/trace')).toEqual(await engine.importFile(file, 'b/trace'));
  });
});
