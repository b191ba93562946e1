import type { TFunction } from 'i18next';

import { closedFormatOf } from '../domain/closedFormats';
import { limits, PastLimit } from '../domain/gtkwave/saveFile';
import { Cancelled, EngineError } from '../trace/engine';
import type { Fault, Timescale, Warning } from '../trace/messages';
import { formatTime } from '../trace/time';
import type { App } from './app';
import { NewerDatabase } from './storage/migrations';
import { WorkspaceClosed } from './workspace/workspace';

/** A refusal whose message is already in the user's language. */
export class Refusal extends Error {}

/** As SQLite, browsers, Android and iOS word it. An error keeps only its text on the way from a Worker or native code. */
const fullDisk = /disk is full|QuotaExceeded|ENOSPC|no space left|out of space/i;

function reasonFor(t: TFunction, fault: Fault, fileName: string): string {
  switch (fault.code) {
    case 'unknownFormat':
    case 'noTraceInZip': {
      const closed = closedFormatOf(fileName);
      return closed ? t('faults.closedFormat', { replace: closed }) : t(`faults.${fault.code}`);
    }
    case 'damaged':
      return t(`faults.damaged.${fault.part}`);
    case 'pastLimit':
      return t(`faults.pastLimit.${fault.limit}`, { most: fault.most });
    default:
      return t(`faults.${fault.code}`, { replace: fault });
  }
}

function describeFault(t: TFunction, fault: Fault, fileName = ''): string {
  return t('faults.cannotRead', { reason: reasonFor(t, fault, fileName) });
}

export function describeWarning(t: TFunction, warning: Warning, timescale: Timescale): string {
  const replace = 'at' in warning ? { ...warning, at: formatTime(warning.at, timescale) } : warning;
  return t(`faults.warnings.${warning.code}`, { replace });
}

export function describeError(t: TFunction, error: unknown, fileName?: string): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof EngineError) return describeFault(t, error.fault, fileName);
  if (error instanceof PastLimit) {
    return t('faults.cannotRead', { reason: t(`gtkwave.pastLimit.${error.limit}`, { most: limits[error.limit] }) });
  }
  if (error instanceof WorkspaceClosed) return t('recovery.traceClosed');
  if (error instanceof NewerDatabase) return t('faults.newerDatabase');
  if (fullDisk.test(String(error))) return t('recovery.diskFull');
  return t('faults.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}

/** Runs something that the user asked for, and tells them if it fails. */
export async function attempt(app: App, action: () => unknown, subject?: string): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (error instanceof Cancelled) return;
    const message = describeError(app.t, error, subject);
    void app.screens.show('alert', { title: subject ?? app.t('common.failed'), message });
  }
}
