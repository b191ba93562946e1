import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { runCommand } from '../../state/commands/command';
import { panEarlier, panLater } from '../../state/commands/navigation';
import { formatTime, naturalUnit } from '../../trace/time';
import { useApp, useTab, useWorkspace } from '../context';

/** The waves as a screen reader meets them: it hears the visible times, and can pan. */
export function VisibleRange({ left }: { left: number }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { timescale, startTime, endTime } = useWorkspace().trace;
  const start = useTab(({ view }) => view.zoomStart);
  const end = useTab(({ view }) => view.zoomEnd);
  const unit = naturalUnit(end, timescale);
  return (
    <View
      accessible
      role="slider"
      aria-label={t('canvas.waveform')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Number((100n * (start - startTime)) / (endTime - startTime || 1n))}
      aria-valuetext={t('canvas.range', {
        start: formatTime(start, timescale, unit),
        end: formatTime(end, timescale, unit),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        runCommand(app, nativeEvent.actionName === 'increment' ? panLater : panEarlier)
      }
      style={[StyleSheet.absoluteFill, { left }]}
    />
  );
}
