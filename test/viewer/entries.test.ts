import { expect, test } from 'vitest';

import { noteSchema } from '../../src/domain/notes/model';
import { clearCanvas } from '../../src/state/commands/editing';
import { saveSession } from '../../src/state/commands/general';
import { deleteSession, renameSession } from '../../src/state/library/sessions';
import { deleteTrace, renameTrace } from '../../src/state/library/traces';
import { closeWorkspace, openFromLibrary } from '../../src/state/workspace/open';
import { counterVcd } from '../support/counter';
import { openCounter } from './support';

const sessionNamed = (app, name) => app.library.getState().sessions.find((session) => session.name === name);

async function withSavedCopy() {
  const opened = await openCounter();
  opened.answers.prompt = () => 'Before the fix';
  await opened.run(saveSession);
  return { ...opened, entry: opened.viewer().entry };
}

test('Save Session names a copy, which later work leaves alone', async () => {
  const { app, viewer, run, entry } = await withSavedCopy();
  await openFromLibrary(app, entry);
  expect(viewer().session.name).toBe('counter.vcd');
  await run(clearCanvas);
  await openFromLibrary(app, entry, sessionNamed(app, 'Before the fix').id);
  expect(viewer().tab.content.rows).toHaveLength(2);
});

test('deleting an open trace counts its sessions and notes, and takes them and its files, but no others', async () => {
  const { app, services, viewer, answers, shown, receive, entry } = await withSavedCopy();
  await receive({ 'other.vcd': counterVcd(5) });
  const other = viewer().entry;
  await openFromLibrary(app, entry);
  const note = { id: 'n', originId: 'n', traceId: entry.id, signalPath: ['tb', 'clk'], kind: 'callout', t0: '10' };
  const written = { text: 'Late', colour: 'red', recordedValue: '1', createdAt: 0, updatedAt: 0 };
  await app.storage.annotations.put(noteSchema.parse({ ...note, ...written }));

  answers.confirm = () => true;
  await deleteTrace(app, entry);
  expect(shown.at(-1)).toMatchObject({
    title: 'Delete counter.vcd?',
    message: expect.stringContaining('2 sessions and 1 note.'),
  });
  expect(app.workspace.getState()).toBeNull();
  expect(app.library.getState()).toMatchObject({ traces: [{ id: other.id }], sessions: [{ traceId: other.id }] });
  expect(await app.storage.annotations.all()).toEqual([]);
  expect(await services.sandbox.list()).toEqual([other.id]);
});

test('nothing is deleted without confirmation', async () => {
  const { app, services, entry } = await withSavedCopy();
  await deleteTrace(app, entry);
  await deleteSession(app, sessionNamed(app, 'Before the fix'));
  expect(await app.storage.sessions.all()).toHaveLength(2);
  expect(await services.sandbox.list()).toEqual([entry.id]);
});

test('a deleted session stays deleted though it was open with unsaved work, and its trace stays', async () => {
  const { app, answers, run } = await withSavedCopy();
  answers.confirm = () => true;
  await run(clearCanvas);
  await deleteSession(app, sessionNamed(app, 'counter.vcd'));
  await closeWorkspace(app);
  expect(await app.storage.sessions.all()).toMatchObject([{ name: 'Before the fix' }]);
  expect(app.library.getState().traces).toHaveLength(1);
});

test('traces and sessions take any name, and still open', async () => {
  const { app, viewer, answers, entry } = await withSavedCopy();
  const name = `../夜間'; DROP TABLE traces; --`;
  answers.prompt = () => name;
  await renameTrace(app, entry);
  await renameSession(app, sessionNamed(app, 'Before the fix'));
  await openFromLibrary(app, app.library.getState().traces[0], sessionNamed(app, name).id);
  expect(viewer().entry.fileName).toBe(name);
  expect(viewer().tab.content.rows).toHaveLength(2);
});
