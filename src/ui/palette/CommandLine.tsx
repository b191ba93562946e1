import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FoundCommand } from '../../state/commands/search';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useShortcutKeys } from '../components/useShortcutKeys';
import { translucent } from '../theme/palette';
import { themedStyles, useRoomForPanes } from '../theme/useTheme';

interface Props extends FoundCommand {
  /** Enter runs it. */
  chosen: boolean;
  onPress: () => void;
}

export function CommandLine({ command, title, enabled, chosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  const shortcut = useShortcutKeys(command);
  // A phone's browser has no keyboard, and its titles need the room.
  const keys = useRoomForPanes() ? shortcut : [];
  return (
    <Touchable
      aria-current={chosen}
      disabled={!enabled}
      style={[styles.line, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Icon name={command.icon} tone={chosen ? 'accent' : 'muted'} />
      <Text numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.keys}>
        {keys.map((key) => (
          <Text key={key} variant="caption" tone="muted" style={styles.key}>
            {key}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  line: {
    flex: 1,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.accent, backgroundColor: translucent(theme.accent, 0.12) },
  title: { flex: 1 },
  keys: { flexDirection: 'row', gap: 4 },
  key: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 5,
    textAlign: 'center',
    backgroundColor: theme.raised,
  },
}));
