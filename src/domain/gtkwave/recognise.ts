// A save file has no signature, and each of its lines is optional.
import { linesOf } from '../lines';
import { isDirective, isRemark } from './parse';

function isTelltale(line: string): boolean {
  const [, directive] = /^\[(\w+)\]/.exec(line) ?? [];
  return directive ? isDirective(directive) : /^(?:@[a-f]*\d[\da-f]*$|\*-?\d+\.\d+ -?\d)/i.test(line);
}

/** No lines, for a binary file or a VCD. */
function textLines(head: string): string[] {
  return /^\s*\$|\0/.test(head) ? [] : linesOf(head).filter((line) => !isRemark(line));
}

export function looksLikeSaveFile(head: string): boolean {
  return textLines(head).some(isTelltale);
}

/** Bare rows are a save file too, but too like other text to be taken for one unasked. */
export function isListOfRows(head: string): boolean {
  const rows = textLines(head).filter((line) => !/^(?:-|\[\*\])/.test(line));
  return rows.some((row) => /\.\S/.test(row)) && rows.every((row) => /^(?:[+#:]|\S+$)/.test(row));
}
