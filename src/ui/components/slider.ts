import type { ViewProps } from 'react-native';

interface Slider {
  label: string;
  now: number;
  least?: number;
  most?: number;
  onStep(step: -1 | 1): unknown;
}

/** Lets a screen reader move what others drag. A phone takes only whole numbers, and its sizes seldom are. */
export function sliderProps({ label, now, least = 0, most = 100, onStep }: Slider): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': Math.round(least),
    'aria-valuemax': Math.round(most),
    'aria-valuenow': Math.round(now),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
