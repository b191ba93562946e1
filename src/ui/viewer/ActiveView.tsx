import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LazyCanvas } from '../canvas/LazyCanvas';
import type { Camera } from '../canvas/useCamera';
import { CommandButtons } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { useTab } from '../context';
import { MarkerFlags } from '../measure/MarkerFlags';
import { Overview } from '../measure/Overview';
import type { Arrangement } from './arrangement';
import { emptyViewCommands } from './commandLists';

export function useIsEmptyView(): boolean {
  return useTab(({ content }) => content.rows.length === 0);
}

export function ActiveView({ posture, overview }: Arrangement): ReactNode {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<Camera | null>(null);
  if (useIsEmptyView()) {
    return (
      <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
        <EmptyState message={t('viewer.empty')}>
          <CommandButtons commands={emptyViewCommands} style={styles.button} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      {posture !== 'sideways' && <Overview camera={camera} commands={overview} />}
      <View style={styles.fill}>
        <LazyCanvas cameraRef={setCamera} />
        {camera && <MarkerFlags camera={camera} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 }, button: { minWidth: 200 } });
