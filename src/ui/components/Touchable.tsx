import { useContext, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import type { Modifiers } from '../../services';
import type { Anchor } from '../../state/screens';
import { AppContext } from '../context';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?: (anchor?: Anchor, keys?: Modifiers) => void;
  onLongPress?: (anchor?: Anchor) => void;
  /** Without one, a right click is a long press. */
  onRightClick?: (anchor: Anchor) => void;
  tooltip?: string;
}

/** A press by keyboard has no place. */
function anchorOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Anchor | undefined {
  return pageX || pageY ? { x: pageX, y: pageY } : undefined;
}

/** Only a browser's events have them. */
function modifiersOf({ nativeEvent }: GestureResponderEvent): Modifiers {
  const keys = nativeEvent as { shiftKey?: boolean; ctrlKey?: boolean; metaKey?: boolean };
  return { shift: Boolean(keys.shiftKey), command: Boolean(keys.ctrlKey || keys.metaKey) };
}

/** The base of every control: it shows that it is hovered, pressed or disabled. */
export function Touchable(props: TouchableProps): ReactNode {
  const { ref, style, onPress, onLongPress, onRightClick = onLongPress, tooltip, disabled, ...rest } = props;
  const styles = useStyles();
  const desk = useContext(AppContext)?.services.desk;
  const view = useRef<View>(null);
  const isHeld = useRef(false);
  useImperativeHandle(ref, () => view.current as View, []);
  useEffect(() => onRightClick && desk?.onRightClick(view.current, onRightClick), [desk, onRightClick]);
  useEffect(() => void (tooltip && desk?.setTooltip(view.current, tooltip)), [desk, tooltip]);

  function hold(event: GestureResponderEvent): void {
    isHeld.current = true;
    onLongPress?.(anchorOf(event));
  }

  function lift(event: GestureResponderEvent): void {
    // A browser would click whatever now lies under the finger, such as the menu that the long press opened.
    if (isHeld.current && event.cancelable) event.preventDefault();
  }

  return (
    <Pressable
      ref={view}
      role="button"
      disabled={disabled}
      onPress={onPress && ((event) => onPress(anchorOf(event), modifiersOf(event)))}
      onLongPress={onLongPress && hold}
      onTouchStart={() => (isHeld.current = false)}
      onTouchEnd={lift}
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
