import * as z from 'zod';

import type { Path, TraceInfo } from '../../trace/messages';
import { colourField, newId, openObject, pathField, timeField } from '../fields';

export const baseFormats = ['hex', 'udec', 'sdec', 'bin', 'oct', 'ascii'] as const;
export type BaseFormat = (typeof baseFormats)[number];

export const analogModes = ['off', 'fixed', 'float'] as const;
export type AnalogMode = (typeof analogModes)[number];

export const mostFracBits = 256;
export const rowHeights = { least: 44, most: 440 };

/** What an imported row meant and cannot show here. */
const caveat = z.enum(['timeShift', 'processFilter', 'transactionFilter', 'missingFilter', 'unsupportedFormat']);
export type Caveat = z.infer<typeof caveat>;

const part = openObject({
  path: pathField,
  /** Counted from the rightmost bit, whatever the declared range. Without one, the whole signal. */
  bit: z.int().nonnegative().nullable().default(null),
  inverted: z.boolean().default(false),
});
export type RowPart = z.infer<typeof part>;

const rowId = z.string().default(newId);

const signalRow = openObject({
  kind: z.literal('signal'),
  id: rowId,
  /** With `parts`, it only gives the row a scope and a name, such as `data[3]`. */
  path: pathField,
  /** The members of a bit select or concatenation, leftmost first. */
  parts: z.array(part).min(1).nullable().default(null),
  inverted: z.boolean().default(false),
  reversed: z.boolean().default(false),
  alias: z.string().nullable().default(null),
  format: z.enum(baseFormats).default('hex'),
  /** Shows enum labels where there are any, and `format` elsewhere. */
  enumerated: z.boolean().default(false),
  /** The translate filter that gives those labels. Without one, the trace's own table does. */
  enumFilterId: z.string().nullable().default(null),
  /** A real is a curve in either mode. */
  analog: z.enum(analogModes).default('off'),
  fracBits: z.int().min(0).max(mostFracBits).default(0),
  unsigned: z.boolean().default(false),
  /** A curve's, in pixels. It is shown within `rowHeights`. */
  height: z.number().nullable().default(null),
  colour: colourField.nullable().default(null),
  caveat: caveat.nullable().default(null),
});
export type SignalRow = z.infer<typeof signalRow>;

/** Without text, it is a blank. */
const commentRow = openObject({ kind: z.literal('comment'), id: rowId, text: z.string().default('') });
export type CommentRow = z.infer<typeof commentRow>;

/** Its roles and parameters are stored unread, so that a protocol unknown here is saved back unchanged. */
const decoderRow = openObject({
  kind: z.literal('decoder'),
  id: rowId,
  name: z.string(),
  protocol: z.string(),
  roles: z.unknown().optional(),
  params: z.unknown().optional(),
});
export type DecoderRow = z.infer<typeof decoderRow>;

/** A signal as another run has it. `run` is that file's content hash, which is the same in any library. */
const otherRunRow = openObject({ kind: z.literal('otherRun'), id: rowId, run: z.string(), path: pathField });
export type OtherRunRow = z.infer<typeof otherRunRow>;

/** Every kind of row that holds no others. */
const leafRows = [signalRow, commentRow, decoderRow, otherRunRow] as const;

export interface GroupRow {
  kind: 'group';
  id: string;
  name: string;
  rows: Row[];
}

const storedRow = z.looseObject({ kind: z.string(), id: rowId });

/** A row that this version cannot read. It is shown greyed, and saved back as it came. */
const unknownRow = z.codec(storedRow, z.object({ kind: z.literal('unknown'), id: z.string(), stored: storedRow }), {
  decode: (stored) => ({ kind: 'unknown' as const, id: stored.id, stored }),
  encode: ({ id, stored }) => ({ ...stored, id }),
});
export type UnknownRow = z.infer<typeof unknownRow>;

export type Row = z.infer<(typeof leafRows)[number]> | GroupRow | UnknownRow;

const rows: z.ZodType<Row[]> = z.lazy(() =>
  z.array(z.discriminatedUnion('kind', [...leafRows, groupRow]).or(unknownRow)),
);
const groupRow = openObject({ kind: z.literal('group'), id: rowId, name: z.string(), rows });

const marker = openObject({ id: z.string().default(newId), time: timeField, label: z.string() });
export type Marker = z.infer<typeof marker>;

/** What undo covers. */
const tabContent = openObject({ rows, markers: z.array(marker).default([]) });
export type TabContent = z.infer<typeof tabContent>;

/** What undo leaves alone, so that it never moves the picture. */
const tabView = openObject({
  zoomStart: timeField,
  zoomEnd: timeField,
  scrollY: z.number().default(0),
  cursorA: timeField.nullable().default(null),
  cursorB: timeField.nullable().default(null),
  /** The delta is also counted in this signal's cycles. */
  clock: pathField.nullable().default(null),
  openScopes: z.array(pathField).default([]),
  selectedRows: z.array(z.string()).default([]),
  collapsedGroups: z.array(z.string()).default([]),
});
export type TabView = z.infer<typeof tabView>;

const viewTab = openObject({ id: z.string(), title: z.string(), content: tabContent, view: tabView });
export type ViewTab = z.infer<typeof viewTab>;

export const sessionSchema = z.object({
  id: z.string(),
  traceId: z.string(),
  name: z.string(),
  activeTabId: z.string(),
  tabs: z.tuple([viewTab], viewTab),
  /** The name of the GTKWave session that was last imported into it. */
  sourceGtkw: z.string().nullable().default(null),
  updatedAt: z.int(),
});
export type Session = z.infer<typeof sessionSchema>;

type Extent = Pick<TraceInfo, 'startTime' | 'endTime'>;

const plainSignalRow = signalRow.parse({ kind: 'signal', path: [] });

export function newSignalRow(path: Path, format: BaseFormat): SignalRow {
  return { ...plainSignalRow, id: newId(), path, format };
}

export function newGroupRow(name: string, members: Row[]): GroupRow {
  return { kind: 'group', id: newId(), name, rows: members };
}

export function newCommentRow(text: string): CommentRow {
  return { kind: 'comment', id: newId(), text };
}

export function newTab(title: string, { startTime, endTime }: Extent): ViewTab {
  return {
    id: newId(),
    title,
    content: { rows: [], markers: [] },
    view: {
      zoomStart: startTime,
      zoomEnd: endTime,
      scrollY: 0,
      cursorA: null,
      cursorB: null,
      clock: null,
      openScopes: [],
      selectedRows: [],
      collapsedGroups: [],
    },
  };
}

export function newSession(traceId: string, name: string, tab: ViewTab): Session {
  return { id: newId(), traceId, name, activeTabId: tab.id, tabs: [tab], sourceGtkw: null, updatedAt: Date.now() };
}

export function activeTab({ tabs, activeTabId }: Session): ViewTab {
  return tabs.find((tab) => tab.id === activeTabId) ?? tabs[0];
}
