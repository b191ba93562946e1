// Ways through the tree of rows. They read plain rows and never drafts, since a draft for each of thousands is slow.
import { isEqual } from 'es-toolkit';
import { current, type Draft } from 'immer';

import type { Path, Variable } from '../../trace/messages';
import { pathKey } from '../../trace/paths';
import { newSignalRow, type BaseFormat, type Row, type Session, type SignalRow, type TabContent } from './model';

/** From top to bottom, each group before its members. */
export function allRows(rows: Row[]): Row[] {
  const found: Row[] = [];
  const visit = (row: Row): void => {
    found.push(row);
    if (row.kind === 'group') row.rows.forEach(visit);
  };
  rows.forEach(visit);
  return found;
}

export function signalRows(rows: Row[]): SignalRow[] {
  return allRows(rows).filter((row) => row.kind === 'signal');
}

/** The ids of the groups that a row lies in, at any depth. */
export function groupsAround(rows: Row[], id: string): string[] {
  return rows.flatMap((row) => {
    if (row.kind !== 'group') return [];
    const inner = groupsAround(row.rows, id);
    return inner.length > 0 || row.rows.some((member) => member.id === id) ? [row.id, ...inner] : [];
  });
}

/** The variables that a row reads. */
export function sourcePaths({ path, parts }: SignalRow): Path[] {
  return parts?.map((part) => part.path) ?? [path];
}

export function shownPaths(rows: Row[]): Set<string> {
  return new Set(signalRows(rows).map((row) => pathKey(row.path)));
}

type Replace = (row: Row) => Row | Row[];

function replaced(rows: Row[], replace: Replace): Row[] {
  const next = rows.flatMap((row) => {
    if (row.kind !== 'group') return replace(row);
    const members = replaced(row.rows, replace);
    return replace(members === row.rows ? row : { ...row, rows: members });
  });
  return next.length === rows.length && next.every((row, index) => row === rows[index]) ? rows : next;
}

/** Puts any number of rows in each row's place, members before their group. Equal rows make no undo entry. */
export function replaceRows(content: Draft<TabContent>, replace: Replace): void {
  const { rows } = current(content);
  const next = replaced(rows, replace);
  if (!isEqual(next, rows)) content.rows = next;
}

/** As the tree adds it: with the trace's own labels, if it has any. */
export function rowOfVariable({ path, enumTable }: Variable, format: BaseFormat): SignalRow {
  return { ...newSignalRow(path, format), enumerated: enumTable !== null };
}

export function addSignals(content: Draft<TabContent>, variables: Variable[], format: BaseFormat): void {
  const added = variables.map((variable) => rowOfVariable(variable, format));
  if (added.length > 0) content.rows = current(content).rows.concat(added);
}

/** A group goes with its members. */
export function removeRows(content: Draft<TabContent>, isRemoved: (row: Row) => boolean): void {
  replaceRows(content, (row) => (isRemoved(row) ? [] : row));
}

export const isCleared = ({ kind }: Row): boolean => ['signal', 'otherRun', 'comment', 'group'].includes(kind);

/** Rows of other kinds stay, also those inside groups. */
export function removeAllSignals(content: Draft<TabContent>): void {
  replaceRows(content, (row) => (row.kind === 'group' ? row.rows : row));
  removeRows(content, isCleared);
}

export const rowsOfSession = ({ tabs }: Pick<Session, 'tabs'>): Row[] => tabs.flatMap(({ content }) => content.rows);
