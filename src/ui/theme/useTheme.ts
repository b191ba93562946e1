import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { hasRoomForPanes } from './metrics';
import type { Theme } from './palette';
import { themes } from './themes';
import { windowSize } from './windowSize';

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives the styles for the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(describe(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

export function useRoomForPanes(): boolean {
  return useStore(windowSize, hasRoomForPanes);
}
