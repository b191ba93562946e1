import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatValue } from '../../domain/formats/value';
import { changeOptions, type Compared } from '../../state/compare/comparison';
import { showDifference } from '../../state/compare/navigate';
import type { Anchor, MenuItem } from '../../state/screens';
import { joinPath, scopeOf } from '../../trace/paths';
import { formatTime } from '../../trace/time';
import { EmptyState } from '../components/EmptyState';
import { VirtualList, type VirtualListHandle } from '../components/VirtualList';
import { useApp, useViewerAction, useWorkspace } from '../context';
import { DifferenceLine, lineHeight } from './DifferenceLine';
import { Remark } from './Remark';

function SignalLine({ compared, index }: { compared: Compared; index: number }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const act = useViewerAction();
  const { timescale } = useWorkspace().trace;
  const { signals, options, labels, current } = compared;
  const difference = signals.differences[index];
  if (!difference) return <Remark text={t('compare.more', { number: signals.differing - index })} />;

  const { variables, values, aliasCount, time } = difference;
  const { path } = variables[1];
  const scope = scopeOf(path);
  const format = app.settings.getState().defaultFormat;
  const valueIn = (run: 0 | 1): string =>
    formatValue(values[run], {
      encoding: variables[run].encoding,
      format,
      labels: labels[run].get(variables[run].enumTable),
    });

  function showMenu(anchor?: Anchor): void {
    const ignoring = (title: string, pattern: string): MenuItem => ({
      title,
      icon: 'eyeOff',
      run: () => act(changeOptions, compared, { ignored: [...options.ignored, pattern] }),
    });
    const items = [
      ignoring(t('compare.ignoreSignal'), joinPath(path)),
      ignoring(t('compare.ignoreScope'), joinPath([...scope, '*'])),
    ];
    void app.screens.show('menu', { title: joinPath(path), items, anchor });
  }

  return (
    <DifferenceLine
      title={path.at(-1) ?? ''}
      scope={scope}
      remark={aliasCount > 0 ? t('compare.aliases', { count: aliasCount }) : undefined}
      time={formatTime(time, timescale)}
      before={valueIn(0)}
      after={valueIn(1)}
      current={index === current}
      onPress={() => act(showDifference, index)}
      onMenu={showMenu}
    />
  );
}

export function SignalDifferences({ compared }: { compared: Compared }): ReactNode {
  const { t } = useTranslation();
  const list = useRef<VirtualListHandle>(null);
  const { signals, current } = compared;
  const { length } = signals.differences;
  useEffect(() => {
    if (current !== null) list.current?.reveal(current);
  }, [current]);

  if (signals.compared === 0) return <EmptyState message={t('compare.noCommonSignals')} />;
  if (!signals.span) return <EmptyState message={t('compare.noCommonTime')} />;
  if (length === 0) return <EmptyState message={t('compare.same')} />;
  return (
    <VirtualList
      ref={list}
      label={t('compare.sections.signals')}
      count={length + Number(signals.differing > length)}
      rowHeight={lineHeight}
      rowAt={(index) => <SignalLine compared={compared} index={index} />}
    />
  );
}
