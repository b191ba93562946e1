import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { commands } from '../../src/state/commands';
import { isEnabled } from '../../src/state/commands/command';
import { addMarker } from '../../src/state/commands/measuring';
import { searchCommands } from '../../src/state/commands/search';
import { keysOf } from '../../src/state/commands/shortcuts';
import { duplicateTab } from '../../src/state/commands/tabs';
import { hasDecoders, isBottomOpen, showPanel, togglePanel } from '../../src/state/panes';
import { receiveSample } from '../../src/state/sample/receiveSample';
import { changeSettings } from '../../src/state/settings';
import { arrange } from '../../src/ui/viewer/arrangement';
import { headerCommands, menuCommands, thumbCommands, toolbarCommands } from '../../src/ui/viewer/commandLists';
import { startTestApp } from '../support/app';
import { openCounter } from './support';

test.each([
  ['clr canv', 'Clear Canvas'],
  ['gtt', 'Go to Time'],
  ['  SAVE ', 'Save Session'],
  ['ｆｉｔ', 'Fit All'],
  ['Open File…', 'Open File…'],
  ['marker add', 'Add Marker'],
])('the palette takes %j for %s', async (query, title) => {
  const { app } = await openCounter();
  expect(searchCommands(app, query)[0].title).toBe(title);
});

test.each([
  ['zh', '添加标记'],
  ['ja', 'マーカーを追加'],
  ['ko', '마커 추가'],
])('in %s it matches both the shown title and the English one', async (language, title) => {
  const { app } = await openCounter();
  await changeSettings(app, { language });
  expect([title, 'add marker'].map((query) => searchCommands(app, query)[0].title)).toEqual([title, title]);
});

test('in the library it lists every other command, those that need a trace last', async () => {
  const found = searchCommands((await startTestApp()).app, '');
  const usable = found.filter(({ enabled }) => enabled);
  expect(found).toHaveLength(commands.length - 1);
  expect(found.slice(0, usable.length)).toEqual(usable);
  expect(usable.map(({ title }) => title)).toContain('Open File…');
  expect(usable.map(({ title }) => title)).not.toContain('Go to Time');
});

test('no two commands that can run at once share a shortcut', async () => {
  const { app, viewer, run } = await openCounter();
  for (const command of [addMarker, duplicateTab]) await run(command);
  viewer().setView({ cursorA: 10n, cursorB: 30n, selectedRows: [viewer().tab.content.rows[0].id] });
  const shortcuts = commands.filter((command) => isEnabled(app, command)).flatMap((command) => command.shortcuts ?? []);
  expect(shortcuts).toEqual([...new Set(shortcuts)]);
});

test('a shortcut is shown as its keys', () => {
  expect(keysOf('Mod+Shift+z', '⌘')).toEqual(['⌘', 'Shift', 'Z']);
  expect(keysOf('Shift+ArrowLeft', 'Ctrl')).toEqual(['Shift', '←']);
  expect(keysOf('+', 'Ctrl')).toEqual(['+']);
});

test('in any window the bars fit, and each of their commands is in one place', () => {
  const wanted = new Set([...headerCommands, ...toolbarCommands, ...thumbCommands, ...menuCommands]);
  const titles = (list) => list.map(({ title }) => title).sort();
  for (const width of range(320, 1400, 7)) {
    for (const height of [320, 390, 600, 844]) {
      const { posture, header, tabStrip, overview, thumb, menu } = arrange({ width, height }, { width, height });
      expect((header.length + 2) * 44).toBeLessThan(width - 44);
      expect(thumb.length * 44).toBeLessThanOrEqual(posture === 'sideways' ? height - 44 : width);
      expect(titles([...header, ...tabStrip, ...overview, ...thumb, ...menu])).toEqual(titles([...wanted]));
    }
  }
});

test('panels share one sheet on a phone, and a pane that toggles on a tablet', async () => {
  const { app, shown } = await openCounter();
  showPanel(app, 'markers');
  showPanel(app, 'transactions');
  expect(shown.filter(({ name }) => name === 'panels')).toHaveLength(1);

  app.screens.hasRoomForPanes = () => true;
  const after = (name) => {
    togglePanel(app, name);
    return app.panes.getState().bottom && app.panes.getState().panel;
  };
  expect(['transactions', 'markers', 'markers'].map(after)).toEqual(['transactions', 'markers', false]);
});

test('the table opens by itself under a view with decoders, until it is closed there', async () => {
  const { app, viewer } = await openCounter();
  app.screens.hasRoomForPanes = () => true;
  const shown = () => isBottomOpen(app.panes.getState(), hasDecoders(viewer().tab)) && app.panes.getState().panel;
  togglePanel(app, 'markers');
  togglePanel(app, 'markers');
  expect(shown()).toBe(false);
  await receiveSample(app);
  expect(shown()).toBe('transactions');
  togglePanel(app, 'transactions');
  await receiveSample(app);
  expect(shown()).toBe(false);
});
