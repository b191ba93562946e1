import { memoize } from 'es-toolkit/function';

import { Cancelled, type Hierarchy } from '../../../trace/engine';
import type { Page, Path, Variable, VariableKind } from '../../../trace/messages';
import { pathKey, scopeOf } from '../../../trace/paths';
import type { Decoder } from '../decoder';
import { fitsRole } from '../roles';
import { foreignRole, type Reading, readName } from './names';

/** A variable that could play a role. */
export interface Match extends Reading {
  variable: Variable;
}

const kinds: VariableKind[] = ['wire', 'reg', 'integer', 'other'];
const pageVariables = 500;

/** A design can have many names like `tx_busy`, and a bus of this few roles has nothing else to tell it by. */
const fewRoles = 2;

/** Looks through a design's names for one protocol. Only the scopes that the engine's search points to are read. */
export class Survey {
  private readonly scopes = new Map<string, Match[]>();
  private readonly read = memoize((name: string) => {
    const readings = readName(this.decoder, name);
    return Object.keys(this.decoder.roles).length > fewRoles ? readings : readings.filter((each) => !each.isQualified);
  });

  constructor(
    private readonly hierarchy: Hierarchy,
    readonly decoder: Decoder,
    private readonly signal?: AbortSignal,
  ) {}

  async anchoredScopes(): Promise<Path[]> {
    const scopes = new Map<string, Path>();
    for (const text of this.decoder.detection.anchors) {
      for await (const page of this.pages((range) => this.hierarchy.search({ text, ...range }))) {
        const anchors = page.filter((variable) => nameHolds(variable, text));
        for (const { path } of anchors.filter((anchor) => this.matchesOf(anchor).length > 0)) {
          scopes.set(pathKey(scopeOf(path)), scopeOf(path));
        }
        // The search ranks them above the variables that have the text only in a scope's name.
        if (anchors.length < page.length) break;
      }
    }
    return [...scopes.values()];
  }

  isAnchor({ variable }: Match): boolean {
    return this.decoder.detection.anchors.some((text) => nameHolds(variable, text));
  }

  async matchesIn(scope: Path): Promise<Match[]> {
    let matches = this.scopes.get(pathKey(scope));
    if (matches) return matches;
    this.scopes.set(pathKey(scope), (matches = []));
    for await (const page of this.pages((range) => this.hierarchy.variablesIn({ scope, descend: false, ...range }))) {
      matches.push(...page.flatMap((variable) => this.matchesOf(variable)));
    }
    return matches;
  }

  private matchesOf(variable: Variable): Match[] {
    return this.read(variable.path.at(-1)!)
      .filter(({ role }) => role === foreignRole || fitsRole(this.decoder.roles[role]!, variable.width))
      .map((reading) => ({ ...reading, variable }));
  }

  private async *pages(
    ask: (range: { kinds: VariableKind[]; start: number; count: number }) => Promise<Page<Variable>>,
  ): AsyncGenerator<Variable[]> {
    for (let start = 0, total = 1; start < total; start += pageVariables) {
      if (this.signal?.aborted) throw new Cancelled();
      const page = await ask({ kinds: kinds, start, count: pageVariables });
      total = page.total;
      yield page.items;
    }
  }
}

function nameHolds({ path }: Variable, text: string): boolean {
  return path.at(-1)!.toLowerCase().includes(text);
}
