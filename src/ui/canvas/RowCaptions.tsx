import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectionOpacity } from '../../domain/scene/layers/rows';
import type { PlacedRow } from '../../domain/scene/layout';
import { kindOf } from '../../state/waves/kinds';
import type { Caption, RowContext } from '../../state/waves/kinds/kind';
import { pressRow } from '../../state/waves/pressRow';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useViewerAction } from '../context';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';
import { useWaves } from './useWaves';

type Line = PlacedRow & Caption & { selected: boolean };

function linesOf(context: RowContext): Line[] {
  return context.rows.map((placed) => ({
    ...placed,
    ...kindOf(placed.row).caption(placed.row, context),
    selected: context.tab.view.selectedRows.includes(placed.row.id),
  }));
}

const RowCaption = memo(function RowCaption(props: Line & { nameWidth: number }): ReactNode {
  const { row, top, height, selected, name, detail, value, isUnknown, problem, progress, nameWidth } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const act = useViewerAction();
  return (
    <View role="listitem" aria-current={selected} style={[styles.row, { top, height }]}>
      <Touchable
        aria-label={value ? t('canvas.nameAndValue', { name, value }) : name}
        accessibilityState={{ selected }}
        style={[styles.cell, { width: nameWidth }, selected && styles.selected]}
        onPress={() => act(pressRow, row)}
      >
        {selected && <View style={styles.selectionBar} />}
        <Text variant="label" tone={problem ? 'muted' : 'text'} numberOfLines={1}>
          {name}
          {detail && <Text variant="tiny" tone="muted">{` ${detail}`}</Text>}
        </Text>
        {Boolean(value) && (
          <Text variant="value" tone={isUnknown ? 'unknown' : 'cursorA'} numberOfLines={1}>
            {value}
          </Text>
        )}
      </Touchable>
      <View style={styles.status}>
        {problem && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {problem}
          </Text>
        )}
        {progress !== undefined && <ProgressBar label={t('canvas.loading', { name })} fraction={progress} />}
      </View>
    </View>
  );
});

/** The name column, and the words that stand in for a drawing. Only the rows in and near the view exist. */
export function RowCaptions({ nameWidth }: { nameWidth: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="list" aria-label={t('canvas.rows')} style={styles.list}>
      {useWaves(linesOf).map((line) => (
        <RowCaption key={line.row.id} nameWidth={nameWidth} {...line} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { flex: 1 },
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  cell: { paddingLeft: 10, paddingRight: 6, justifyContent: 'center', borderBottomWidth: 1, borderColor: theme.raised },
  selected: { backgroundColor: translucent(theme.accent, selectionOpacity) },
  selectionBar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3, backgroundColor: theme.accent },
  status: { flex: 1, maxWidth: 320, paddingHorizontal: 14, justifyContent: 'center' },
}));
