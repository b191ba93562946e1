// How the selected signals look.
import { colours } from '../../domain/fields';
import { suits } from '../../domain/formats/analog';
import { nameOf } from '../../domain/session/rowNames';
import type { ViewerContext } from '../commands/command';
import { filterItems } from '../filters/menus';
import type { Anchor, MenuItem } from '../screens';
import { baseItems, bitItems, enumItems } from './format';
import { restyle, selectedSignals, selectedVariables } from './selection';

/** The Format menu, from top to bottom. */
const formatSections: ((context: ViewerContext, anchor?: Anchor) => MenuItem[] | Promise<MenuItem[]>)[] = [
  baseItems,
  enumItems,
  filterItems,
  bitItems,
];

export async function chooseFormat(context: ViewerContext, anchor?: Anchor): Promise<void> {
  const { t, screens } = context.app;
  const sections = await Promise.all(formatSections.map((section) => section(context, anchor)));
  await screens.show('menu', { title: t('rows.format'), items: sections.flat(), anchor });
}

export async function chooseColour(context: ViewerContext, anchor?: Anchor): Promise<void> {
  const { t, screens } = context.app;
  const title = t('rows.colour');
  const rows = selectedSignals(context);
  const items = [null, ...colours].map((colour) => ({
    title: t(`rows.colours.${colour ?? 'default'}`),
    swatch: colour,
    checked: rows.every((row) => row.colour === colour),
    run: () => restyle(context, title, rows, () => ({ colour })),
  }));
  await screens.show('menu', { title, items, anchor });
}

/** The selected buses and reals. */
export function selectedNumbers(context: ViewerContext): ReturnType<typeof selectedVariables> {
  return selectedVariables(context).filter(({ variable }) => suits('fixed', variable));
}

export async function chooseAnalog(context: ViewerContext): Promise<void> {
  const { t, screens } = context.app;
  const numbers = selectedNumbers(context);
  const rows = numbers.map(({ row }) => row);
  if (!rows[0]) return;
  const unfit = numbers.find(({ variable }) => !suits('float', variable));
  const settings = await screens.show('analog', {
    initial: rows[0],
    onlyReals: numbers.every(({ variable }) => variable.encoding === 'real'),
    whyNoFloat: unfit && t('rows.noFloat', { name: nameOf(unfit.row), width: unfit.variable.width }),
  });
  if (settings) restyle(context, t('rows.analog'), rows, () => settings);
}
