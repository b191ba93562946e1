import { attempt } from '../../src/state/errors';
import { closeWorkspace, openFromLibrary } from '../../src/state/workspace/open';
import { runVcd } from '../notes/fixture';
import { addNote } from '../share/support';
import { startTestApp } from '../support/app';

export const entryNamed = ({ app }, name) => app.library.getState().traces.find(({ fileName }) => fileName === name);

/** As Back does. */
export const leave = ({ app }) => app.inTurn(() => closeWorkspace(app));

/** As a tap in the library does. */
export const tapEntry = (user, name = 'run.vcd', sessionId = undefined) =>
  attempt(user.app, () => openFromLibrary(user.app, entryNamed(user, name), sessionId));

export const rowNames = (tab) => tab.content.rows.map(({ path, kind }) => path?.at(-1) ?? kind);

export const alerts = ({ shown }) => shown.filter(({ name }) => name === 'alert').map(({ message }) => message);

/** `run.vcd` is open, with the row `data` and the note "first". */
export async function withWork(services = {}) {
  const user = await startTestApp(services);
  await user.receive({ 'run.vcd': runVcd() });
  await addNote(user, 'top.data', 30n, 'first');
  return user;
}

/** Another start on the same files, with `run.vcd` opened. */
export async function restarted({ services }) {
  const user = await startTestApp(services);
  await tapEntry(user);
  return user;
}
