import { createNavigationContainerRef, StackActions, type NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { newId } from '../../domain/fields';
import type { Screens, SheetAnswer, SheetName, SheetParams } from '../../state/screens';
import { sheets } from '../sheets';
import { hasRoomForPanes } from '../theme/metrics';
import { inksOf } from '../theme/palette';
import { themes } from '../theme/themes';
import { windowSize } from '../theme/windowSize';

export type HomeTabs = { Library: undefined; Settings: undefined };
export type Routes = { Home: NavigatorScreenParams<HomeTabs>; Viewer: undefined; Sheet: { id: string } };

export const navigation = createNavigationContainerRef<Routes>();

/** Route parameters have to be plain data, so a sheet's route holds only its key in here. */
export const openSheets = new Map<string, { Content: ComponentType; dismissed(): void }>();

function show<Name extends SheetName>(name: Name, params: SheetParams<Name>): Promise<SheetAnswer<Name> | undefined> {
  return new Promise((resolve) => {
    const id = newId();
    const close = (answer?: SheetAnswer<Name>): void => {
      resolve(answer);
      removeSheet(id);
    };
    const Content = (): ReactNode => sheets[name]({ ...params, close });
    openSheets.set(id, { Content, dismissed: () => resolve(undefined) });
    // A covered field would keep a phone's keyboard open.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    navigation.dispatch(StackActions.push('Sheet', { id }));
  });
}

function sheetId({ params }: { params?: object }): unknown {
  return params && 'id' in params ? params.id : undefined;
}

/** By id, not by going back: a second tap must not close whatever lies beneath. */
function removeSheet(id: string): void {
  const state = navigation.getRootState();
  if (!state) return;
  const routes = state.routes.filter((route) => sheetId(route) !== id);
  navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
}

/** Answers the sheets that left by a back button, a key or a change of screen. */
export function settleClosedSheets(): void {
  const shown = new Set(navigation.getRootState()?.routes.map(sheetId));
  for (const [id, sheet] of openSheets) {
    if (shown.has(id)) continue;
    openSheets.delete(id);
    sheet.dismissed();
  }
}

export function isViewerShown(): boolean {
  return navigation.getRootState()?.routes.some((route) => route.name === 'Viewer') ?? false;
}

export const screens: Screens = {
  show,
  hasRoomForPanes: () => hasRoomForPanes(windowSize.getState()),
  inks: (theme) => inksOf(themes[theme]),
  showViewer() {
    if (isViewerShown()) return navigation.dispatch(StackActions.popTo('Viewer'));
    screens.showLibrary();
    navigation.dispatch(StackActions.push('Viewer'));
  },
  showLibrary: () => navigation.dispatch(StackActions.popTo('Home', { screen: 'Library' })),
  showSettings: () => navigation.dispatch(StackActions.popTo('Home', { screen: 'Settings' })),
};
