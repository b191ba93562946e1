import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectionOpacity } from '../../domain/scene/layers/rows';
import type { Entry } from '../../domain/transactions/merged';
import { showOnCanvas } from '../../state/decoders/navigate';
import { uncoverCanvas } from '../../state/panes';
import { IconButton } from '../components/Button';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useApp, useViewerAction, useWorkspace } from '../context';
import { target } from '../theme/metrics';
import { translucent, type Tone } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';
import { cellsOf, columns, statusTones, type Cells } from './cells';

const columnStyles = StyleSheet.create({
  time: { flex: 4 },
  decoder: { flex: 5 },
  type: { flex: 2 },
  address: { flex: 4 },
  data: { flex: 7 },
  status: { flex: 5 },
});

interface CellsProps {
  cells: Cells;
  statusTone: Tone;
}

function InColumns({ cells, statusTone }: CellsProps): ReactNode {
  return (
    <View style={useStyles().cells}>
      {columns.map((column) => (
        <Text
          key={column}
          variant="value"
          tone={column === 'status' ? statusTone : 'text'}
          numberOfLines={1}
          style={columnStyles[column]}
        >
          {cells[column]}
        </Text>
      ))}
    </View>
  );
}

/** What was carried, over when and by whom. */
function OnTwoLines({ cells, statusTone }: CellsProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.cells}>
        <Text variant="value" style={styles.type}>
          {cells.type}
        </Text>
        {cells.address !== '' && (
          <Text variant="value" tone="bus">
            {cells.address}
          </Text>
        )}
        <Text variant="value" numberOfLines={1} style={styles.fill}>
          {cells.data}
        </Text>
      </View>
      <View style={styles.cells}>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.fill}>
          {[cells.time, cells.decoder].join(' · ')}
        </Text>
        <Text variant="value" tone={statusTone}>
          {cells.status}
        </Text>
      </View>
    </>
  );
}

interface LineProps extends Entry {
  wide: boolean;
  picked: boolean;
}

export const TransactionLine = memo(function TransactionLine({ wide, picked, ...entry }: LineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const app = useApp();
  const act = useViewerAction();
  const cells = cellsOf(entry, useWorkspace().trace.timescale, t);
  const Arranged = wide ? InColumns : OnTwoLines;

  function show(): void {
    act(showOnCanvas, entry);
    uncoverCanvas(app);
  }
  const showDetails = (): void => void app.screens.show('transaction', { entry }).then((wanted) => wanted && show());

  return (
    <View style={[styles.line, picked && styles.picked]}>
      <Touchable
        aria-current={picked}
        accessibilityState={{ selected: picked }}
        style={styles.body}
        onPress={show}
        onLongPress={showDetails}
      >
        <Arranged cells={cells} statusTone={statusTones[entry.source.timeline.transactions.status(entry.row)]} />
      </Touchable>
      <IconButton
        label={t('transactions.details', { name: cells.time })}
        icon="info"
        tone="muted"
        onPress={showDetails}
      />
    </View>
  );
});

export function ColumnHeadings({ width }: { width: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.cells, styles.headings, { width }]}>
      {columns.map((column) => (
        <Text key={column} variant="caption" tone="muted" numberOfLines={1} style={columnStyles[column]}>
          {t(`transactions.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

export function SectionLine({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.body, styles.section]}>
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
    </View>
  );
}

const pickedBar = 3;
const inset = 14;

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  line: {
    flex: 1,
    flexDirection: 'row',
    borderLeftWidth: pickedBar,
    borderLeftColor: 'transparent',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.grid,
  },
  picked: { borderLeftColor: theme.accent, backgroundColor: translucent(theme.accent, selectionOpacity) },
  body: { flex: 1, minHeight: target, paddingLeft: inset - pickedBar, justifyContent: 'center', gap: 2 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  type: { minWidth: 40 },
  headings: { height: 24, paddingLeft: inset, paddingRight: target },
  section: { paddingLeft: inset, backgroundColor: theme.raised },
}));
