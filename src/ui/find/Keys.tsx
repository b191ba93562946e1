import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../components/Text';
import { Touchable, type TouchableProps } from '../components/Touchable';
import { radius, target } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

export function Key({ text, tone, ...rest }: TouchableProps & { text: string; tone?: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={styles.key} {...rest}>
      <Text variant="value" tone={tone} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

interface GroupProps {
  title: string;
  /** For keys that come and go, which must not move those below them. */
  inOneLine?: boolean;
  children: ReactNode;
}

export function KeyGroup({ title, inOneLine, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="label" tone="muted">
        {title}
      </Text>
      {inOneLine ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.group}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.keys}>{children}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { gap: 6 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  key: {
    height: target,
    minWidth: target,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: radius.control,
    backgroundColor: theme.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontSize: 14, lineHeight: 20 },
}));
