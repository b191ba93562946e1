import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { inTimeOrder } from '../../domain/session/markers';
import type { Marker } from '../../domain/session/model';
import { addMarker } from '../../state/commands/measuring';
import { showMarkerMenu } from '../../state/measure/markers';
import { goTo } from '../../state/measure/span';
import { uncoverCanvas } from '../../state/panes';
import { formatTime } from '../../trace/time';
import { IconButton } from '../components/Button';
import { CommandButton } from '../components/CommandButton';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { VirtualList } from '../components/VirtualList';
import { useApp, useTab, useViewerAction, useWorkspace } from '../context';
import type { Panel } from '../viewer/panels';

function MarkerLine({ marker, before }: { marker: Marker; before?: Marker }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const act = useViewerAction();
  const { timescale } = useWorkspace().trace;
  function visit(): void {
    uncoverCanvas(app);
    act(goTo, marker.time);
  }
  return (
    <View style={styles.line}>
      <Touchable style={styles.facts} onPress={visit}>
        <Icon name="flag" tone="marker" size={16} />
        <Text numberOfLines={1} style={styles.label}>
          {marker.label}
        </Text>
        {before && <Text variant="value" tone="muted">{`+${formatTime(marker.time - before.time, timescale)}`}</Text>}
        <Text variant="value" style={styles.time}>
          {formatTime(marker.time, timescale)}
        </Text>
      </Touchable>
      <IconButton
        label={t('viewer.menuOf', { name: marker.label })}
        icon="ellipsisVertical"
        tone="muted"
        onPress={(anchor) => act(showMarkerMenu, marker, anchor)}
      />
    </View>
  );
}

function MarkerList(): ReactNode {
  const { t } = useTranslation();
  const markers = inTimeOrder(useTab(({ content }) => content.markers));
  if (markers.length === 0) {
    return (
      <EmptyState message={t('markers.empty')}>
        <CommandButton command={addMarker} />
      </EmptyState>
    );
  }
  function rowAt(index: number): ReactNode {
    const marker = markers[index];
    return marker && <MarkerLine marker={marker} before={markers[index - 1]} />;
  }
  return <VirtualList label={t('markers.title')} count={markers.length} rowAt={rowAt} />;
}

export const markersPanel: Panel = {
  title: 'markers.title',
  icon: 'flag',
  useCount: () => useTab(({ content }) => content.markers.length),
  Content: MarkerList,
};

const styles = StyleSheet.create({
  line: { flex: 1, paddingRight: 2, flexDirection: 'row' },
  facts: { flex: 1, paddingLeft: 14, paddingRight: 4, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  time: { minWidth: 72, textAlign: 'right' },
});
