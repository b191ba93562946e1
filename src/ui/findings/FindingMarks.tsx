import type { ReactNode } from 'react';

import { OverviewMarks } from '../measure/OverviewMarks';
import { useScans } from './useScans';

/** The whole trace's findings on the overview strip. */
export function FindingMarks(): ReactNode {
  const findings = useScans(({ whole }) => whole);
  return findings && <OverviewMarks times={findings.map(({ time }) => time)} tone="danger" />;
}
