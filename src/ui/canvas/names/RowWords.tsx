import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlacedRow } from '../../../domain/scene/layout';
import type { Caption } from '../../../state/waves/kinds/kind';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { themedStyles } from '../../theme/useTheme';
import { RowName } from './RowName';

/** Deep groups would otherwise leave no room for names on a phone. */
export const indentOf = (depth: number): number => 10 + Math.min(depth, 4) * 7;

export function NameAndValue(line: Caption & PlacedRow): ReactNode {
  const { scope, value, isUnknown } = line;
  const styles = useStyles();
  return (
    <View style={styles.words}>
      {Boolean(scope) && (
        <Text variant="tiny" tone="muted" numberOfLines={1} ellipsizeMode="middle" style={styles.scope}>
          {scope}
        </Text>
      )}
      <RowName {...line} />
      {Boolean(value) && (
        <Text variant="value" tone={isUnknown ? 'unknown' : 'cursorA'} numberOfLines={1}>
          {value}
        </Text>
      )}
    </View>
  );
}

/** A curve's largest and smallest value, in the right corners of its name cell. */
export function Scale({ most, least, width }: Caption & { width: number }): ReactNode {
  return (
    <View style={[useStyles().scale, { width }]}>
      <Text variant="tiny" tone="muted">
        {most}
      </Text>
      <Text variant="tiny" tone="muted">
        {least}
      </Text>
    </View>
  );
}

/** A group's name or a comment, which runs on across the waves. */
export function Heading({ row, depth, isOpen, name, detail }: Caption & PlacedRow): ReactNode {
  const styles = useStyles();
  const isGroup = row.kind === 'group';
  return (
    <View aria-hidden style={[styles.heading, { left: indentOf(depth) }]}>
      {isGroup && (
        <View style={styles.chevron}>
          <Icon name={isOpen ? 'chevronDown' : 'chevronRight'} tone="muted" size={16} />
        </View>
      )}
      <Text variant="label" tone={isGroup ? 'text' : 'muted'} numberOfLines={1} style={styles.shrinking}>
        {name}
      </Text>
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </View>
  );
}

/** What a row has to say on the waves' side. */
export function Status({ name, problem, warning, progress }: Caption): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.status}>
      {problem && (
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {problem}
        </Text>
      )}
      {progress !== undefined && <ProgressBar label={t('canvas.loading', { name })} fraction={progress} />}
      {warning && (
        <View style={styles.warning}>
          <Icon name="triangleAlert" tone="warning" size={11} />
          <Text variant="tiny" tone="warning" numberOfLines={1}>
            {warning}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  words: { flex: 1, justifyContent: 'center' },
  // Three lines have to fit a row.
  scope: { marginTop: -1, marginBottom: -4 },
  scale: {
    position: 'absolute',
    top: 0,
    bottom: 1,
    paddingRight: 8,
    pointerEvents: 'none',
    paddingVertical: 3,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  heading: {
    position: 'absolute',
    top: 0,
    bottom: 1,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'none',
  },
  chevron: { marginHorizontal: -4 },
  shrinking: { flexShrink: 1 },
  status: { flex: 1, maxWidth: 320, paddingHorizontal: 14, justifyContent: 'center' },
  warning: {
    position: 'absolute',
    top: 0,
    left: 1,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderBottomRightRadius: 4,
    backgroundColor: theme.surface,
  },
}));
