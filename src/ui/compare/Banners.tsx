import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { runCommand } from '../../state/commands/command';
import { nextDifference, openFixedSample, previousDifference } from '../../state/commands/compare';
import { comparedOf } from '../../state/compare/comparison';
import { showPanel } from '../../state/panes';
import { troubleStart } from '../../state/sample/sampleNotes';
import { Banner } from '../components/Banner';
import { Button, IconButton } from '../components/Button';
import { CommandIcons } from '../components/CommandButton';
import { useApp, useEnabled, useTab, useWorkspace } from '../context';
import { useRoomForPanes } from '../theme/useTheme';
import { useCompared } from './useCompared';

/** On a phone the list has to make way for the canvas, so the stepping goes on here. */
export function DifferenceStepper(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const store = comparedOf(app, useWorkspace());
  const compared = useCompared();
  if (useRoomForPanes() || !compared || compared.current === null) return null;
  const message = t('compare.position', { number: compared.current + 1, total: compared.signals.differing });
  return (
    <Banner icon="gitCompareArrows" message={message} onDismiss={() => store.setState({ current: null })}>
      <IconButton label={t('compare.showList')} icon="list" onPress={() => showPanel(app, 'compare')} />
      <CommandIcons commands={[previousDifference, nextDifference]} />
    </Banner>
  );
}

/** Offers the sample's second run once the user has come to the hang. It then stays, so that the canvas holds still. */
export function FixedSampleBanner(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [stage, setStage] = useState<'waiting' | 'shown' | 'dismissed'>('waiting');
  const isSample = useEnabled(openFixedSample);
  const isAtHang = useTab(({ view }) => isSample && (view.cursorA ?? 0n) >= troubleStart);
  if (stage === 'waiting' && isAtHang) setStage('shown');
  if (stage !== 'shown') return null;
  return (
    <Banner icon="gitCompareArrows" message={t('compare.sample.offer')} onDismiss={() => setStage('dismissed')}>
      <Button kind="quiet" title={t('compare.sample.accept')} onPress={() => void runCommand(app, openFixedSample)} />
    </Banner>
  );
}
