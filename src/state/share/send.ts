import { toUint8Array } from 'js-base64';

import { partOf } from '../../domain/progress';
import { shareLimits } from '../../domain/share/limits';
import { revisionOf } from '../../domain/share/merge';
import { shareType, stemOf } from '../../domain/share/names';
import type { Job } from '../../trace/engine';
import type { Timescale } from '../../trace/messages';
import type { ViewerContext } from '../commands/command';
import { shareContent, withScratch } from '../outgoing';
import { runTask } from '../tasks';
import { count } from '../usage/count';
import { packChoice, possibleChoices, shareableOf, type ShareChoice, type Sharing } from './choices';
import { startDraft, type Prepared, type ShareDraft } from './draft';
import { addToExchange } from './exchanges';
import { packPreset } from './pack';
import { packReport } from './report';
import { pictureOfView } from './stills';

export type ShareKind = 'waveform' | 'report';

export interface ShareOffer {
  kind: ShareKind;
  draft: ShareDraft;
  choices: ShareChoice[];
  tabCount: number;
  noteCount: number;
  timescale: Timescale;
}

const mimeTypes: Record<ShareKind, string> = { waveform: shareType.mimeType, report: 'text/html' };

/** What a web page carries along unless the user asks for more. */
const smallAttachment = 1_000_000;
const attachmentShare = 0.6;

async function prepareZip(
  sharing: Sharing,
  choice: ShareChoice | null,
  job: Job,
  budget = shareLimits.mail,
): Promise<Prepared> {
  if (choice) return { choice, packed: await packChoice(sharing, choice, job) };
  const packed = await packPreset(sharing.packer, sharing.shared, budget, job);
  return { choice: packed.isCut ? 'signals' : 'whole', packed };
}

async function prepareReport(sharing: Sharing, choice: ShareChoice | null, job: Job): Promise<Prepared> {
  const packing = partOf(job, 0, attachmentShare);
  let zip = await prepareZip(sharing, choice, packing, smallAttachment);
  if (!choice && zip.choice === 'signals' && zip.packed.bytes > smallAttachment)
    zip = await prepareZip(sharing, 'view', packing);
  return { ...zip, packed: await packReport(sharing, zip.packed, partOf(job, attachmentShare, 1)) };
}

/** Shows what would go out, and hands it over if the user agrees. */
export function shareWaveform(viewer: ViewerContext, kind: ShareKind): Promise<void> {
  const { app, entry, session, trace } = viewer;
  return withScratch(app, async (scratch) => {
    const shared = await shareableOf(viewer);
    const sharing = { viewer, shared, packer: { ...app, scratch } };
    const choices = await possibleChoices(sharing);
    const prepare = kind === 'report' ? prepareReport : prepareZip;
    const draft = startDraft(app, (choice, job) => prepare(sharing, choice, job));
    const contents = { tabCount: session.tabs.length, noteCount: shared.notes.length, timescale: trace.timescale };
    const file = await app.screens.show('share', { kind, draft, choices, ...contents }).finally(draft.stop);
    if (!file) return;
    await addToExchange(app.storage, { id: entry.id, cutFrom: [], revisions: shared.notes.map(revisionOf) });
    await app.services.shareFile({ ...file, mimeType: mimeTypes[kind] });
    void count(app, { event: 'shared', kind });
  });
}

export async function sharePicture(viewer: ViewerContext): Promise<void> {
  const { app, entry } = viewer;
  const picture = await runTask(app, app.t('share.preparing'), (job) => pictureOfView(viewer, job));
  const png = await app.screens.show('sharePicture', { picture });
  if (!png) return;
  await shareContent(app, `${stemOf(entry.fileName)}.png`, 'image/png', toUint8Array(png));
  void count(app, { event: 'shared', kind: 'picture' });
}
