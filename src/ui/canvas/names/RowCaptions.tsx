import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { selectionOpacity } from '../../../domain/scene/layers/rows';
import type { PlacedRow } from '../../../domain/scene/layout';
import { waveRowHeight } from '../../../domain/scene/waves/look';
import type { Modifiers } from '../../../services';
import { showRowMenu } from '../../../state/rows/menu';
import { ensureSelected } from '../../../state/rows/selection';
import type { Anchor } from '../../../state/screens';
import { kindOf } from '../../../state/waves/kinds';
import type { Caption, RowContext } from '../../../state/waves/kinds/kind';
import { pressRow } from '../../../state/waves/pressRow';
import { Touchable } from '../../components/Touchable';
import { useViewerAction } from '../../context';
import { translucent } from '../../theme/palette';
import { themedStyles } from '../../theme/useTheme';
import { useWaves } from '../useWaves';
import { Heading, indentOf, NameAndValue, Scale, Status } from './RowWords';
import { holdMs } from './useRowDrag';

type Line = PlacedRow & Caption & { selected: boolean };

interface Props {
  nameWidth: number;
  /** Whether the latest touch has lifted a row. A browser ends that touch with a click all the same. */
  lifted: SharedValue<boolean>;
}

function linesOf(context: RowContext): Line[] {
  return context.rows.map((placed) => ({
    ...placed,
    ...kindOf(placed.row).caption(placed.row, context),
    selected: context.tab.view.selectedRows.includes(placed.row.id),
  }));
}

/** All that the cell shows, in its order, so that voice control finds it by what is seen. */
function labelOf(t: TFunction, { marks = '', scope, name, detail, value }: Caption): string {
  const title = compact([marks + (scope ? `${scope}.${name}` : name), detail]).join(' ') || t('rows.blank');
  return value ? t('canvas.nameAndValue', { name: title, value }) : title;
}

const RowCaption = memo(function RowCaption({ nameWidth, lifted, ...line }: Line & Props): ReactNode {
  const { row, top, height, depth, isOpen, selected } = line;
  const { t } = useTranslation();
  const styles = useStyles();
  const act = useViewerAction();
  const isGroup = row.kind === 'group';
  const isHeading = isGroup || row.kind === 'comment';
  const hasScale = line.most !== undefined;
  const isBesideScale = hasScale && height < 2 * waveRowHeight;

  function press(anchor?: Anchor, keys?: Modifiers): void {
    if (!anchor || !lifted.get()) act(pressRow, row, keys);
  }

  return (
    <View role="listitem" aria-current={selected} aria-level={depth + 1} style={[styles.row, { top, height }]}>
      {isGroup && <View style={[styles.band, { width: nameWidth }]} />}
      <Touchable
        aria-label={labelOf(t, line)}
        aria-expanded={isGroup ? isOpen : undefined}
        accessibilityState={{ selected }}
        accessibilityActions={[{ name: 'longpress', label: t('rows.actions') }]}
        onAccessibilityAction={() => act(showRowMenu, row)}
        style={[
          styles.cell,
          { width: nameWidth, paddingLeft: indentOf(depth) },
          isBesideScale && styles.besideScale,
          selected && styles.selected,
        ]}
        delayLongPress={holdMs}
        onPress={press}
        onLongPress={() => act(ensureSelected, row)}
        onRightClick={(anchor) => act(showRowMenu, row, anchor)}
      >
        {selected && <View style={styles.selectionBar} />}
        {!isHeading && <NameAndValue {...line} />}
      </Touchable>
      {hasScale && <Scale {...line} width={nameWidth} />}
      {isHeading ? <Heading {...line} /> : <Status {...line} />}
    </View>
  );
});

/** The name column, and the words that stand in for a drawing. Only the rows in and near the view exist. */
export function RowCaptions(props: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="list" aria-label={t('canvas.rows')} style={styles.list}>
      {useWaves(linesOf).map((line) => (
        <RowCaption key={line.row.id} {...props} {...line} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { flex: 1 },
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  band: { position: 'absolute', left: 0, top: 0, bottom: 1, backgroundColor: theme.raised },
  cell: { paddingRight: 4, flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.grid },
  besideScale: { paddingRight: 44 },
  selected: { backgroundColor: translucent(theme.accent, selectionOpacity) },
  selectionBar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3, backgroundColor: theme.accent },
}));
