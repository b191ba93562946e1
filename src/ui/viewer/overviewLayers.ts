import type { ComponentType } from 'react';

import { FindingMarks } from '../findings/FindingMarks';
import { MarkerMarks } from '../measure/OverviewMarks';
import { TroubleMarks } from '../transactions/TroubleMarks';

/** What the overview strip shows under the cursors, from back to front. Each draws some `OverviewMarks`. */
export const overviewLayers: ComponentType[] = [MarkerMarks, TroubleMarks, FindingMarks];
