import { useEffect, useState } from 'react';

import type { ViewerContext } from '../../state/commands/command';
import type { Job } from '../../trace/engine';
import { useViewerAction } from '../context';

type Ask<Answer> = (context: ViewerContext, text: string, job: Job) => Promise<Answer>;

/** The answer for `text`, or until that arrives the one before. `ask` must keep its identity between renders. */
export function useAnswer<Answer>(ask: Ask<Answer>, text: string): Answer | undefined {
  const act = useViewerAction();
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    act(async (context) => {
      const given = await ask(context, text, { signal });
      if (!signal.aborted) setAnswer(given);
    });
    return () => controller.abort();
  }, [act, ask, text]);
  return answer;
}
