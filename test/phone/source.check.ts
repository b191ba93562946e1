import { expect, test } from 'vitest';

import { filesUnder } from './project';
import { bareTextIn } from './source/bareText';
import { badCapturesIn } from './source/captures';
import { compile } from './source/program';

const faulty = 'test/phone/source/Faulty.tsx';
const sources = [...filesUnder('src', '.ts'), ...filesUnder('src', '.tsx')];
const program = compile([...sources, faulty]);

const faults = (check, paths) => paths.flatMap((path) => check(program.getTypeChecker(), program.getSourceFile(path)));
const planted = (check) => faults(check, [faulty]).map((fault) => fault.replace(/^\S+ /, ''));

test('worklets capture only worklets and plain data, defined before them', () => {
  expect(planted(badCapturesIn)).toEqual([
    'late is defined after the worklet',
    'clamp is neither plain data nor a worklet',
    'store is neither plain data nor a worklet',
  ]);
  expect(faults(badCapturesIn, sources)).toEqual([]);
});

test('no text or number stands outside a Text', () => {
  expect(planted(bareTextIn)).toEqual(['{count && <Text>{count}</Text>} is outside a Text', 'words is outside a Text']);
  expect(faults(bareTextIn, sources)).toEqual([]);
});
