import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { addDecoder, decoderSummary, exportTransactions, nextError } from '../../state/commands/decoders';
import { tableOf } from '../../state/decoders/table';
import { CommandIcons } from '../components/CommandButton';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { SearchField } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import { useApp, useWorkspace } from '../context';
import { radius, target } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useTable } from './useTable';

const commands = [nextError, decoderSummary, exportTransactions, addDecoder];

export function TableTools(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const table = tableOf(useApp(), useWorkspace());
  const { filter, unanswered, isBusy } = useTable((state) => state);
  return (
    <View style={styles.tools}>
      <View style={styles.filter}>
        <SearchField
          label={t('transactions.filter')}
          value={filter}
          onChangeText={(text) => table.setState({ filter: text })}
        />
      </View>
      <View style={styles.actions}>
        {unanswered.count > 0 && (
          <Touchable style={styles.jump} onPress={() => table.setState({ picked: unanswered.slice(0, 1)[0] })}>
            <Icon name="arrowDownToLine" tone="warning" size={16} />
            <Text variant="label" tone="warning" numberOfLines={1}>
              {t('transactions.unansweredCount', { number: unanswered.count })}
            </Text>
          </Touchable>
        )}
        <View style={styles.activity}>
          {isBusy && <ActivityIndicator aria-label={t('transactions.working')} color={theme.muted} />}
        </View>
        <CommandIcons commands={commands} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: 6, paddingVertical: 4, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  filter: { flexGrow: 100, flexBasis: 240, paddingHorizontal: 4 },
  actions: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  activity: { flexGrow: 1, minWidth: 24 },
  jump: {
    flexShrink: 1,
    height: target,
    paddingHorizontal: 8,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
