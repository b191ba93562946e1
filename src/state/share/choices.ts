// How much of the open trace goes out.
import { uniqBy } from 'es-toolkit';

import { InvalidBus, type Transactions } from '../../domain/decoders';
import { inTimeOrder } from '../../domain/notes/sceneNotes';
import { partOf } from '../../domain/progress';
import { busKey, busOf, decoderRows } from '../../domain/session/decoderRows';
import { rowsOfSession } from '../../domain/session/rows';
import { betweenCursors, zoomRange } from '../../domain/session/view';
import { widenedRange } from '../../domain/share/cut';
import type { Job } from '../../trace/engine';
import { extentOf } from '../../trace/time';
import type { ViewerContext } from '../commands/command';
import { transactionsOf } from '../decoders/scheduler';
import { filtersOf } from '../filters/used';
import { exchangeOf } from './exchanges';
import { canCut, packCut, packWhole, type Packed, type Packer, type Shareable } from './pack';

/** All but the first are cuts. */
export const shareChoices = ['whole', 'signals', 'view', 'cursors'] as const;
export type ShareChoice = (typeof shareChoices)[number];

export interface Sharing {
  viewer: ViewerContext;
  packer: Packer;
  shared: Shareable;
}

export interface DecodedBus {
  name: string;
  transactions: Transactions;
}

const decodingShare = 0.3;

export async function shareableOf({ app, entry, trace, session, notes }: ViewerContext): Promise<Shareable> {
  const { cutFrom } = await exchangeOf(app.storage, entry.id);
  const filters = await filtersOf(app, rowsOfSession(session));
  return { entry, trace, session, notes: inTimeOrder(notes), filters, cutFrom };
}

export async function possibleChoices({ viewer, shared }: Sharing): Promise<ShareChoice[]> {
  if (!(await canCut(shared))) return ['whole'];
  return shareChoices.filter((choice) => choice !== 'cursors' || betweenCursors(viewer.tab.view));
}

/** Every tab's buses, but for those that cannot be decoded. */
export async function decodeAll(viewer: ViewerContext, job: Job): Promise<DecodedBus[]> {
  const buses = [];
  for (const row of uniqBy(decoderRows(rowsOfSession(viewer.session)), (each) => busKey(busOf(each)))) {
    try {
      buses.push({ name: row.name, transactions: await transactionsOf(viewer.app, viewer, busOf(row), job) });
    } catch (error) {
      if (!(error instanceof InvalidBus)) throw error;
    }
  }
  return buses;
}

export async function packChoice({ viewer, packer, shared }: Sharing, choice: ShareChoice, job: Job): Promise<Packed> {
  const extent = extentOf(viewer.trace);
  if (choice === 'whole') return packWhole(packer, shared, job);
  if (choice === 'signals') return packCut(packer, shared, extent, job);
  const { view } = viewer.tab;
  const wanted = (choice === 'cursors' && betweenCursors(view)) || zoomRange(view);
  const buses = (await decodeAll(viewer, partOf(job, 0, decodingShare))).map(({ transactions }) => transactions);
  return packCut(packer, shared, widenedRange(wanted, extent, shared.notes, buses), partOf(job, decodingShare, 1));
}
