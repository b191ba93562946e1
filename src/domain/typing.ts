/** Undoes what keyboards, input methods and mail programs do to a query or a number. It is not for text that is kept. */
export function asMeant(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('。', '.')
    .replaceAll('、', ',')
    .replaceAll('【', '[')
    .replaceAll('】', ']')
    .replace(/[‘’]/g, "'")
    .replaceAll('−', '-')
    .replace(/\s+/g, ' ')
    .trim();
}
