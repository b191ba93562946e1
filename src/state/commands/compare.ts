import { chooseOtherRun, comparedOf, showComparison } from '../compare/comparison';
import { stepToDifference } from '../compare/navigate';
import { isFailingSample, receiveFixedSample } from '../sample/receiveSample';
import { viewerCommand, type ViewerContext } from './command';

const hasDifferences = (context: ViewerContext): boolean =>
  Boolean(comparedOf(context.app, context).getState()?.signals.differing);

export const compareRuns = viewerCommand({ title: 'compare.command', icon: 'gitCompareArrows', run: showComparison });

export const compareWithAnother = viewerCommand({
  title: 'compare.withAnother',
  icon: 'gitCompareArrows',
  run: chooseOtherRun,
});

export const previousDifference = viewerCommand({
  title: 'compare.previous',
  icon: 'arrowUp',
  enabled: hasDifferences,
  run: (context) => stepToDifference(context, -1),
});

export const nextDifference = viewerCommand({
  title: 'compare.next',
  icon: 'arrowDown',
  enabled: hasDifferences,
  run: (context) => stepToDifference(context, 1),
});

export const openFixedSample = viewerCommand({
  title: 'compare.sample.open',
  icon: 'folderOpen',
  enabled: ({ app, entry }) => isFailingSample(app, entry),
  run: ({ app }) => receiveFixedSample(app),
});
