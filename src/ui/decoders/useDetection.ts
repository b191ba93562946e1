import { uniq } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { busTitle } from '../../domain/session/decoderRows';
import { detectionOf, startDetection, type Detection } from '../../state/decoders/detection';
import type { Path } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import { useApp, useWorkspace } from '../context';

/** The tree can be on screen as a trace opens, and its marks must not hold up the first picture. */
const treeDelayMs = 700;

export function useDetection<Part>(select: (detection: Detection) => Part, delayMs = 0): Part {
  const app = useApp();
  const workspace = useWorkspace();
  useEffect(() => {
    const timer = setTimeout(() => void startDetection(app, workspace), delayMs);
    return () => clearTimeout(timer);
  }, [app, workspace, delayMs]);
  return useStore(detectionOf(app, workspace), select);
}

/** The protocols of the buses that a scope holds, or an empty text. */
export function useProtocolsIn(scope: Path): string {
  const buses = useDetection(({ byScope }) => byScope.get(pathKey(scope)), treeDelayMs) ?? [];
  return uniq(buses.map(({ protocol }) => busTitle({ protocol }))).join(' · ');
}
