import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { backToLibrary } from '../../state/commands/general';
import { formatTime } from '../../trace/time';
import { CommandIcon, CommandIcons, CommandMenu, CommandTile } from '../components/CommandButton';
import { Text } from '../components/Text';
import { TileBar } from '../components/Tile';
import { useWorkspace } from '../context';
import { themedStyles } from '../theme/useTheme';
import type { Arrangement } from './arrangement';

export function TraceTitle(): ReactNode {
  const { t } = useTranslation();
  const { entry, trace } = useWorkspace();
  const duration = formatTime(trace.endTime - trace.startTime, trace.timescale);
  return (
    <View style={useStyles().titles}>
      <Text role="heading" variant="strong" numberOfLines={1}>
        {entry.fileName}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {t('viewer.facts', { duration, count: trace.variableCount })}
      </Text>
    </View>
  );
}

/** Its children fill the room between Back and the commands. */
export function Header({ header, menu, children }: Arrangement & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().header}>
      <CommandIcon command={backToLibrary} />
      {children}
      <CommandIcons commands={header} />
      <CommandMenu title={t('viewer.more')} icon="ellipsisVertical" commands={menu} />
    </View>
  );
}

/** Along the bottom of an upright phone, and down the side of one held sideways, which has no height to spare. */
export function ThumbBar({ thumb, posture }: Arrangement): ReactNode {
  const styles = useStyles();
  const tiles = thumb.map((command) => <CommandTile key={command.title} command={command} />);
  if (posture !== 'sideways') return <TileBar role="toolbar">{tiles}</TileBar>;
  return (
    <View role="toolbar" style={styles.rail}>
      {tiles}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  header: { paddingHorizontal: 2, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, minHeight: 52, justifyContent: 'center' },
  rail: { width: 72, borderLeftWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
}));
