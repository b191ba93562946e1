// What the web page says: an overview of the open tab, then a close-up of each note.
import { clamp, uniqBy } from 'es-toolkit';
import { produce } from 'immer';

import type { Note } from '../../domain/notes/model';
import { homesIn, rowOfNote, rowShowing } from '../../domain/notes/rows';
import { timeText } from '../../domain/notes/timeText';
import { activeTab } from '../../domain/session/model';
import { rowsOfSession } from '../../domain/session/rows';
import { betweenCursors, timeInFocus, zoomRange } from '../../domain/session/view';
import { spanning } from '../../domain/share/cut';
import { shareLimits } from '../../domain/share/limits';
import { stemOf } from '../../domain/share/names';
import { writeReport, type ReportSection } from '../../domain/share/report';
import type { Job } from '../../trace/engine';
import type { Direction, Time, TimeRange } from '../../trace/messages';
import { joinPath, pathKey } from '../../trace/paths';
import { formatRange, formatTime } from '../../trace/time';
import type { ViewerContext } from '../commands/command';
import { describeChange } from '../notes/changes';
import { findSource } from '../notes/observe';
import { layoutOf } from '../waves/kinds';
import { followVariables } from '../workspace/variables';
import { createWorkspace } from '../workspace/workspace';
import { decodeAll, type Sharing } from './choices';
import { nearbyTransactions } from './nearby';
import { checkSize, type Packed } from './pack';
import { takePicture, type Shot } from './stills';

// These keep the page small. The attached file has the rest.
const mostOverviewRows = 40;
const mostCloseUps = 30;
const closeUpRows = 7;
const changesEachSide = 3;

/** The open tab with its groups unfolded, and a row for each note that has none there. */
async function withRowsForNotes(viewer: ViewerContext, notes: Note[]): Promise<ViewerContext> {
  const { app, entry, trace, tab } = viewer;
  const added = notes
    .filter((note) => !rowShowing(note, tab.content.rows))
    .map((note) => rowShowing(note, rowsOfSession(viewer.session)) ?? rowOfNote(note, 'hex'));
  const session = produce(viewer.session, (draft) => {
    activeTab(draft).content.rows.push(...uniqBy(added, ({ path }) => pathKey(path)));
    activeTab(draft).view.collapsedGroups = [];
  });
  const copy = createWorkspace(entry, trace, session);
  await followVariables(app, copy);
  const { variables, translations } = copy.store.getState();
  return { ...viewer, variables, translations, tab: activeTab(session) };
}

/** The note in the middle, with a few of its signal's changes on the busier side. */
async function rangeAround({ trace, tab }: ViewerContext, note: Note): Promise<TimeRange> {
  const { start, end } = spanning(note.t0, [note.t1 ?? note.t0]);
  const source = await findSource(trace, note);
  const inView = (tab.view.zoomEnd - tab.view.zoomStart) / 2n;

  async function reach(from: Time, direction: Direction): Promise<Time> {
    let time = from;
    for (let step = 0; source && step < changesEachSide; step++) {
      time = (await trace.findChange([source.signal], time, direction)) ?? time;
    }
    return (time > from ? time - from : from - time) || inView;
  }

  const margin =
    end > start
      ? (end - start) / 2n
      : spanning(inView, [await reach(start, 'previous'), await reach(end, 'next')]).start;
  return { start: start - margin - 1n, end: end + margin + 1n };
}

async function closeUpOf(viewer: ViewerContext, note: Note): Promise<Shot> {
  const layout = layoutOf(viewer.tab);
  const home = homesIn(layout).get(pathKey(note.signalPath))?.index ?? 0;
  const first = clamp(home - Math.floor(closeUpRows / 2), 0, Math.max(0, layout.rows.length - closeUpRows));
  const cursors = { cursorA: note.t0, cursorB: note.t1 };
  return { rows: layout.rows.slice(first, first + closeUpRows), range: await rangeAround(viewer, note), cursors };
}

async function overviewOf(viewer: ViewerContext, job: Job): Promise<ReportSection> {
  const { app, tab, trace } = viewer;
  const { cursorA, cursorB } = tab.view;
  const range = zoomRange(tab.view);
  const { rows } = layoutOf(tab);
  const measured = betweenCursors(tab.view);
  const facts = [
    formatRange(range, trace.timescale),
    measured && `Δ ${formatTime(measured.end - measured.start, trace.timescale)}`,
    rows.length > mostOverviewRows && app.t('share.report.someRows', { shown: mostOverviewRows, all: rows.length }),
  ];
  const shot = { rows: rows.slice(0, mostOverviewRows), range, cursors: { cursorA, cursorB } };
  return {
    heading: app.t('share.report.overview'),
    facts: [tab.title, ...facts].filter(Boolean).join(' · '),
    picture: await takePicture(viewer, shot, job),
  };
}

async function sectionsOf(
  { viewer, shared: { notes } }: Sharing,
  { signal, onProgress }: Job,
): Promise<ReportSection[]> {
  const { app, tab, trace } = viewer;
  const buses = await decodeAll(viewer, { signal });
  const table = notes.length > 0 ? undefined : nearbyTransactions(viewer, buses, timeInFocus(tab.view));
  const sections: ReportSection[] = [{ ...(await overviewOf(viewer, { signal })), table }];
  const unfolded = await withRowsForNotes(viewer, notes);
  for (const [index, note] of notes.entries()) {
    onProgress?.(index / notes.length);
    const details = index < mostCloseUps && {
      picture: await takePicture(unfolded, await closeUpOf(unfolded, note), { signal }),
      table: nearbyTransactions(viewer, buses, note.t0),
    };
    sections.push({
      heading: app.t('share.report.note', { number: index + 1, signal: joinPath(note.signalPath) }),
      facts: timeText(note, trace.timescale),
      text: note.text,
      warning: describeChange(unfolded, note),
      ...details,
    });
  }
  return sections;
}

/** Makes the web page, with the share file inside it. */
export async function packReport(sharing: Sharing, zip: Packed, job: Job): Promise<Packed> {
  const { app, entry } = sharing.viewer;
  const { t, services, screens, settings } = app;
  // The page is put together in memory.
  checkSize(app, zip.bytes, shareLimits.mail);
  const { name, path } = zip.file;
  const report = {
    language: t('share.report.language'),
    title: entry.fileName,
    inks: screens.inks(settings.getState().theme),
    sections: await sectionsOf(sharing, job),
    attachment: {
      name,
      bytes: await services.sandbox.read(path),
      label: t('share.report.download', { name, bytes: zip.bytes }),
      hint: t('share.opensWith.waveform'),
    },
  };
  const bytes = await writeReport(report, job);
  const file = await sharing.packer.scratch.write(`${stemOf(entry.fileName)}.html`, bytes);
  return { ...zip, file, bytes: bytes.length };
}
