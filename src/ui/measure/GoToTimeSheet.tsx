import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readTime, type ReadTime } from '../../domain/time/readTime';
import { goTo } from '../../state/measure/span';
import type { Timescale } from '../../trace/messages';
import { formatTime } from '../../trace/time';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useViewerAction, useWorkspace } from '../context';

/** In the unit that was read, and as the readout will show it. */
function spell({ time, unit }: ReadTime, timescale: Timescale): string {
  return [...new Set([formatTime(time, timescale, unit), formatTime(time, timescale)])].join(' = ');
}

export function GoToTimeSheet({ close }: SheetProps<'goToTime'>): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const { trace } = useWorkspace();
  const { timescale } = trace;
  const [text, setText] = useState('');

  const reading = readTime(text, trace);
  const read = 'time' in reading ? reading : null;
  const range = { start: formatTime(trace.startTime, timescale), end: formatTime(trace.endTime, timescale) };
  const error = 'problem' in reading && text.trim() ? t(`measure.problems.${reading.problem}`, range) : undefined;
  const hint = read
    ? t(read.rounded ? 'measure.roundedTo' : 'measure.readAs', { time: spell(read, timescale) })
    : t('measure.range', range);

  function go(): void {
    if (!read) return;
    close();
    act(goTo, read.time);
  }

  const actions = <Button kind="primary" title={t('measure.go')} disabled={!read} onPress={go} />;
  return (
    <Sheet title={t('measure.goToTime')} onClose={close} actions={actions}>
      <SheetBody>
        <TextField
          autoFocus
          blurOnSubmit={false}
          enterKeyHint="go"
          keyboardType="numbers-and-punctuation"
          label={t('measure.time')}
          placeholder={t('measure.examples')}
          value={text}
          hint={hint}
          error={error}
          onChangeText={setText}
          onSubmitEditing={go}
        />
      </SheetBody>
    </Sheet>
  );
}
