/** The lines that hold anything, trimmed, whichever system ended them. */
export function linesOf(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** A line's first word, and what follows it. */
export function firstWord(line: string): [word: string, rest: string] {
  const end = line.search(/\s|$/);
  return [line.slice(0, end), line.slice(end).trim()];
}

/** Whether the text was decoded from bytes that are not UTF-8 text. */
export function isGarbled(text: string): boolean {
  return /[\0\ufffd]/.test(text);
}
