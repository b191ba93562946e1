import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { bubbleLook } from '../../domain/notes/bubbleSize';
import type { SceneNote } from '../../domain/notes/sceneNotes';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { themedStyles, useTheme } from '../theme/useTheme';
import type { Bubbles } from './useBubbles';

const NoteBubble = memo(function NoteBubble({
  note,
  placed,
}: Pick<Bubbles, 'placed'> & { note: SceneNote }): ReactNode {
  const { id, label, stale, colour, size } = note;
  const { t } = useTranslation();
  const styles = useStyles();
  const look = { height: size.height, borderColor: useTheme().named[colour] };
  const place = useAnimatedStyle(() => {
    const box = placed.get().find(({ pins, folded }) => !folded && pins[0].note.id === id)?.box;
    if (!box) return { opacity: 0 };
    return { opacity: 1, width: box.width, transform: [{ translateX: box.x }, { translateY: box.y }] };
  });
  return (
    <Animated.View
      accessible
      role="note"
      aria-label={stale ? t('notes.staleLabel', { label }) : label}
      style={[styles.bubble, look, place]}
    >
      {stale && <Icon name="triangleAlert" tone="warning" size={bubbleLook.iconSize} />}
      <Text allowFontScaling={false} numberOfLines={size.lines} style={styles.text}>
        {label}
      </Text>
    </Animated.View>
  );
});

/** The notes' texts, in the system's fonts. They move on the UI thread, and render only as they come or go. */
export function NoteBubbles({ notes, placed }: Bubbles): ReactNode {
  const [shown, setShown] = useState<string[]>([]);
  useAnimatedReaction(
    () => placed.get().flatMap(({ pins, folded }) => (folded ? [] : [pins[0].note.id])),
    (ids, before) => {
      if (ids.join() !== before?.join()) scheduleOnRN(setShown, ids);
    },
  );
  return (
    <View style={useStyles().layer}>
      {notes
        .filter(({ id }) => shown.includes(id))
        .map((note) => (
          <NoteBubble key={note.id} note={note} placed={placed} />
        ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // The canvas takes the touches, so that a drag can start on a bubble.
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  bubble: {
    position: 'absolute',
    paddingHorizontal: bubbleLook.padding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: bubbleLook.iconGap,
    borderRadius: bubbleLook.radius,
    borderWidth: 1,
    backgroundColor: theme.surface,
  },
  text: { flex: 1, fontSize: bubbleLook.fontSize, lineHeight: bubbleLook.lineHeight, textAlign: 'center' },
}));
