import { useState } from 'react';
import { useStore } from 'zustand';

import type { Library } from '../../state/library/library';
import { useApp } from '../context';

/** The library as it stood when it was last uncovered. Opening a trace changes it, and must not wait for its list. */
export function useRestingLibrary(): Library {
  const app = useApp();
  const library = useStore(app.library);
  const isUnderTask = useStore(app.task, Boolean);
  const isUnderViewer = useStore(app.workspace, Boolean);
  const [resting, setResting] = useState(library);
  if (!isUnderTask && !isUnderViewer && resting !== library) setResting(library);
  return resting;
}
