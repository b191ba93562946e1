import { markerLetters } from '../../domain/gtkwave/view';
import { allRows } from '../../domain/session/rows';
import type { ViewerContext } from '../commands/command';
import { filtersOf } from '../filters/used';
import { notify } from '../notices';
import { shareContent, withScratch } from '../outgoing';
import { count } from '../usage/count';
import { exportTab } from './exportTab';

/** A share sheet takes one file, so a session with filters goes as a zip. */
export async function shareSession({ app, trace, tab, entry }: ViewerContext): Promise<void> {
  const { rows, markers } = tab.content;
  const files = await exportTab(trace, tab, await filtersOf(app, rows), entry.fileName);
  const [{ name, text }] = files;
  if (files.length === 1) {
    await shareContent(app, name, 'application/vnd.gtkwave-gtkw', text);
  } else {
    await withScratch(app, async ({ write, reserve }) => {
      const zip = reserve(`${name}.zip`);
      await app.services.zip.pack(await Promise.all(files.map((file) => write(file.name, file.text))), zip.path);
      await app.services.shareFile({ ...zip, mimeType: 'application/zip' });
    });
  }
  void count(app, { event: 'shared', kind: 'gtkwave' });
  const isPartial =
    markers.length > markerLetters.length ||
    allRows(rows).some(({ kind }) => kind === 'decoder' || kind === 'otherRun');
  if (isPartial) notify(app, app.t('gtkwave.exportedInPart'));
}
