import type { App } from './app';

/** Which panes stand beside the canvas, where the window has room for them. */
export interface Panes {
  signalTree: boolean;
}

/** Where there is no room, the pane is a sheet. */
export async function togglePane({ screens, panes }: App, name: keyof Panes): Promise<void> {
  if (screens.hasRoomForPanes()) panes.setState((shown) => ({ [name]: !shown[name] }));
  else await screens.show(name, {});
}
