import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { mostPatterns, readPatterns } from '../../domain/compare/options';
import { readTime } from '../../domain/time/readTime';
import { describeTimeProblem } from '../../state/measure/timeProblem';
import { formatTime } from '../../trace/time';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useDraft } from '../components/useDraft';
import { useTab, useWorkspace } from '../context';

export function CompareOptionsSheet({ initial, close }: SheetProps<'compareOptions'>): ReactNode {
  const { t } = useTranslation();
  const { trace } = useWorkspace();
  const { timescale } = trace;
  const cursorA = useTab(({ view }) => view.cursorA);
  const [start, setStart] = useState(initial.startTime > 0n ? formatTime(initial.startTime, timescale) : '');
  const [patterns, setPatterns] = useState(initial.ignored.join('\n'));
  useDraft(patterns !== initial.ignored.join('\n'));

  const reading = start.trim() ? readTime(start, trace) : { time: 0n };
  const ignored = readPatterns(patterns);
  const areTooMany = ignored.length > mostPatterns;
  const options = 'time' in reading && !areTooMany ? { ...initial, startTime: reading.time, ignored } : undefined;

  const actions = (
    <>
      {cursorA !== null && (
        <Button kind="quiet" title={t('compare.fromCursor')} onPress={() => setStart(formatTime(cursorA, timescale))} />
      )}
      <Button kind="primary" title={t('compare.title')} disabled={!options} onPress={() => close(options)} />
    </>
  );
  return (
    <Sheet title={t('compare.options')} onClose={close} actions={actions}>
      <SheetBody>
        <TextField
          keyboardType="numbers-and-punctuation"
          label={t('compare.startTime')}
          placeholder={formatTime(trace.startTime, timescale)}
          value={start}
          hint={t('compare.startHint')}
          error={'problem' in reading ? describeTimeProblem(t, reading.problem, trace) : undefined}
          onChangeText={setStart}
        />
        <TextField
          multiline
          label={t('compare.ignore')}
          value={patterns}
          hint={t('compare.ignoreHint')}
          error={areTooMany ? t('compare.tooManyPatterns', { most: mostPatterns }) : undefined}
          style={styles.patterns}
          onChangeText={setPatterns}
        />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ patterns: { height: 120, paddingVertical: 10, textAlignVertical: 'top' } });
