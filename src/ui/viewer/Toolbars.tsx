import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { backToLibrary, signalTree } from '../../state/commands/general';
import { fitAll, nextEdge, previousEdge } from '../../state/commands/navigation';
import { formatTime } from '../../trace/time';
import { CommandIcon, CommandTile } from '../components/CommandButton';
import { Text } from '../components/Text';
import { useWorkspace } from '../context';
import { themedStyles } from '../theme/useTheme';

const frequent = [signalTree, previousEdge, nextEdge, fitAll];

/** A phone held upright has its frequent actions at the bottom. Anything wider has room for them on top. */
function useThumbBar(): boolean {
  return useWindowDimensions().width < 640;
}

export function Header(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, trace } = useWorkspace();
  const shown = useThumbBar() ? [] : frequent;
  const duration = formatTime(trace.endTime - trace.startTime, trace.timescale);
  return (
    <View style={styles.header}>
      <CommandIcon command={backToLibrary} />
      <View style={styles.titles}>
        <Text role="heading" variant="strong" numberOfLines={1}>
          {entry.fileName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {t('viewer.facts', { duration, count: trace.variableCount })}
        </Text>
      </View>
      {shown.map((command) => (
        <CommandIcon key={command.title} command={command} />
      ))}
    </View>
  );
}

export function ThumbBar(): ReactNode {
  const styles = useStyles();
  if (!useThumbBar()) return null;
  return (
    <View role="toolbar" style={styles.thumbBar}>
      {frequent.map((command) => (
        <CommandTile key={command.title} command={command} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { minHeight: 52, paddingHorizontal: 2, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  thumbBar: { padding: 2, flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
}));
