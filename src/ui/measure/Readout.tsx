import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cursorLetters, cursorNames, type Cursors } from '../../domain/scene/scene';
import { cursorSpan } from '../../domain/session/view';
import { countCycles, zoomToCursors } from '../../state/commands/measuring';
import { clearCursors } from '../../state/commands/navigation';
import type { Timescale } from '../../trace/messages';
import { formatFrequency, formatTime, naturalUnit, timeUnits, type TimeUnit } from '../../trace/time';
import { CommandIcons, CommandMenu } from '../components/CommandButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTab, useWorkspace } from '../context';
import { target } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { useCycles } from './useCycles';

interface Figure {
  text: string;
  tone: Tone;
}

const spanCommands = [zoomToCursors, countCycles, clearCursors];

function measure(cursors: Cursors, timescale: Timescale, unit?: TimeUnit): Figure[] {
  const figures = cursorNames.flatMap((name): Figure[] => {
    const time = cursors[name];
    return time === null ? [] : [{ text: `${cursorLetters[name]} ${formatTime(time, timescale, unit)}`, tone: name }];
  });
  const span = cursorSpan(cursors);
  if (!span) return figures;
  const delta = span.end - span.start;
  figures.push({ text: `Δ ${formatTime(delta, timescale, unit)}`, tone: 'text' });
  if (delta > 0n) figures.push({ text: formatFrequency(delta, timescale), tone: 'muted' });
  return figures;
}

/** Taps step from the trace's own unit up, then back to automatic. */
function Figures({ cursors }: { cursors: Cursors }): ReactNode {
  const { t } = useTranslation();
  const { timescale } = useWorkspace().trace;
  const [unit, setUnit] = useState<TimeUnit>();
  const times = measure(cursors, timescale, unit);
  const cycles = useCycles(cursors);
  const figures: Figure[] = cycles ? [...times, { text: cycles, tone: 'bit' }] : times;

  function changeUnit(): void {
    const from = unit ? timeUnits.indexOf(unit) + 1 : timeUnits.indexOf(naturalUnit(1n, timescale));
    setUnit(timeUnits.slice(from).find((next) => !isEqual(measure(cursors, timescale, next), times)));
  }

  const label = t('canvas.readout', { figures: figures.map(({ text }) => text).join(', ') });
  return (
    <Touchable aria-label={label} style={styles.figures} onPress={changeUnit}>
      {figures.map(({ text, tone }) => (
        <Text key={tone} variant="value" tone={tone} numberOfLines={1}>
          {text}
        </Text>
      ))}
    </Touchable>
  );
}

/** The cursors' times and what lies between them. A `compact` one folds its commands into a menu. */
export function Readout({ compact }: { compact: boolean }): ReactNode {
  const { t } = useTranslation();
  const cursors = { cursorA: useTab(({ view }) => view.cursorA), cursorB: useTab(({ view }) => view.cursorB) };
  const commands = cursorSpan(cursors) ? spanCommands : [clearCursors];
  if (cursorNames.every((name) => cursors[name] === null)) {
    return (
      <View style={styles.bar}>
        <Text variant="caption" tone="muted" numberOfLines={2} style={styles.hint}>
          {t('canvas.hint')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <Figures cursors={cursors} />
      {compact && commands.length > 1 ? (
        <CommandMenu title={t('measure.title')} icon="ruler" commands={commands} />
      ) : (
        <CommandIcons commands={commands} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: target, flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1, paddingHorizontal: 12 },
  figures: {
    flex: 1,
    minHeight: target,
    paddingLeft: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 16,
  },
});
