import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { runCommand } from '../../state/commands/command';
import { panEarlier, panLater } from '../../state/commands/navigation';
import { formatTime, naturalUnit } from '../../trace/time';
import { sliderProps } from '../components/slider';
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
      {...sliderProps({
        label: t('canvas.waveform'),
        now: Number((100n * (start - startTime)) / (endTime - startTime || 1n)),
        onStep: (step) => runCommand(app, step > 0 ? panLater : panEarlier),
      })}
      aria-valuetext={t('canvas.range', {
        start: formatTime(start, timescale, unit),
        end: formatTime(end, timescale, unit),
      })}
      style={[StyleSheet.absoluteFill, { left }]}
    />
  );
}
