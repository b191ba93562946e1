import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import type { Anchor } from '../../state/screens';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?: (anchor?: Anchor) => void;
  onLongPress?: (anchor?: Anchor) => void;
}

/** A press by keyboard has no place. */
function anchorOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Anchor | undefined {
  return pageX || pageY ? { x: pageX, y: pageY } : undefined;
}

/** The base of every control: it shows that it is hovered, pressed or disabled. */
export function Touchable({ style, onPress, onLongPress, disabled, ...rest }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && ((event) => onPress(anchorOf(event)))}
      onLongPress={onLongPress && ((event) => onLongPress(anchorOf(event)))}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        (hovered || pressed) && styles.lit,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  lit: { backgroundColor: translucent(theme.text, 0.06) },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.35 },
}));
