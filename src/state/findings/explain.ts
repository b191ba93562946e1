import type { TFunction } from 'i18next';

import { type Finding, nameOf } from '../../domain/findings/finding';
import { busTitle } from '../../domain/session/decoderRows';
import type { Timescale } from '../../trace/messages';
import { formatTime } from '../../trace/time';

export function titleOf(t: TFunction, finding: Finding): string {
  switch (finding.kind) {
    case 'unanswered':
      return t(finding.accepted ? 'findings.titles.unanswered' : 'findings.titles.neverAccepted', {
        label: finding.label,
      });
    case 'error': {
      // A word that could not be read has no label, or its reason for one.
      const label = ['', finding.reason].includes(finding.label)
        ? busTitle({ protocol: finding.bus.protocol })
        : finding.label;
      return t('findings.titles.error', { label, reason: t(`transactions.codes.${finding.reason}`) });
    }
    default:
      return t(`findings.titles.${finding.kind}`, { name: nameOf(finding.path) });
  }
}

/** The facts behind the title. */
export function detailOf(t: TFunction, finding: Finding, timescale: Timescale): string {
  const { length } = finding.effects;
  const facts = [...factsOf(t, finding, timescale), length > 0 && t('findings.facts.effects', { count: length })];
  return facts.filter(Boolean).join(' · ');
}

function factsOf(t: TFunction, finding: Finding, timescale: Timescale): (string | false)[] {
  const time = formatTime(finding.end - finding.time, timescale);
  switch (finding.kind) {
    case 'stall':
      return [
        t('findings.facts.stall', { time, ready: nameOf(finding.ready) }),
        finding.longestWait > 0n && t('findings.facts.longest', { time: formatTime(finding.longestWait, timescale) }),
      ];
    case 'unanswered':
      return [
        busTitle(finding.bus),
        t('findings.facts.waiting', { time }),
        finding.usualLatency > 0n && t('findings.facts.usual', { time: formatTime(finding.usualLatency, timescale) }),
      ];
    case 'error':
      return [busTitle(finding.bus), t('findings.facts.times', { count: finding.count })];
    default:
      return [
        finding.end === finding.time ? t('findings.facts.justThen') : t(`findings.facts.${finding.kind}`, { time }),
      ];
  }
}
