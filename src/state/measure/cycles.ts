import { isEqual, uniqBy } from 'es-toolkit';

import { signalRows } from '../../domain/session/rows';
import type { Job, Trace } from '../../trace/engine';
import type { Path, TimeRange, Variable } from '../../trace/messages';
import { joinPath } from '../../trace/paths';
import type { ViewerContext } from '../commands/command';
import { notify } from '../notices';
import type { Anchor, MenuItem } from '../screens';

const clockWords = ['clk', 'clock'];
const mostOffered = 40;
const searchedPerWord = 200;

const isOneBit = (variable?: Variable | null): variable is Variable => variable?.width === 1;

const isNamedAsClock = ({ path }: Variable): boolean =>
  clockWords.some((word) => path.at(-1)?.toLowerCase().includes(word));

/** The clock's rising edges after the span's start, up to and at its end. `null` if the trace has no such clock. */
export async function cyclesIn(trace: Trace, clock: Path, span: TimeRange, job?: Job): Promise<bigint | null> {
  const [variable] = await trace.hierarchy.resolve([clock]);
  return isOneBit(variable) ? trace.countRises(variable.signal, span.start, span.end, job) : null;
}

/** Shown clocks, the design's other clocks under one name each, and then any bit that is shown. */
async function likelyClocks({ trace: { hierarchy }, tab }: ViewerContext): Promise<Variable[]> {
  const paths = signalRows(tab.content.rows).map(({ path }) => path);
  const shown = (await hierarchy.resolve(tab.view.clock ? [tab.view.clock, ...paths] : paths)).filter(isOneBit);
  const pages = await Promise.all(
    clockWords.map((text) => hierarchy.search({ text, kinds: [], start: 0, count: searchedPerWord })),
  );
  const distinct = (variables: Variable[]): Variable[] => uniqBy(variables, ({ signal }) => signal);
  const found = distinct(pages.flatMap(({ items }) => items.filter(isOneBit).filter(isNamedAsClock)));
  return distinct([...shown.filter(isNamedAsClock), ...found.slice(0, mostOffered / 4), ...shown]).slice(
    0,
    mostOffered,
  );
}

export async function chooseClock(context: ViewerContext, anchor?: Anchor): Promise<void> {
  const { app, tab, setView } = context;
  const clocks = await likelyClocks(context);
  if (clocks.length === 0) return notify(app, app.t('measure.noClocks'));

  const choice = (clock: Path | null): MenuItem => ({
    title: clock?.at(-1) ?? app.t('measure.noClock'),
    detail: joinPath(clock?.slice(0, -1) ?? []),
    checked: isEqual(clock, tab.view.clock),
    run: () => setView({ clock }),
  });
  const items = [...clocks.map(({ path }) => choice(path)), choice(null)];
  await app.screens.show('menu', { title: app.t('measure.countCycles'), items, anchor });
}
