import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CursorName } from '../../domain/scene/scene';
import type { Time } from '../../trace/messages';
import { useTab, useWorkspace } from '../context';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

const places = 500;

interface Props {
  times: Time[];
  tone: Tone;
  /** Tells them from other marks of a like colour. */
  hollow?: boolean;
}

/** Times on the overview strip. Those too close to tell apart share a mark. */
export function OverviewMarks({ times, tone, hollow }: Props): ReactNode {
  const { startTime, endTime } = useWorkspace().trace;
  const colour = useTheme()[tone];
  const look = hollow ? [styles.hollow, { borderColor: colour }] : { backgroundColor: colour };
  const placeOf = (time: Time): number =>
    Math.round((places * Number(time - startTime)) / Number(endTime - startTime || 1n));
  return uniq(times.map(placeOf)).map((place) => (
    <View key={place} style={[styles.mark, { left: `${(100 * place) / places}%` }, look]} />
  ));
}

export function MarkerMarks(): ReactNode {
  const markers = useTab(({ content }) => content.markers);
  return <OverviewMarks times={markers.map(({ time }) => time)} tone="marker" />;
}

export function CursorMark({ name }: { name: CursorName }): ReactNode {
  const time = useTab(({ view }) => view[name]);
  return time !== null && <OverviewMarks times={[time]} tone={name} />;
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 3, bottom: 3, width: 2, marginLeft: -1 },
  hollow: { width: 6, borderWidth: 1, borderRadius: 2 },
});
