import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colour } from '../../domain/fields';
import { useTheme } from '../theme/useTheme';

/** A dot in one of the user's colours, or an empty ring for none. */
export function Swatch({ colour }: { colour: Colour | null }): ReactNode {
  const { named, muted } = useTheme();
  const paint = colour ? { backgroundColor: named[colour] } : { borderWidth: 1.5, borderColor: muted };
  return <View style={[styles.dot, paint]} />;
}

const styles = StyleSheet.create({ dot: { width: 20, height: 20, borderRadius: 10 } });
