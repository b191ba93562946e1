import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readMoment } from '../../domain/time/readLog';
import type { ReadTime } from '../../domain/time/readTime';
import { listSuspects } from '../../state/findings/scans';
import { goTo } from '../../state/measure/span';
import { describeTimeProblem, rangeTexts } from '../../state/measure/timeProblem';
import type { Timescale } from '../../trace/messages';
import { formatTime } from '../../trace/time';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useViewerAction, useWorkspace } from '../context';
import { LogReading } from './LogReading';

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

  const reading = useMemo(() => readMoment(text, trace), [text, trace]);
  const { log } = reading;
  const read = 'time' in reading ? reading : null;
  const error = 'problem' in reading && text.trim() ? describeTimeProblem(t, reading.problem, trace) : undefined;
  const hint = read
    ? t(read.rounded ? 'measure.roundedTo' : 'measure.readAs', { time: spell(read, timescale) })
    : t('measure.range', rangeTexts(trace));

  function go(): void {
    if (!read) return;
    close();
    act(goTo, read.time);
  }

  function investigate(): void {
    if (!read) return;
    close();
    act(listSuspects, read.time, log?.paths ?? []);
  }

  const actions = (
    <>
      <Button
        kind={log ? 'primary' : 'secondary'}
        title={t('findings.whatLedToIt')}
        disabled={!read}
        onPress={investigate}
      />
      <Button kind={log ? 'secondary' : 'primary'} title={t('measure.go')} disabled={!read} onPress={go} />
    </>
  );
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
          onSubmitEditing={log ? investigate : go}
        />
        {log && <LogReading {...log} />}
      </SheetBody>
    </Sheet>
  );
}
