import type { App } from './app';

declare global {
  /** Filled in by the table of panels. */
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RegisteredPanels {}
}

export type PanelName = RegisteredPanels['name'];

/** What stands beside and below the canvas. In a window with no room for them, they are sheets. */
export interface Panes {
  signalTree: boolean;
  bottom: boolean;
  panelSheet: boolean;
  /** The panel in front, in the bottom pane or the sheet. */
  panel: PanelName;
  sideWidth: number;
  bottomHeight: number;
}

export const firstPanes: Panes = {
  signalTree: true,
  bottom: false,
  panelSheet: false,
  panel: 'markers',
  sideWidth: 304,
  bottomHeight: 312,
};

export async function toggleSignalTree({ screens, panes }: App): Promise<void> {
  if (screens.hasRoomForPanes()) panes.setState(({ signalTree }) => ({ signalTree: !signalTree }));
  else await screens.show('signalTree', {});
}

export function showPanel({ screens, panes }: App, panel: PanelName): void {
  panes.setState({ panel });
  if (screens.hasRoomForPanes()) return panes.setState({ bottom: true });
  if (panes.getState().panelSheet) return;
  panes.setState({ panelSheet: true });
  void screens.show('panels', {}).then(() => panes.setState({ panelSheet: false }));
}

export function togglePanel(app: App, name: PanelName): void {
  const { bottom, panel } = app.panes.getState();
  if (app.screens.hasRoomForPanes() && bottom && panel === name) app.panes.setState({ bottom: false });
  else showPanel(app, name);
}

/** For a panel whose user has picked something on the canvas: sheets close, and the bottom pane stays. */
export function uncoverCanvas({ screens }: App): void {
  screens.showViewer();
}
