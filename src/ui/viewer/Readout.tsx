import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cursorLetters, cursorNames, type Cursors } from '../../domain/scene/scene';
import { clearCursors } from '../../state/commands/navigation';
import type { Timescale } from '../../trace/messages';
import { formatFrequency, formatTime, naturalUnit, timeUnits, type TimeUnit } from '../../trace/time';
import { CommandIcon } from '../components/CommandButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTab, useWorkspace } from '../context';
import { target } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

interface Figure {
  text: string;
  tone: Tone;
}

function measure(cursors: Cursors, timescale: Timescale, unit?: TimeUnit): Figure[] {
  const figures = cursorNames.flatMap((name): Figure[] => {
    const time = cursors[name];
    return time === null ? [] : [{ text: `${cursorLetters[name]} ${formatTime(time, timescale, unit)}`, tone: name }];
  });
  const { cursorA, cursorB } = cursors;
  if (cursorA === null || cursorB === null) return figures;
  const delta = cursorA > cursorB ? cursorA - cursorB : cursorB - cursorA;
  figures.push({ text: `Δ ${formatTime(delta, timescale, unit)}`, tone: 'text' });
  if (delta > 0n) figures.push({ text: formatFrequency(delta, timescale), tone: 'muted' });
  return figures;
}

/** The cursors' times and what lies between them. Taps step from the trace's own unit up, then back to automatic. */
export function Readout(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timescale } = useWorkspace().trace;
  const cursors = { cursorA: useTab(({ view }) => view.cursorA), cursorB: useTab(({ view }) => view.cursorB) };
  const [unit, setUnit] = useState<TimeUnit>();
  const figures = measure(cursors, timescale, unit);

  function changeUnit(): void {
    const from = unit ? timeUnits.indexOf(unit) + 1 : timeUnits.indexOf(naturalUnit(1n, timescale));
    setUnit(timeUnits.slice(from).find((next) => !isEqual(measure(cursors, timescale, next), figures)));
  }

  if (figures.length === 0) {
    return (
      <View style={styles.bar}>
        <Text variant="caption" tone="muted" style={styles.hint}>
          {t('canvas.hint')}
        </Text>
      </View>
    );
  }
  const label = t('canvas.readout', { figures: figures.map(({ text }) => text).join(', ') });
  return (
    <View style={styles.bar}>
      <Touchable aria-label={label} style={styles.figures} onPress={changeUnit}>
        {figures.map(({ text, tone }) => (
          <Text key={tone} variant="value" tone={tone}>
            {text}
          </Text>
        ))}
      </Touchable>
      <CommandIcon command={clearCursors} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    minHeight: target,
    boxSizing: 'content-box',
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  hint: { paddingHorizontal: 10 },
  figures: {
    flex: 1,
    minHeight: target,
    paddingLeft: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 16,
  },
}));
