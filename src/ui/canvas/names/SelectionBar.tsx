import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { rowActions } from '../../../state/commands/editing';
import { moveDown, moveUp, selectAll } from '../../../state/commands/rows';
import { pickingOf } from '../../../state/rows/selection';
import { layoutOf } from '../../../state/waves/kinds';
import { Button } from '../../components/Button';
import { CommandIcons } from '../../components/CommandButton';
import { Text } from '../../components/Text';
import { useApp, useTab, useWorkspace } from '../../context';
import { themedStyles } from '../../theme/useTheme';

const commands = [selectAll, moveUp, moveDown, rowActions];

/** Stands under the rows while each tap adds one to the selection. */
export function SelectionBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const picking = pickingOf(useApp(), useWorkspace());
  const count = useTab((tab) => tab.view.selectedRows.filter((id) => layoutOf(tab).byId.has(id)).length);
  if (!useStore(picking)) return null;
  return (
    <View role="toolbar" aria-label={t('rows.selection')} style={styles.bar}>
      <Text variant="label" aria-live="polite" style={styles.count}>
        {t('rows.selected', { number: count })}
      </Text>
      <CommandIcons commands={commands} />
      <Button kind="quiet" title={t('rows.done')} onPress={() => picking.setState(false)} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.accent,
    backgroundColor: theme.raised,
  },
  count: { flex: 1 },
}));
