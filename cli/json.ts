// Prints JSON piece by piece, since a signal's changes can outgrow both memory and the longest string.

/** An array that is printed as it is made. Each run is the JSON of some of its items, joined with commas. */
export class StreamedArray {
  constructor(readonly runs: AsyncIterable<string>) {}
}

export async function* jsonLine(value: object): AsyncGenerator<string> {
  yield* pieces(value);
  yield '\n';
}

function holdsStream(value: unknown): value is object {
  if (typeof value !== 'object' || value === null) return false;
  return value instanceof StreamedArray || Object.values(value).some(holdsStream);
}

async function* pieces(value: unknown): AsyncGenerator<string> {
  if (!holdsStream(value)) {
    yield JSON.stringify(value, (_key, member: unknown) => (typeof member === 'bigint' ? String(member) : member));
  } else if (value instanceof StreamedArray) {
    yield* list('[]', value.runs, (run) => [run]);
  } else if (Array.isArray(value)) {
    yield* list('[]', value, pieces);
  } else {
    const members = Object.entries(value).filter(([, member]) => member !== undefined);
    yield* list('{}', members, async function* ([key, member]) {
      yield `${JSON.stringify(key)}:`;
      yield* pieces(member);
    });
  }
}

type Sequence<Item> = Iterable<Item> | AsyncIterable<Item>;

async function* list<Item>(
  brackets: '[]' | '{}',
  items: Sequence<Item>,
  print: (item: Item) => Sequence<string>,
): AsyncGenerator<string> {
  yield brackets.charAt(0);
  let first = true;
  for await (const item of items) {
    if (!first) yield ',';
    first = false;
    yield* print(item);
  }
  yield brackets.charAt(1);
}
