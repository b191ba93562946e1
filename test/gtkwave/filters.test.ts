import { expect, test, vi } from 'vitest';

import { tintOf } from '../../src/domain/filters/tints';
import { filterItems } from '../../src/state/filters/menus';
import { startTestApp } from '../support/app';
import { header, states } from './files';
import { captioned, imported, namesAndValues, willPick } from './fixture';

test.each([
  ['2022 top.data', 'a no\n0x0A no\n0A\tfirst # kept\n0a second', 'first # kept'],
  ['2024 top.data', '0a no\n010 no\n10 ten', 'ten'],
  ['2028 top.data', '1010 no\n00001010', '0000_1010'],
  ['2020 top.level', '1.5 half again', 'half again'],
  ['2028 top.clk', '1 high', '1'],
  ['2022 top.data', '0a ?no such colour?plain', 'plain'],
])('a key matches the value as the row prints it: %s', async (row, filter, shown) => {
  const [flags, name] = row.split(' ');
  const started = await imported(`${header}@${flags}\n^1 f.txt\n${name}`, { 'f.txt': filter });
  expect(await captioned(started)).toMatchObject([{ value: shown }]);
});

test('fills the boxes of coloured labels, and leaves X as it is', async () => {
  const files = { 'f.txt': `${states}x any\nxxxxxxxx any` };
  const [state, data] = await captioned(await imported(`${header}@2028\n^1 f.txt\ntop.state\ntop.data`, files));
  expect(state.drawing.labels.map(({ text }) => text)).toEqual(['Idle', '実行中', 'Bus error', '11']);
  expect(state.drawing.figures.filter(({ pen }) => pen.fill > 0).map(({ pen }) => pen.ink)).toEqual(['green', 'red']);
  expect(data.drawing.labels[0].text).toBe('x');
});

test("takes the theme's colour that is nearest to an X11 name", () => {
  const names = [
    'DarkRed',
    'dark orange',
    'gold2',
    'SpringGreen4',
    'navy blue',
    'purple3',
    'magenta',
    'grey41',
    'LightGray',
  ];
  expect(names.map(tintOf)).toEqual(['red', 'orange', 'yellow', 'green', 'blue', 'indigo', 'violet', 'muted', 'muted']);
});

test('a filter that arrives alone is kept once, and prose is not taken for one', async () => {
  const { app, receive, shown, services } = await startTestApp();
  await receive({ 'states.txt': states });
  await receive({ 'states.txt': states, 'notes.txt': '2 tests failed\nSee the log\n' });
  await receive({ 'latin.txt': Buffer.from('0 Größe\n1 Maß', 'latin1') });
  expect(await app.storage.filterNames.all()).toMatchObject([{ name: 'states.txt' }]);
  expect(shown).toMatchObject([
    { title: 'notes.txt', message: expect.stringMatching(/^Cannot read this file: /) },
    { title: 'latin.txt', message: expect.stringContaining('UTF-8') },
  ]);
  expect(await services.sandbox.list()).toEqual([]);
});

test('the Format menu reads, applies, takes off and deletes a filter', async () => {
  const started = await imported(`${header}@22\ntop.state`);
  const { app, viewer, answers } = started;
  viewer().setView({ selectedRows: [viewer().tab.content.rows[0].id] });
  async function choose(titles, shown) {
    answers.menu = ({ items }) => {
      const wanted = titles.shift();
      return items.find(({ title }) => title === wanted).run();
    };
    await filterItems(viewer())[0].run();
    await vi.waitFor(async () => expect(await namesAndValues(started)).toEqual([shown]));
  }
  willPick(started, { 'states.txt': states });
  answers.confirm = () => true;
  await choose(['Read Translate Filter…'], 'state=実行中');
  await choose(['No Filter'], 'state=01');
  await choose(['states.txt'], 'state=実行中');
  await choose(['Delete Translate Filter…', 'states.txt'], 'state=01');
  expect(await app.storage.filters.all()).toEqual([]);
});
