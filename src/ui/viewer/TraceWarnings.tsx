import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeWarning } from '../../state/errors';
import { Banner } from '../components/Banner';
import { useWorkspace } from '../context';

/** One at a time, so that they never crowd out the waveform. */
export function TraceWarnings(): ReactNode {
  const { t } = useTranslation();
  const { warnings, timescale } = useWorkspace().trace;
  const [dismissed, setDismissed] = useState(0);
  const warning = warnings[dismissed];
  return (
    warning && <Banner message={describeWarning(t, warning, timescale)} onDismiss={() => setDismissed(dismissed + 1)} />
  );
}
