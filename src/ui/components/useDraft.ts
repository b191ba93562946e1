import { useEffect, useState } from 'react';

import { holdDraft } from '../../state/drafts';
import { useApp } from '../context';

/** Makes a sheet a draft from its first change until it closes, even if its field is emptied in between. */
export function useDraft(isChanged: boolean): void {
  const app = useApp();
  const [wasChanged, setWasChanged] = useState(isChanged);
  if (isChanged && !wasChanged) setWasChanged(true);
  useEffect(() => (wasChanged ? holdDraft(app) : undefined), [app, wasChanged]);
}
