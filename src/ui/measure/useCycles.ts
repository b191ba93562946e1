import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cursors } from '../../domain/scene/scene';
import { cursorSpan } from '../../domain/session/view';
import { attempt } from '../../state/errors';
import { cyclesIn } from '../../state/measure/cycles';
import { useApp, useTab, useWorkspace } from '../context';

/** The delta in cycles of the tab's clock, as text. It never shows the count for where the cursors were before. */
export function useCycles({ cursorA, cursorB }: Cursors): string | null {
  const { t } = useTranslation();
  const app = useApp();
  const { trace } = useWorkspace();
  const clock = useTab(({ view }) => view.clock);
  const question = useMemo(() => {
    const span = cursorSpan({ cursorA, cursorB });
    return clock && span && { clock, span };
  }, [clock, cursorA, cursorB]);
  const [answer, setAnswer] = useState<{ question: unknown; cycles: bigint | null }>();

  useEffect(() => {
    if (!question) return;
    const controller = new AbortController();
    void attempt(app, async () => {
      const cycles = await cyclesIn(trace, question.clock, question.span, controller);
      if (!controller.signal.aborted) setAnswer({ question, cycles });
    });
    return () => controller.abort();
  }, [app, trace, question]);

  if (!question) return null;
  const name = question.clock.at(-1);
  if (answer?.question !== question) return t('measure.counting', { name });
  return answer.cycles === null ? null : t('measure.cycles', { count: Number(answer.cycles), name });
}
