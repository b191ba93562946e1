import { resolve } from 'node:path';

import { newSession, newTab } from '../../src/domain/session/model';
import { shareLimits } from '../../src/domain/share/limits';
import { Refusal } from '../../src/state/errors';
import { newEntry, stageFile } from '../../src/state/library/importTrace';
import { scratchIn } from '../../src/state/outgoing';
import { packPreset } from '../../src/state/share/pack';
import { importSession } from '../gtkwave';
import { type Context, findFile } from '../verb';
import { t } from '../words';

export async function pack(context: Context, file: string, options: { gtkw?: string; out: string }): Promise<object> {
  if ([file, options.gtkw].some((input) => input && resolve(input) === resolve(options.out))) {
    throw new Refusal(t('share.overwritesInput', { file: options.out }));
  }
  const trace = await context.openTrace(file);
  const { tab, filters, skipped } = options.gtkw
    ? await importSession(context, options.gtkw, trace)
    : { tab: newTab(t('viewer.tabTitle', { number: 1 }), trace), filters: [], skipped: [] };
  const entry = newEntry(await stageFile({ t }, context.incomingFile(await findFile(file)), {}), trace);
  const shared = { entry, trace, session: newSession(entry.id, entry.fileName, tab), notes: [], filters, cutFrom: [] };
  const packer = { t, services: context, scratch: scratchIn(context.sandbox, 'outgoing') };
  const packed = await packPreset(packer, shared, shareLimits.mail, {});
  await context.copyOut(packed.file.path, options.out).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Refusal(t('share.cannotWrite', { file: options.out, code }));
  });
  const { bytes, signalCount, isCut } = packed;
  return { bytes, signals: signalCount, cut: isCut, fitsMail: bytes <= shareLimits.mail, skipped };
}
