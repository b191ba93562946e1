import { noop } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { scopeAmong } from '../../domain/findings/failure';
import type { Path } from '../../trace/messages';
import { joinPath } from '../../trace/paths';
import { useWorkspace } from '../context';
import { Fact, Facts } from '../transactions/Facts';

/** What was picked out of a pasted message. */
export function LogReading({ stamp, paths }: { stamp: string; paths: Path[] }): ReactNode {
  const { t } = useTranslation();
  const { hierarchy } = useWorkspace().trace;
  const [scope, setScope] = useState<Path | null>(null);
  // The engine answers in order. If it fails, listing the suspects says why.
  useEffect(() => void scopeAmong(hierarchy, paths).then(setScope, noop), [hierarchy, paths]);
  const where = scope ? joinPath(scope) || t('findings.log.noScope') : '…';
  return (
    <Facts>
      <Fact long name={t('findings.log.time')} value={stamp} />
      <Fact long name={t('findings.log.scope')} value={where} />
    </Facts>
  );
}
