import { extentOf } from '../../trace/time';
import { stepToEdge } from '../waves/cursors';
import { panBy, selectNeighbour, zoomBy, zoomTo } from '../waves/view';
import { hasRows, viewerCommand } from './command';

const zoomStep = 2;
const panStep = 0.25;

export const zoomIn = viewerCommand({
  title: 'canvas.zoomIn',
  icon: 'zoomIn',
  shortcuts: ['+', '='],
  enabled: hasRows,
  run: (context) => zoomBy(context, zoomStep),
});

export const zoomOut = viewerCommand({
  title: 'canvas.zoomOut',
  icon: 'zoomOut',
  shortcuts: ['-'],
  enabled: hasRows,
  run: (context) => zoomBy(context, 1 / zoomStep),
});

export const fitAll = viewerCommand({
  title: 'canvas.fitAll',
  icon: 'maximize',
  shortcuts: ['f'],
  enabled: hasRows,
  run: (context) => zoomTo(context, extentOf(context.trace)),
});

export const panEarlier = viewerCommand({
  title: 'canvas.panEarlier',
  icon: 'arrowLeft',
  shortcuts: ['ArrowLeft'],
  enabled: hasRows,
  run: (context) => panBy(context, -panStep),
});

export const panLater = viewerCommand({
  title: 'canvas.panLater',
  icon: 'arrowRight',
  shortcuts: ['ArrowRight'],
  enabled: hasRows,
  run: (context) => panBy(context, panStep),
});

export const previousEdge = viewerCommand({
  title: 'canvas.previousEdge',
  shortTitle: 'canvas.previous',
  icon: 'arrowLeftToLine',
  shortcuts: ['Shift+ArrowLeft'],
  enabled: hasRows,
  run: (context) => stepToEdge(context, 'previous'),
});

export const nextEdge = viewerCommand({
  title: 'canvas.nextEdge',
  shortTitle: 'canvas.next',
  icon: 'arrowRightToLine',
  shortcuts: ['Shift+ArrowRight'],
  enabled: hasRows,
  run: (context) => stepToEdge(context, 'next'),
});

export const selectRowAbove = viewerCommand({
  title: 'canvas.rowAbove',
  icon: 'arrowUp',
  shortcuts: ['ArrowUp'],
  enabled: hasRows,
  run: (context) => selectNeighbour(context, -1),
});

export const selectRowBelow = viewerCommand({
  title: 'canvas.rowBelow',
  icon: 'arrowDown',
  shortcuts: ['ArrowDown'],
  enabled: hasRows,
  run: (context) => selectNeighbour(context, 1),
});

export const clearCursors = viewerCommand({
  title: 'canvas.clearCursors',
  icon: 'locateOff',
  shortcuts: ['Escape'],
  enabled: ({ tab }) => tab.view.cursorA !== null || tab.view.cursorB !== null,
  run: ({ setView }) => setView({ cursorA: null, cursorB: null }),
});
