import { useStore } from 'zustand';

import { comparedBusesOf, type ComparedBuses } from '../../state/compare/buses';
import { comparedOf, type Compared } from '../../state/compare/comparison';
import { useApp, useWorkspace } from '../context';

export function useCompared(): Compared | null {
  return useStore(comparedOf(useApp(), useWorkspace()));
}

export function useComparedBuses<Part>(select: (state: ComparedBuses) => Part): Part {
  return useStore(comparedBusesOf(useApp(), useWorkspace()), select);
}

export function useDifferenceCount(): number | undefined {
  return useCompared()?.signals.differing;
}
