// A browser runs worklets as plain functions. A phone rebuilds each from its source and its captured values in another
// runtime, where a call to any other function throws. This does the same in Node.
import { transformFileSync } from '@babel/core';
import { mapValues } from 'es-toolkit';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { runInThisContext } from 'node:vm';

function load(path) {
  const { code } = transformFileSync(path, {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
  });
  const exports = {};
  const find = (name) =>
    name.startsWith('.') ? load(resolve(dirname(path), `${name}.ts`)) : createRequire(path)(name);
  runInThisContext(`(exports, require) => {${code}\n}`)(exports, find);
  return exports;
}

function transferred(value) {
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} is not a worklet`);
    const self = { __closure: transferred(value.__closure) };
    return (self._recur = runInThisContext(`(${value.__initData.code})`).bind(self));
  }
  if (Array.isArray(value)) return value.map(transferred);
  return value && typeof value === 'object' ? mapValues(value, transferred) : value;
}

export const loadWorklet = (path, name) => transferred(load(path)[name]);
