import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LazyCanvas } from '../canvas/LazyCanvas';
import type { Camera } from '../canvas/useCamera';
import { useTab } from '../context';
import { MarkerFlags } from '../measure/MarkerFlags';
import { Overview } from '../measure/Overview';
import type { Arrangement } from './arrangement';
import { EmptyView } from './EmptyView';

export function useIsEmptyView(): boolean {
  return useTab(({ content }) => content.rows.length === 0);
}

export function ActiveView({ posture, overview }: Arrangement): ReactNode {
  const [camera, setCamera] = useState<Camera | null>(null);
  if (useIsEmptyView()) return <EmptyView />;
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
