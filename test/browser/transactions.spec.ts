import { hangVcd, manyReadsVcd } from '../transactions/axi';
import { button, expect, file, menuItem, openTrace, query, signalName, test } from './support/app';
import { pointAt, readout, shownRows, visibleRange, waveform } from './support/canvas';
import { tablet } from './support/sizes';

const table = (page) => page.getByRole('group', { name: 'Transactions' });
const lines = (page) => table(page).locator('[aria-current]');

async function decodeAxi(page, vcd) {
  await openTrace(page, file('bus.vcd', vcd));
  await button(page, 'Add Decoder').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^AXI4-Lite · / })
    .tap();
  await expect(shownRows(page)).toHaveCount(1);
}

test('acceptance 1: the sample opens on five decoded buses with overlays', async ({ page }) => {
  await button(page, 'Open Sample Waveform').tap();
  const atCursor = { 'AXI4-Lite': /[RW] 40\d0/, APB: /[RW] \d0/, SPI: /c1/, I2C: /W 48/, UART: /'\w'/ };
  for (const [name, value] of Object.entries(atCursor)) {
    const row = shownRows(page).filter({ has: page.getByText(name, { exact: true }) });
    await expect(row).toContainText(value);
    await expect(row).toBeInViewport({ ratio: 1 });
    await expect.poll(async () => bluePixelsIn(page, await row.boundingBox())).toBeGreaterThan(1000);
  }
});

/** Overlays are the only blue in a row that is not selected. */
const bluePixelsIn = (page, { y, height }) =>
  page
    .locator('canvas')
    .last()
    .evaluate(
      (canvas, [top, rows]) => {
        const { data } = canvas
          .getContext('2d')
          .getImageData(0, top - canvas.getBoundingClientRect().y, canvas.width, rows);
        return data.filter((blue, index) => index % 4 === 2 && blue > data[index - 2] + 35).length;
      },
      [y, height],
    );

test('acceptance 8: of three reads with two answered, the table lists one as unanswered at the end', async ({
  page,
}) => {
  await decodeAxi(page, hangVcd);
  await button(page, 'Transactions').tap();
  await expect(table(page).getByRole('heading')).toHaveText('Unanswered at end of trace (1)');
  await expect(lines(page)).toHaveText([/4000_0010.*ok/, /4000_0014.*ok/, /SLVERR/, /read.*4000_0024.*unanswered/]);

  await lines(page).last().tap();
  await expect(table(page)).toBeHidden();
  await expect(readout(page)).toContainText('130 ns');
});

test('acceptance 11: a session that names an unknown decoder shows a greyed row', async ({ page }) => {
  await button(page, 'Open Sample Waveform').tap();
  await button(page, 'Back to Library').tap();
  await page.reload();
  await expect(button(page, 'Open Sample Waveform')).toBeVisible();
  await query(page, 'UPDATE sessions SET tabs = replace(tabs, ?, ?)', ['"protocol":"spi"', '"protocol":"quadspi"']);
  await button(page, 'Open Sample Waveform').tap();

  const problem = shownRows(page).getByText('Decoder not available');
  await expect(problem).toBeInViewport();
  const grey = await problem.evaluate((element) => getComputedStyle(element).color);
  await expect(shownRows(page).getByText('SPI', { exact: true })).toHaveCSS('color', grey);
  await expect(shownRows(page).getByText('UART', { exact: true })).not.toHaveCSS('color', grey);
});

test('the form names what is wrong beside each field, adds the decoder once it is right, and edits it', async ({
  page,
}) => {
  const role = (name) => page.getByRole('group', { name, exact: true });
  async function choose(name, path) {
    await role(name).getByRole('button').first().tap();
    const picker = page.getByRole('dialog', { name: `Signal for ${name}` });
    await picker.getByRole('textbox').fill(path);
    await picker.getByRole('button', { name: signalName(path) }).tap();
  }
  await button(page, 'Open Sample Waveform').tap();
  await button(page, 'Transactions').tap();
  await button(page, 'Add Decoder').tap();
  await button(page.getByRole('dialog'), 'UART').tap();
  const form = page.getByRole('dialog', { name: 'UART' });
  await form.getByLabel('Baud rate').fill('fast');
  await button(form, 'Add Decoder').tap();
  await expect(role('rx')).toContainText('Choose at least one of these signals');
  await expect(form).toContainText('Enter a number above 0, such as 115200');

  await choose('rx', 'TOP.tb.current');
  await expect(role('rx')).toContainText('Its width is 16, and must be 1');
  await choose('rx', 'TOP.tb.uart_tx');
  await form.getByLabel('Baud rate').fill('500,000');
  await form.getByLabel('Name').fill('Console');
  await form.getByLabel('Name').blur();
  await page.keyboard.press('Escape');
  await button(page, 'Cancel').tap();
  await button(form, 'Add Decoder').tap();

  await page.getByLabel('Filter transactions').fill('console');
  await expect(lines(page).first()).toHaveAccessibleName(/^rx 4f 'O' .* Console ok$/);

  await button(page, 'Close').tap();
  await shownRows(page)
    .getByRole('button', { name: /^Console.*4b 'K'/ })
    .click({ button: 'right' });
  await menuItem(page, 'Edit Decoder').tap();
  await expect(form.getByLabel('Baud rate')).toHaveValue('500000');
  await form.getByLabel('Data bits').fill('5');
  await button(form, 'Save').tap();
  await expect(form).toBeHidden();
  await expect(shownRows(page).last()).not.toContainText("4b 'K'");
});

test.describe('on a tablet', () => {
  test.use({ viewport: tablet });

  test('the tree marks the bus, and a long table follows a tap on the overlay and jumps to its end', async ({
    page,
  }) => {
    await decodeAxi(page, manyReadsVcd(30_000, { thenHang: true }));
    await expect(button(page, 'top AXI4-Lite')).toBeVisible();
    await button(page, '1 unanswered').tap();
    await expect(lines(page).filter({ hasText: 'dead' })).toBeInViewport();

    await waveform(page).hover();
    const { x, y } = await pointAt(page, 0.5, 0);
    await page.touchscreen.tap(x, y);
    const picked = table(page).locator('[aria-current=true]');
    await expect(picked).toHaveAccessibleName(/^(299|300)[.\d]* µs/);
    await expect(picked).toBeInViewport();

    await picked.tap();
    await expect.poll(() => visibleRange(page).then(({ start, end }) => start / end)).toBeGreaterThan(0.999);
  });
});
