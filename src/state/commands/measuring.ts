import { betweenCursors } from '../../domain/session/view';
import { chooseClock } from '../measure/cycles';
import { markHere, stepToMarker } from '../measure/markers';
import { zoomToSpan } from '../measure/span';
import { togglePanel } from '../panes';
import { hasRows, viewerCommand, type ViewerContext } from './command';

const hasMarkers = ({ tab }: ViewerContext): boolean => tab.content.markers.length > 0;

export const goToTime = viewerCommand({
  title: 'measure.goToTime',
  icon: 'clockArrowRight',
  shortcuts: ['g'],
  run: ({ app }) => app.screens.show('goToTime', {}),
});

export const zoomToCursors = viewerCommand({
  title: 'measure.zoomToCursors',
  icon: 'unfoldHorizontal',
  shortcuts: ['z'],
  enabled: ({ tab }) => betweenCursors(tab.view) !== null,
  run: zoomToSpan,
});

export const countCycles = viewerCommand({ title: 'measure.countCycles', icon: 'timer', run: chooseClock });

export const addMarker = viewerCommand({
  title: 'markers.add',
  shortTitle: 'markers.short',
  icon: 'flag',
  shortcuts: ['m'],
  enabled: hasRows,
  run: markHere,
});

export const previousMarker = viewerCommand({
  title: 'markers.previous',
  icon: 'flagTriangleLeft',
  shortcuts: ['['],
  enabled: hasMarkers,
  run: (context) => stepToMarker(context, 'previous'),
});

export const nextMarker = viewerCommand({
  title: 'markers.next',
  icon: 'flagTriangleRight',
  shortcuts: [']'],
  enabled: hasMarkers,
  run: (context) => stepToMarker(context, 'next'),
});

export const listMarkers = viewerCommand({
  title: 'markers.title',
  icon: 'list',
  shortcuts: ['Shift+m'],
  run: ({ app }) => togglePanel(app, 'markers'),
});
