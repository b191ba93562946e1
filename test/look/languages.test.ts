import { flattenObject, mapValues, omitBy } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { texts } from '../../src/ui/languages';

const { en, ...others } = mapValues(texts, (features) => flattenObject({ ...features }));

const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

test.each(Object.entries(others))('%s has the keys and placeholders of English, and no empty text', (_, language) => {
  const expected = omitBy(en, (_, key) => key.endsWith('_one'));
  expect(mapValues(language, placeholders)).toEqual(mapValues(expected, placeholders));
  expect(Object.values(language)).not.toContain('');
});

// A key counts as used if the source quotes it, or has a template that starts with a group that holds it.
test('no key is unused', () => {
  const source = ['src', 'web', 'phone', 'cli']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((path) => join(folder, path)))
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('node_modules'))
    .map((path) => readFileSync(path, 'utf8'))
    .join();
  const groups = source.match(/(?<=`)\w+\.[\w.]*(?=\$\{)/g);
  const isUsed = (key) => source.includes(`'${key}'`) || groups.some((group) => key.startsWith(group));
  expect(Object.keys(en).filter((key) => !isUsed(key.replace(/_(one|other)$/, '')))).toEqual([]);
});
