import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectionOpacity } from '../../domain/scene/layers/rows';
import type { Anchor } from '../../state/screens';
import type { Path } from '../../trace/messages';
import { IconButton } from '../components/Button';
import { PathText } from '../components/PathText';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

export const lineHeight = 68;

interface Props {
  title: string;
  scope?: Path;
  remark?: string;
  time: string;
  /** In the other run, and in this one. Without a `scope` there is room for a line each. */
  before: string;
  after: string;
  current?: boolean;
  onPress: () => void;
  onMenu?: (anchor?: Anchor) => void;
}

export function DifferenceLine({
  title,
  scope,
  remark,
  time,
  before,
  after,
  current,
  onPress,
  onMenu,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const between = scope ? ' → ' : '\n';
  return (
    <View style={[styles.line, current && styles.current]}>
      <Touchable
        aria-current={current}
        style={[styles.body, !onMenu && styles.toEdge]}
        onPress={onPress}
        onLongPress={onMenu}
      >
        <View style={styles.across}>
          <Text numberOfLines={1} style={styles.grows}>
            {title}
          </Text>
          <Text variant="value" tone="muted">
            {time}
          </Text>
        </View>
        {scope && (
          <View style={styles.across}>
            <View style={styles.grows}>
              <PathText path={scope} />
            </View>
            <Text variant="caption" tone="muted">
              {remark}
            </Text>
          </View>
        )}
        <Text variant="value" numberOfLines={scope ? 1 : 2}>
          <Text variant="value" style={styles.before}>
            {before}
          </Text>
          {(before && after && between) + after}
        </Text>
      </Touchable>
      {onMenu && (
        <IconButton
          label={t('notes.actionsFor', { label: title })}
          icon="ellipsisVertical"
          tone="muted"
          onPress={onMenu}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  line: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
  },
  current: { backgroundColor: translucent(theme.accent, selectionOpacity) },
  body: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 16, gap: 1 },
  toEdge: { paddingRight: 16, paddingVertical: 8 },
  across: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  grows: { flex: 1 },
  before: { color: theme.named.violet },
}));
