import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Finding } from '../../domain/findings/finding';
import { selectionOpacity } from '../../domain/scene/layers/rows';
import type { IconName } from '../../state/commands/command';
import { detailOf, titleOf } from '../../state/findings/explain';
import { findingTabsOf, showFinding } from '../../state/findings/show';
import { scopeOf } from '../../trace/paths';
import { formatTime } from '../../trace/time';
import { Icon } from '../components/Icon';
import { PathText } from '../components/PathText';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useApp, useTab, useViewerAction, useWorkspace } from '../context';
import { type Tone, translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

const icons: Record<Finding['kind'], { name: IconName; tone: Tone }> = {
  unknown: { name: 'circleX', tone: 'danger' },
  stall: { name: 'hourglass', tone: 'danger' },
  unanswered: { name: 'hourglass', tone: 'danger' },
  error: { name: 'triangleAlert', tone: 'warning' },
  stopped: { name: 'circlePause', tone: 'warning' },
  changed: { name: 'activity', tone: 'muted' },
};

export function FindingLine({ finding }: { finding: Finding }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const act = useViewerAction();
  const workspace = useWorkspace();
  const { timescale } = workspace.trace;
  const tabIds = findingTabsOf(useApp(), workspace);
  const current = useTab(({ id }) => id === tabIds.get(finding));
  return (
    <Touchable
      aria-current={current}
      style={[styles.line, current && styles.current]}
      onPress={() => act(showFinding, finding)}
    >
      <Icon {...icons[finding.kind]} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text numberOfLines={2} style={styles.title}>
            {titleOf(t, finding)}
          </Text>
          <Text variant="value" tone="muted">
            {formatTime(finding.time, timescale)}
          </Text>
        </View>
        <View style={styles.facts}>
          <Text variant="caption" tone="muted">
            {detailOf(t, finding, timescale)}
          </Text>
          <PathText path={scopeOf(finding.path)} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  line: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    gap: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
  },
  current: { backgroundColor: translucent(theme.accent, selectionOpacity) },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
}));
