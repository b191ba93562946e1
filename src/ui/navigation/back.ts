import type { App } from '../../state/app';
import { navigation } from './screens';

/** How often Back has something to close. From Settings it leads to the Library. */
export function stepsBack(): number {
  const state = navigation.getRootState();
  return state ? state.index + (state.routes[0]?.state?.index ?? 0) : 0;
}

/** Cancels the task, or else closes the sheet or screen on top. Returns whether there was one. */
export function goBack(app: App): boolean {
  const task = app.task.getState();
  if (task) task.cancel();
  else if (navigation.canGoBack()) navigation.goBack();
  else return false;
  // Cancelling closes no screen, so the press that it took is owed again.
  app.services.backButton?.expect(stepsBack());
  return true;
}
