import { RowNames } from '../../domain/find/names';
import { askWhatToFind, stepToHit } from '../find/finder';
import { searchableRows } from '../find/subjects';
import { selectedVariables, soleSelected } from '../rows/selection';
import { viewerCommand } from './command';

export const find = viewerCommand({
  title: 'find.command',
  shortTitle: 'find.title',
  icon: 'search',
  shortcuts: ['Mod+f'],
  run: (context) => askWhatToFind(context),
});

export const findInRow = viewerCommand({
  title: 'find.inRow',
  icon: 'search',
  enabled: (context) => soleSelected(context)?.kind === 'signal' && selectedVariables(context).length > 0,
  run(context) {
    const rows = searchableRows(context);
    return askWhatToFind(context, rows[0] && `${new RowNames(rows).shortestName(rows[0])} == `);
  },
});

export const findPrevious = viewerCommand({
  title: 'find.previous',
  icon: 'chevronLeft',
  shortcuts: ['Shift+F3'],
  run: (context) => stepToHit(context, 'previous'),
});

export const findNext = viewerCommand({
  title: 'find.next',
  icon: 'chevronRight',
  shortcuts: ['F3'],
  run: (context) => stepToHit(context, 'next'),
});
