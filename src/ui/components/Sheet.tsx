import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Anchor, SheetAnswer, SheetName, SheetParams } from '../../state/screens';
import { radius } from '../theme/metrics';
import { translucent } from '../theme/palette';
import { themedStyles, useRoomForPanes } from '../theme/useTheme';
import { IconButton } from './Button';
import { Text } from './Text';
import { SheetToast } from './Toast';
import { useSheetMotion } from './useSheetMotion';

export type SheetProps<Name extends SheetName> = SheetParams<Name> & { close: (answer?: SheetAnswer<Name>) => void };

interface Props {
  title: string;
  /** Shown in place of the title. */
  heading?: ReactNode;
  onClose: () => void;
  role?: 'dialog' | 'alertdialog';
  anchor?: Anchor;
  /** Takes all the height there is, for a list whose length changes as the user types. */
  tall?: boolean;
  /** Buttons that stay in view under the content. */
  actions?: ReactNode;
  /** A bar from edge to edge, at the very foot. */
  footer?: ReactNode;
  children: ReactNode;
}

const popoverWidth = 300;
const margin = 8;

/** On a phone it rises, and its header swipes it away. With more room it is a dialog, or a popover at its anchor. */
export function Sheet(props: Props): ReactNode {
  const { title, heading, onClose, role = 'dialog', anchor, tall, actions, footer, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const roomy = useRoomForPanes();
  const [height, setHeight] = useState(0);
  const { entrance, swipe, swiped } = useSheetMotion(!roomy, onClose);

  const popover: ViewStyle | undefined =
    roomy && anchor
      ? {
          position: 'absolute',
          width: popoverWidth,
          left: clamp(anchor.x, margin, window.width - popoverWidth - margin),
          top: clamp(anchor.y, insets.top + margin, window.height - insets.bottom - height - margin),
          opacity: height > 0 ? 1 : 0,
        }
      : undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, !popover && styles.shade]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
      <Animated.View style={[styles.stage, roomy && styles.centred, { paddingTop: insets.top + margin }, swiped]}>
        <Animated.View
          role={role}
          aria-modal
          aria-label={title}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={[
            styles.panel,
            !roomy && [styles.docked, { paddingBottom: insets.bottom }],
            tall && styles.tall,
            popover,
            entrance,
          ]}
        >
          <GestureDetector gesture={swipe} touchAction="pan-x">
            <View collapsable={false} style={styles.header}>
              {!roomy && <View style={styles.grabber} />}
              {heading ?? (
                <Text
                  role="heading"
                  aria-level={2}
                  variant={popover ? 'strong' : 'title'}
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </Text>
              )}
              <IconButton label={t('common.close')} icon="x" tone="muted" onPress={() => onClose()} />
            </View>
          </GestureDetector>
          {children}
          <SheetToast />
          {actions && <View style={styles.actions}>{actions}</View>}
          {footer}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A sheet's text or form, which scrolls when the keyboard leaves no room. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().body}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1, overflow: 'hidden' },
  shade: { backgroundColor: translucent(theme.shade, 0.55) },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', paddingBottom: margin },
  panel: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  docked: { maxWidth: 680, borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  tall: { height: 700 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  grabber: {
    position: 'absolute',
    top: 4,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: 2,
    opacity: 0.5,
    backgroundColor: theme.muted,
  },
  title: { flex: 1, paddingLeft: 12, marginVertical: 8 },
  body: { padding: 16, paddingTop: 4, gap: 16 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 12,
    gap: 8,
  },
}));
