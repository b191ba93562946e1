import { counterVcd } from '../support/counter';
import { button, expect, file, menuItem, openTrace, test } from './support/app';
import { tablet } from './support/sizes';
import { drag } from './support/touch';

test.use({ viewport: tablet });

const tree = (page) => page.getByRole('group', { name: 'Scopes and signals' });
const search = (page) => page.getByRole('textbox', { name: 'Search, or use *' });
/** Each line's name, after its scope if it shows one. */
const listed =
  (page, options = {}) =>
  () =>
    tree(page)
      .getByRole('checkbox', options)
      .evaluateAll((rows) =>
        rows.map((row) => row.innerText.replaceAll('\u200e', '').split('\n').slice(0, -1).reverse().join('.')),
      );

test('search takes words and globs, and the filters narrow it', async ({ page }) => {
  await openTrace(page, file('run.vcd', counterVcd()));
  await expect.poll(listed(page)).toEqual(['clk', 'volts']);

  await search(page).fill('CLK counter');
  await expect.poll(listed(page)).toEqual(['tb.counter.clk']);
  await search(page).fill('tb.*r?rs');
  await expect.poll(listed(page)).toEqual(['tb.monitor.errors']);
  await search(page).fill('nothing like it');
  await expect(page.getByText('No signals match')).toBeVisible();

  await search(page).fill('*');
  const byKind = {
    wire: ['tb.clk', 'tb.counter.clk'],
    reg: ['tb.counter.count'],
    integer: ['tb.monitor.errors'],
    real: ['tb.volts'],
    param: ['tb.counter.WIDTH'],
  };
  for (const [name, paths] of Object.entries(byKind)) {
    const filter = page.getByRole('checkbox', { name, exact: true });
    await filter.tap();
    await expect.poll(listed(page)).toEqual(paths);
    await filter.tap();
  }
});

test("Add All takes a scope's own signals, or those below it too", async ({ page }) => {
  await openTrace(page, file('run.vcd', counterVcd()));
  await button(page, 'counter 3').tap();
  await button(page, 'Actions for tb').tap();
  await menuItem(page, /^Add All 2$/).tap();
  await expect.poll(listed(page, { checked: true })).toEqual(['clk', 'volts']);

  await button(page, 'Actions for tb').tap();
  await menuItem(page, 'Add All with Sub-scopes 6').tap();
  await expect.poll(listed(page, { checked: true })).toHaveLength(5);
});

test('a scope of a million variables scrubs to its end, and is searched', async ({ page }) => {
  const variables = Array.from({ length: 1_000_000 }, (_, n) => `$var wire 1 ${n.toString(36)} n${n}_q $end`);
  const vcd = `$timescale 1ns $end $scope module chip $end\n${variables.join('\n')}\n$upscope $end $enddefinitions $end\n#0\n10\n#9\n`;
  await openTrace(page, file('netlist.vcd', vcd));

  const rail = await page.getByRole('slider', { name: 'Position in the list' }).boundingBox();
  await drag(page, { x: rail.x + 20, y: rail.y + 20 }, { x: rail.x + 20, y: rail.y + rail.height - 5 });
  await expect(page.getByRole('checkbox', { name: 'n999999_q' })).toBeInViewport();

  await search(page).fill('*.n76543*');
  await expect(page.getByText('11 signals match')).toBeVisible();
  await search(page).fill('n765432_');
  await expect.poll(listed(page)).toEqual(['chip.n765432_q']);
});
