// A save file's flat lines as a tree of rows.
import type { Variable } from '../../trace/messages';
import { joinPath } from '../../trace/paths';
import { newCommentRow, newGroupRow, type Row } from '../session/model';
import { hasAny } from './flags';
import { extendedHeight } from './heights';
import { type FoundMembers, importSignal } from './importSignal';
import { type Found, selected, splitSelect } from './names';
import { checkLimit, type SaveFile, type SignalLine, type Skipped, type TextLine } from './saveFile';

/** What a save file's names stand for on this device. */
export interface Matches {
  signals: ReadonlyMap<string, Found>;
  /** `null` for a pattern that cannot be searched for. */
  patterns: ReadonlyMap<string, Variable[] | null>;
  filterIds: ReadonlyMap<string, string>;
}

export interface ImportedRows {
  rows: Row[];
  collapsedGroups: string[];
  skipped: Skipped[];
}

/** A group, or a vector that heads its own bits. That makes no group here, and its bits go if they were hidden. */
interface Level {
  rows: Row[];
  hidesBits?: boolean;
}

class RowTree {
  readonly result: ImportedRows = { rows: [], collapsedGroups: [], skipped: [] };
  private readonly open: Level[] = [];
  private signalCount = 0;

  constructor(private readonly matches: Matches) {}

  private get level(): Level {
    return this.open.at(-1) ?? this.result;
  }

  addText({ flags, text }: TextLine): void {
    const { rows } = this.level;
    const above = rows.at(-1);
    if (hasAny(flags, 'groupEnd')) {
      this.open.pop();
    } else if (hasAny(flags, 'groupBegin')) {
      const group = newGroupRow(text, []);
      rows.push(group);
      if (hasAny(flags, 'closed')) this.result.collapsedGroups.push(group.id);
      checkLimit('nesting', this.open.push(group));
    } else if (!hasAny(flags, 'extension')) {
      rows.push(newCommentRow(text));
    } else if (above?.kind === 'signal' && above.analog !== 'off') {
      above.height = extendedHeight(above.height);
    }
  }

  addSignal(line: SignalLine): void {
    const { rows, hidesBits } = this.level;
    for (const members of this.membersOfEachRow(line)) {
      const { row, caveats } = importSignal(line, members, this.matches.filterIds);
      if (hidesBits && row.parts?.length === 1) continue;
      checkLimit('rows', ++this.signalCount);
      rows.push(row);
      for (const reason of caveats) {
        const subject = (reason === 'missingFilter' && line.filter) || joinPath(row.path);
        this.result.skipped.push({ reason, subject });
      }
    }
    if (hasAny(line.flags, 'groupBegin')) {
      checkLimit('nesting', this.open.push({ rows, hidesBits: hidesBits || hasAny(line.flags, 'closed') }));
    }
  }

  /** A concatenation that lacks a member gives no row, since the rest would be another number under its name. */
  private membersOfEachRow({ members, title }: SignalLine): FoundMembers[] {
    const [lone] = title === null ? members : [];
    const variables = lone && this.matches.patterns.get(lone.name);
    if (lone && variables?.length) return variables.map((variable) => [{ ...lone, variable, bit: null }]);

    const found = members.flatMap((member) => {
      const named = this.matches.signals.get(member.name);
      const part = named && selected(member, named);
      return part ? { ...member, ...part } : [];
    });
    const [first, ...others] = found;
    if (first && found.length === members.length) return [[first, ...others]];

    const missing = members.find(({ name }, index) => name !== found[index]?.name);
    const reason = variables === null ? 'unsupportedPattern' : 'unmatchedSignal';
    this.result.skipped.push({ reason, subject: (!first && title) || (missing?.name ?? '') });
    return [];
  }
}

/** An export can name an integer twice, without its range and then with it. GTKWave knows only one of the two. */
function isSecondSpelling(
  { members }: SignalLine,
  above: SignalLine | TextLine | undefined,
  { signals }: Matches,
): boolean {
  const [first, second, ...others] = above?.kind === 'signal' ? [...above.members, ...members] : [];
  if (!first || !second || others.length > 0 || first.place !== null || second.place !== null) return false;
  const { stem, range } = splitSelect(second.name);
  return range !== undefined && stem === first.name && signals.get(stem)?.variable.kind === 'integer';
}

export function importRows({ lines }: SaveFile, matches: Matches): ImportedRows {
  const tree = new RowTree(matches);
  lines.forEach((line, index) => {
    if (line.kind === 'text') tree.addText(line);
    else if (!isSecondSpelling(line, lines[index - 1], matches)) tree.addSignal(line);
  });
  return tree.result;
}
