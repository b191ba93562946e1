import type { ComponentType } from 'react';

import { DifferenceStepper, FixedSampleBanner } from '../compare/Banners';
import { FindBar } from '../find/FindBar';
import { NoteStepper, RerunBanner, StaleNotesBanner } from '../notes/Banners';
import { TraceWarnings } from './TraceWarnings';

/** Under the header, from the top. Each draws nothing while it has nothing to say. */
export const banners: ComponentType[] = [
  TraceWarnings,
  RerunBanner,
  StaleNotesBanner,
  FixedSampleBanner,
  NoteStepper,
  DifferenceStepper,
  FindBar,
];
