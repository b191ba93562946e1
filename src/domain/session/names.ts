/** The first of a series of names, such as M1, M2 and so on, that is not taken. */
export function unusedName(taken: string[], nameOf: (number: number) => string, first = 1): string {
  const names = new Set(taken);
  let number = first;
  while (names.has(nameOf(number))) number++;
  return nameOf(number);
}

export function nameForCopy(name: string, taken: string[]): string {
  const stem = name.replace(/ \(\d+\)$/, '');
  return unusedName(taken, (number) => `${stem} (${number})`, 2);
}
