import { useStore } from 'zustand';

import { listedFindings, type Scans, scansOf } from '../../state/findings/scans';
import { useApp, useWorkspace } from '../context';

export function useScans<Part>(select: (scans: Scans) => Part): Part {
  return useStore(scansOf(useApp(), useWorkspace()), select);
}

export function useFindingCount(): number | undefined {
  return useScans(listedFindings)?.length;
}
