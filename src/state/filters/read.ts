import { parseFilter, type TranslateFilter } from '../../domain/filters/filter';
import { looksLikeSaveFile } from '../../domain/gtkwave/recognise';
import { isGarbled } from '../../domain/lines';
import type { StagedFile } from '../library/importTrace';
import { cannotRead, type FileReading, readText } from '../library/text';

export const mostFilterBytes = 4_000_000;

export async function readFilter(app: FileReading, file: StagedFile): Promise<TranslateFilter> {
  const text = await readText(app, file, mostFilterBytes);
  const entries = parseFilter(text);
  if (entries.flat().some(isGarbled)) throw cannotRead(app, app.t('filters.notUtf8'));
  const isSomethingElse = looksLikeSaveFile(text) || text.includes('$enddefinitions');
  if (entries.length === 0 || isSomethingElse) throw cannotRead(app, app.t('filters.notFilter'));
  // The same file is the same filter, however often it is read.
  return { id: `${file.contentHash}/${file.name}`, name: file.name, entries };
}
