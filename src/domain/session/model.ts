import * as z from 'zod';

import type { Path, TraceInfo } from '../../trace/messages';
import { colourField, newId, pathField, timeField } from '../fields';

export const baseFormats = ['hex', 'udec', 'sdec', 'bin', 'oct', 'ascii'] as const;
export type BaseFormat = (typeof baseFormats)[number];

const signalRow = z.object({
  kind: z.literal('signal'),
  id: z.string(),
  path: pathField,
  format: z.enum(baseFormats),
  /** Shows enum labels where there are any, and `format` elsewhere. */
  enumerated: z.boolean(),
  colour: colourField.nullable(),
});
export type SignalRow = z.infer<typeof signalRow>;

export type Row = SignalRow;

/** What undo covers. */
const tabContent = z.object({ rows: z.array(signalRow) });
export type TabContent = z.infer<typeof tabContent>;

/** What undo leaves alone, so that it never moves the picture. */
const tabView = z.object({
  zoomStart: timeField,
  zoomEnd: timeField,
  scrollY: z.number(),
  cursorA: timeField.nullable(),
  cursorB: timeField.nullable(),
  openScopes: z.array(pathField),
  selectedRows: z.array(z.string()),
});
export type TabView = z.infer<typeof tabView>;

const viewTab = z.object({ id: z.string(), title: z.string(), content: tabContent, view: tabView });
export type ViewTab = z.infer<typeof viewTab>;

export const sessionSchema = z.object({
  id: z.string(),
  traceId: z.string(),
  name: z.string(),
  activeTabId: z.string(),
  tabs: z.tuple([viewTab], viewTab),
  updatedAt: z.int(),
});
export type Session = z.infer<typeof sessionSchema>;

type Extent = Pick<TraceInfo, 'startTime' | 'endTime'>;

export function newSignalRow(path: Path, format: BaseFormat): SignalRow {
  return { kind: 'signal', id: newId(), path, format, enumerated: false, colour: null };
}

export function newTab(title: string, { startTime, endTime }: Extent): ViewTab {
  return {
    id: newId(),
    title,
    content: { rows: [] },
    view: {
      zoomStart: startTime,
      zoomEnd: endTime,
      scrollY: 0,
      cursorA: null,
      cursorB: null,
      openScopes: [],
      selectedRows: [],
    },
  };
}

export function newSession(traceId: string, name: string, tab: ViewTab): Session {
  return { id: newId(), traceId, name, activeTabId: tab.id, tabs: [tab], updatedAt: Date.now() };
}

export function activeTab({ tabs, activeTabId }: Session): ViewTab {
  return tabs.find((tab) => tab.id === activeTabId) ?? tabs[0];
}
