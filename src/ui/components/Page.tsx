import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radius, readingWidth, target } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

/** The scrolling column of a main tab. `action` stands beside its title. */
export function Page({ title, action, children }: Props & { action?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <ScrollView contentContainerStyle={styles.column}>
        {title ? (
          <View style={styles.heading}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            {action}
          </View>
        ) : null}
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

/** Rows on one card. */
export function Section({ title, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" aria-level={2} variant="label" tone="muted">
          {title}
        </Text>
      ) : null}
      <View style={styles.card}>
        {Children.map(children, (child, index) => child && <View style={index > 0 && styles.divided}>{child}</View>)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.canvas },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: readingWidth,
    alignSelf: 'center',
    padding: 16,
    paddingTop: 24,
    gap: 20,
  },
  heading: { minHeight: target, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  section: { gap: 8 },
  card: {
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
}));
