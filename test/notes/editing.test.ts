import { expect, test } from 'vitest';

import { noteText } from '../../src/domain/notes/model';
import { newGroupRow, newTab } from '../../src/domain/session/model';
import { addDecoder } from '../../src/state/decoders/edits';
import { endFor, writeNote } from '../../src/state/notes/editor';
import { removeNote } from '../../src/state/notes/edits';
import { stepToNote } from '../../src/state/notes/navigate';
import { shownNotes } from '../../src/state/notes/scene';
import { saveNow } from '../../src/state/workspace/autosave';
import { closeWorkspace } from '../../src/state/workspace/open';
import { vcdOf } from '../support/vcd';
import { draftOn, openRun } from './runs';

test('a note records the raw value, and comes back whole after a restart', async () => {
  const { app, services, write, notes } = await openRun();
  await write('data', 30n, { kind: 'arrow', t1: 10n, text: `'); <b>応答\nなし 🐛` });
  const written = notes();
  expect(written).toMatchObject([{ recordedValue: '00101010' }]);
  await closeWorkspace(app);
  expect((await openRun(services)).notes()).toEqual(written);
});

test('a note on a bit select records that bit, and one on an event whether it occurs', async () => {
  const { write, notes, receive } = await openRun();
  await receive({ 'event.vcd': vcdOf(['event 1 e done', 'wire 4 w data'], '#0\nb10 w\n#5\n1e\n#9') });
  const parts = [{ path: ['top', 'data'], bit: 1, inverted: false }];
  await write('data[1]', 1n, { derivation: { parts, inverted: false, reversed: false } });
  await write('done', 5n);
  await write('done', 6n);
  expect(notes().map(({ recordedValue }) => recordedValue)).toEqual(['1', '1', '0']);
});

test('500 characters are counted as code points', () => {
  expect(noteText.safeParse('🐛'.repeat(500)).success).toBe(true);
  expect(noteText.safeParse('a'.repeat(501)).success).toBe(false);
});

test('adding a note with its row, rewording it and removing it are one undo entry each', async () => {
  const { app, viewer, write, reword, notes, texts } = await openRun();
  await write('valid', 20n);
  await reword(notes()[0], 'late');
  await reword(notes()[0], 'late');
  removeNote(viewer(), notes()[0]);
  await saveNow(app);
  expect(await app.storage.annotations.all()).toEqual([]);
  app.notice.getState().action.run();
  expect(texts()).toEqual(['late']);
  viewer().undo();
  expect(texts()).toEqual(['valid at 20']);
  viewer().undo();
  expect([texts(), viewer().tab.content.rows]).toEqual([[], []]);
  viewer().redo();
  viewer().redo();
  expect(texts()).toEqual(['late']);
});

test('undo leaves alone a note that another tab has changed, and says so', async () => {
  const { viewer, shown, write, reword, notes, texts } = await openRun();
  const { store, tab: first, trace } = viewer();
  const second = newTab('', trace);
  const switchTo = ({ id }) => store.setState(({ session }) => ({ session: { ...session, activeTabId: id } }));
  store.setState(({ session }) => ({ session: { ...session, tabs: [first, second] } }));

  await write('valid', 20n);
  switchTo(second);
  await reword(notes()[0], 'from the second tab');
  switchTo(first);
  viewer().undo();
  expect(texts()).toEqual(['from the second tab']);
  expect(shown).toMatchObject([{ name: 'alert', title: 'Note Kept' }]);

  switchTo(second);
  viewer().undo();
  switchTo(first);
  viewer().redo();
  viewer().undo();
  expect([texts(), shown.length]).toEqual([[], 1]);
});

test('a session is not saved without its notes', async () => {
  const { app, services, write } = await openRun();
  const storedRows = async () => (await app.storage.sessions.all())[0].tabs[0].content.rows;
  await services.sql("CREATE TRIGGER full BEFORE INSERT ON annotations BEGIN SELECT RAISE(ABORT, 'full'); END");
  await write('valid', 20n);
  await saveNow(app);
  expect(await storedRows()).toEqual([]);
  await services.sql('DROP TRIGGER full');
  await app.notice.getState().action.run();
  expect([(await storedRows()).length, (await app.storage.annotations.all()).length]).toEqual([1, 1]);
});

test('without a row or cursors, the editor asks for a signal and stands in for the cursors', async () => {
  const { viewer, answers, shown } = await openRun();
  answers.signalPicker = () => ['top', 'valid'];
  await writeNote(viewer());
  expect(shown.at(-1).initial).toMatchObject({ signalPath: ['top', 'valid'], t0: 50n });
  expect(await endFor(viewer(), draftOn('valid', 50n))).toBe(60n);
  expect(await endFor(viewer(), draftOn('valid', 60n))).toBe(100n);
  viewer().setView({ cursorB: 5n });
  expect(await endFor(viewer(), draftOn('valid', 50n))).toBe(5n);
});

test('with a decoder selected, the editor offers the signals of its bus', async () => {
  const { viewer, shown } = await openRun();
  addDecoder(viewer(), { name: 'UART', protocol: 'uart', roles: { rx: ['top', 'valid'] }, params: {} });
  await writeNote(viewer());
  const { items } = shown.at(-1);
  expect(items.map(({ title }) => title)).toEqual(['valid']);
  await items[0].run();
  expect(shown.at(-1).initial.signalPath).toEqual(['top', 'valid']);
});

test('notes follow their row through a reorder and into a collapsed group, which stepping opens', async () => {
  const { viewer, write } = await openRun();
  const tops = () => shownNotes(viewer()).map(({ top }) => top);
  await write('valid', 20n);
  await write('data', 30n);
  const [valid, data] = viewer().tab.content.rows;
  const group = newGroupRow('bus', [valid]);
  viewer().edit('', (content) => (content.rows = [data, group]));
  expect(tops()).toEqual([88, 0]);
  viewer().setView({ collapsedGroups: [group.id] });
  expect(tops()).toEqual([44, 0]);
  stepToNote(viewer(), 1);
  expect(viewer().tab.view).toMatchObject({ collapsedGroups: [], cursorA: 20n, selectedRows: [valid.id] });

  viewer().edit('', (content) => (content.rows = []));
  expect(tops()).toEqual([]);
  stepToNote(viewer(), -1);
  expect(viewer().tab).toMatchObject({ view: { cursorA: 30n }, content: { rows: [{ path: data.path }] } });
});
