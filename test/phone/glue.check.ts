import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { describe, expect, test } from 'vitest';

import { autolinking, engineModule, filesUnder, readText, run } from './project';

registerDynamicLanguage({ kotlin, swift });

const sources = {
  swift: filesUnder(`${engineModule}/ios`, '.swift'),
  kotlin: filesUnder(`${engineModule}/android/src`, '.kt'),
};
const syntaxTree = (language, path) => parse(language, readText(path)).root();
const findAll = (tree, rule) => tree.findAll({ rule }).map((node) => node.text());
const classesIn = (tree) => findAll(tree, { kind: 'type_identifier', inside: { kind: 'class_declaration' } });
const linked = (platform) => autolinking('resolve', platform).modules.find((it) => it.packageName === 'trace-engine');

// The parser recovers from a missing token by inserting an empty one.
const faultsIn = (node) =>
  node.is('ERROR') || node.text() === '' ? [`line ${node.range().start.line + 1}`] : node.children().flatMap(faultsIn);

describe.each(['swift', 'kotlin'])('the %s glue', (language) => {
  test.each(sources[language])('%s parses', (path) => {
    expect(faultsIn(syntaxTree(language, path))).toEqual([]);
  });

  test('would not parse with a brace missing', () => {
    expect(faultsIn(parse(language, 'class Outer { class Inner { }').root())).not.toEqual([]);
  });

  test('defines the module that TypeScript declares', () => {
    const declaration = readText(engineModule, 'index.ts');
    const declared = [
      `Name("${declaration.match(/requireNativeModule<\w+>\('(\w+)'/)[1]}")`,
      `Events("${declaration.match(/NativeModule<\{ (\w+)/)[1]}")`,
      ...[...declaration.matchAll(/^ {2}(\w+)\(.*\): (Promise)?/gm)].map(
        ([, name, promise]) => `${promise ? 'AsyncFunction' : 'Function'}("${name}")`,
      ),
    ];
    const defined = sources[language].flatMap(
      (path) => readText(path).match(/\b(Name|Events|\w*Function)\("\w+"\)/g) ?? [],
    );
    expect(new Set(defined)).toEqual(new Set(declared));
  });
});

test('the podspec parses', () => {
  expect(run('ruby', '-c', `${engineModule}/ios/TraceEngine.podspec`)).toContain('Syntax OK');
});

describe('autolinking', () => {
  test('finds the pod, and names Swift classes that exist', () => {
    const { pods, modules, appDelegateSubscribers } = linked('apple');
    const named = [...modules.map((module) => module.class), ...appDelegateSubscribers];
    expect(pods).toMatchObject([{ podName: 'TraceEngine' }]);
    expect(named).toHaveLength(2);
    expect(sources.swift.flatMap((path) => classesIn(syntaxTree('swift', path)))).toEqual(
      expect.arrayContaining(named),
    );
  });

  test('finds the Gradle project, and names Kotlin classes that exist', () => {
    const [{ modules, packages }] = linked('android').projects;
    const named = [...modules.map((module) => module.classifier), ...packages];
    const existing = sources.kotlin.flatMap((path) => {
      const tree = syntaxTree('kotlin', path);
      const [prefix] = findAll(tree, { kind: 'identifier', inside: { kind: 'package_header' } });
      return classesIn(tree).map((name) => `${prefix}.${name}`);
    });
    expect(named).toHaveLength(2);
    expect(existing).toEqual(expect.arrayContaining(named));
  });

  test.each(['ios', 'android'])("links the phone's SQLite and zip on %s, and not the browser's", (platform) => {
    expect(Object.keys(autolinking('react-native-config', platform).dependencies)).toEqual(
      expect.arrayContaining(['@op-engineering/op-sqlite', 'react-native-zip-archive']),
    );
    expect(autolinking('resolve', platform).modules.map((module) => module.packageName)).not.toContain('expo-sqlite');
  });
});
