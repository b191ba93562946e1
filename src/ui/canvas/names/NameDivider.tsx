import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Stage } from '../../../domain/scene/scene';
import { sliderProps } from '../../components/slider';
import { target } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { mouseReach, narrowestNames, narrowestWaves, type NameResize } from './useNameResize';

/** The handle on the names' edge, and the line that follows its drag. */
export function NameDivider({ stage: { left, width }, dragged, resize }: NameResize & { stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const guide = useAnimatedStyle(() => ({
    opacity: dragged.get() === null ? 0 : 1,
    transform: [{ translateX: dragged.get() ?? 0 }],
  }));
  return (
    <>
      <Animated.View style={[styles.guide, guide]} />
      <View style={[styles.edge, { left: left - mouseReach - 1 }]}>
        <View
          {...sliderProps({
            label: t('rows.nameWidth'),
            now: left,
            least: narrowestNames,
            most: left + width - narrowestWaves,
            onStep: (step) => resize(left + step * target),
          })}
          style={styles.handle}
        >
          <View style={styles.pill} />
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  guide: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: theme.accent, pointerEvents: 'none' },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2 * mouseReach,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  // Taps go through to the row beneath.
  handle: { width: target, height: target, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  pill: { width: 4, height: 32, borderRadius: 2, opacity: 0.6, backgroundColor: theme.muted },
}));
