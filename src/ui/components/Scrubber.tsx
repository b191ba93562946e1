import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { sliderProps } from './slider';

interface Props {
  height: number;
  fraction: number;
  onMove: (fraction: number) => void;
}

const spokenStep = 0.05;

/** A rail beside a long list that reaches any part of it in one drag. */
export function Scrubber({ height, fraction, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const travel = Math.max(1, height - target);
  const moveTo = (next: number): void => onMove(clamp(next, 0, 1));
  const follow = ({ y }: { y: number }): void => moveTo((y - target / 2) / travel);
  return (
    <GestureDetector gesture={Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow)}>
      <View
        {...sliderProps({
          label: t('common.scrubber'),
          now: fraction * 100,
          onStep: (step) => moveTo(fraction + step * spokenStep),
        })}
        style={styles.rail}
      >
        <View style={styles.track} />
        <View style={[styles.thumb, { top: fraction * travel }]}>
          <Icon name="chevronsUpDown" tone="muted" size={14} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((theme) => ({
  rail: { width: target, alignItems: 'center' },
  track: { flex: 1, width: 2, marginVertical: 8, backgroundColor: theme.raised },
  thumb: {
    position: 'absolute',
    width: 22,
    height: target,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
