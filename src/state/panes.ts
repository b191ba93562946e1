import { decoderRows } from '../domain/session/decoderRows';
import { activeTab, type ViewTab } from '../domain/session/model';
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
  /** The bottom pane also opens by itself under a view with decoders, until the user closes it there. */
  followsDecoders: boolean;
  panelSheet: boolean;
  /** The panel in front, in the bottom pane or the sheet. */
  panel: PanelName;
  sideWidth: number;
  bottomHeight: number;
}

export const firstPanes: Panes = {
  signalTree: true,
  bottom: false,
  followsDecoders: true,
  panelSheet: false,
  panel: 'transactions',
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

export const hasDecoders = ({ content }: ViewTab): boolean => decoderRows(content.rows).length > 0;

function showsDecoders({ workspace }: App): boolean {
  const session = workspace.getState()?.store.getState().session;
  return session !== undefined && hasDecoders(activeTab(session));
}

export function isBottomOpen({ bottom, followsDecoders }: Panes, withDecoders: boolean): boolean {
  return bottom || (followsDecoders && withDecoders);
}

export function closeBottom(app: App): void {
  const followsDecoders = app.panes.getState().followsDecoders && !showsDecoders(app);
  app.panes.setState({ bottom: false, followsDecoders, panel: firstPanes.panel });
}

export function isInBottomPane(app: App, name: PanelName): boolean {
  const panes = app.panes.getState();
  return app.screens.hasRoomForPanes() && isBottomOpen(panes, showsDecoders(app)) && panes.panel === name;
}

export function togglePanel(app: App, name: PanelName): void {
  if (isInBottomPane(app, name)) closeBottom(app);
  else showPanel(app, name);
}

/** For a panel whose user has picked something on the canvas: sheets close, and the bottom pane stays. */
export function uncoverCanvas({ screens }: App): void {
  screens.showViewer();
}
