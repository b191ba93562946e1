import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { spacedStarts } from '../../domain/transactions/subset';
import { sourcesOf } from '../../state/decoders/table';
import { wavesOf } from '../../state/waves/waves';
import { useApp, useWorkspace } from '../context';
import { OverviewMarks } from '../measure/OverviewMarks';
import { statusTones } from './cells';

const mostMarksPerDecoder = 200n;

/** Errors and unanswered requests on the overview strip. */
export function TroubleMarks(): ReactNode {
  const workspace = useWorkspace();
  const decodings = useStore(wavesOf(useApp(), workspace), (waves) => waves.decodings);
  const spacing = (workspace.trace.endTime - workspace.trace.startTime) / mostMarksPerDecoder + 1n;
  const [unanswered = [], errors = []] = (['unanswered', 'errors'] as const).map((trouble) =>
    sourcesOf({ decodings }).flatMap(({ timeline }) => spacedStarts(timeline[trouble], spacing)),
  );
  return (
    <>
      <OverviewMarks hollow times={unanswered} tone={statusTones.unanswered} />
      <OverviewMarks times={errors} tone={statusTones.error} />
    </>
  );
}
