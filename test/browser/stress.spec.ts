import { runVcd } from '../notes/fixture';
import { tickingVcd } from '../support/vcd';
import { addSignals, button, expect, file, menuItem, query, sandboxFolders, shareIn, test } from './support/app';
import { pointAt, showSignals, shownRows, waveform } from './support/canvas';
import { centreOf, tap } from './support/touch';

const testInProfile = test.extend({
  context: async ({ playwright, launchOptions }, run) => {
    const context = await playwright.chromium.launchPersistentContext('', launchOptions);
    await run(context);
    await context.close();
  },
});

const noteField = (page) => page.getByRole('textbox', { name: 'Text' });
const note = (page, name) => page.getByRole('note', { name, exact: true });
const libraryRow = (page) => page.getByRole('button', { name: /^trace\.vcd/ }).first();
const storedNotes = async (page) => (await query(page, 'SELECT text FROM annotations')).map(({ text }) => text).sort();

async function typeNote(page, text, row = 0) {
  await waveform(page).hover();
  await tap(page, await pointAt(page, row ? 0.8 : 0.1, row));
  await button(page, 'Add Note').tap();
  await noteField(page).fill(text);
}

async function reloadAndReopen(page) {
  await page.reload();
  await libraryRow(page).tap();
  await expect(note(page, 'first')).toBeVisible();
  await expect(shownRows(page)).toHaveCount(2);
}

/** Every Worker does this in place of its answers of bytes, which only the engine's gives. */
async function interruptEngine(page, how) {
  const interrupt = (method) => {
    const post = self.postMessage.bind(self);
    self.postMessage = (...args) => (args[0]?.value instanceof Uint8Array ? self[method]?.() : post(...args));
  };
  for (const worker of page.workers()) await worker.evaluate(interrupt, how);
}

async function fillStorage(page) {
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage });
}

test.beforeEach(async ({ page }) => {
  await showSignals(page, runVcd(), ['valid', 'data']);
  await typeNote(page, 'first');
  await button(page, 'Save').tap();
  await expect.poll(() => storedNotes(page)).toEqual(['first']);
});

test('a reload in the middle of an import or a share leaves nothing of either', async ({ page }) => {
  const folders = await sandboxFolders(page);
  await interruptEngine(page, 'hang');
  await shareIn(page, file('large.vcd', tickingVcd(300_000)));
  await expect(page.getByRole('progressbar', { name: 'Copying large.vcd' })).toBeVisible();
  await expect.poll(() => sandboxFolders(page)).toHaveLength(2);
  await reloadAndReopen(page);
  expect(await sandboxFolders(page)).toEqual(folders);

  await button(page, 'More').tap();
  await menuItem(page, 'Share Annotated Waveform').tap();
  await expect.poll(() => sandboxFolders(page)).toHaveLength(2);
  await reloadAndReopen(page);
  expect(await sandboxFolders(page)).toEqual(folders);
});

test('a reload in the middle of a save is asked about, and leaves the save before it whole', async ({ page }) => {
  // Enough is changed that some of it reaches the database's file, and then the save never ends.
  const much = "DELETE FROM annotations; INSERT INTO filters VALUES ('much', randomblob(20000000), '[]')";
  const forEver = 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT 1 FROM n) SELECT count(*) FROM n';
  await query(page, `CREATE TEMP TRIGGER slow AFTER INSERT ON annotations BEGIN ${much}; SELECT (${forEver}); END`);
  await typeNote(page, 'second', 1);
  await button(page, 'Save').tap();
  await expect(note(page, 'second')).toBeVisible();
  await expect.poll(() => page.evaluate(async () => (await navigator.storage.estimate()).usage)).toBeGreaterThan(3e6);
  const questions = [];
  page.on('dialog', (dialog) => (questions.push(dialog.type()), dialog.accept()));
  await reloadAndReopen(page);
  expect(questions).toEqual(['beforeunload']);
  expect(await query(page, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

async function saveOnFullStorage({ page }) {
  await shareIn(page, file('large.vcd', tickingVcd(500_000)));
  await expect(page.getByText('large.vcd').last()).toBeVisible();
  await expect(page.getByText('Add signals from the tree')).toBeVisible();
  await button(page, 'Back to Library').tap();
  await libraryRow(page).tap();
  await typeNote(page, '満'.repeat(500), 1);
  // So that the note needs room that the database has not been given yet.
  const growth = "INSERT INTO filters VALUES ('growth', zeroblob(1500000), '[]')";
  await query(page, `CREATE TRIGGER large AFTER INSERT ON annotations BEGIN ${growth}; END`);
  await fillStorage(page);
  await button(page, 'Save').tap();
  await button(page, 'Back to Library').tap();
  await expect(page.getByRole('status')).toContainText('not saved. There is not enough free storage');

  await button(page, 'Actions for large.vcd').first().tap();
  await menuItem(page, 'Delete').tap();
  await button(page, 'Delete').tap();
  await expect.poll(() => storedNotes(page)).toHaveLength(2);
  await reloadAndReopen(page);
  expect(await query(page, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}

// A full quota cuts a write short in a private window, and throws in an ordinary one.
test('in a private window, a note that finds the storage full is saved after a deletion', saveOnFullStorage);
testInProfile('in an ordinary window, a note that finds the storage full is saved after a deletion', saveOnFullStorage);

testInProfile('a quota that fills in the middle of a statement leaves the database sound', async ({ page }) => {
  const rows = 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 400)';
  await query(page, `${rows} INSERT INTO filters SELECT i, 'old', randomblob(20000) FROM n`);
  await button(page, 'Back to Library').tap();
  await fillStorage(page);
  for (let attempt = 0; attempt < 2; attempt++) {
    await query(page, 'BEGIN');
    await expect(query(page, "UPDATE filters SET name = 'new', entries = randomblob(19000)")).rejects.toThrow(
      'No space',
    );
  }
  expect(await query(page, 'SELECT DISTINCT name FROM filters')).toEqual([{ name: 'old' }]);
  expect(await query(page, 'PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  expect(await query(page, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('a Worker that ends is replaced: unseen in the Viewer, and with a message in an import', async ({ page }) => {
  await interruptEngine(page, 'close');
  await addSignals(page, 'top.a');
  await waveform(page).hover();
  await tap(page, await pointAt(page, 0.4, 1));
  await expect(shownRows(page).nth(1)).toContainText('2a');

  const large = file('large.vcd', tickingVcd(300_000));
  await interruptEngine(page, 'close');
  await shareIn(page, large);
  await expect(page.getByRole('alertdialog')).toContainText('Nothing was lost');
  await button(page, 'OK').tap();
  await expect(note(page, 'first')).toBeVisible();

  const idle = page.workers().at(-1);
  await Promise.all([idle.waitForEvent('close'), idle.evaluate(() => void setTimeout(() => self.close()))]);
  await shareIn(page, large);
  await expect(page.getByText('Add signals from the tree')).toBeVisible();
  await expect.poll(() => sandboxFolders(page)).toHaveLength(2);
});

test('a file that is shared in waits for a note that is being typed', async ({ page }) => {
  await typeNote(page, 'second', 1);
  await shareIn(page, file('other.vcd', tickingVcd(5)));
  await expect(page.getByText('opens once you have finished')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(page.getByText('Add signals from the tree')).toBeVisible();
  expect(await storedNotes(page)).toEqual(['first', 'second']);
});

test('double taps save once, open once and delete nothing', async ({ page }) => {
  async function doubleTap(control) {
    await control.hover();
    const { x, y } = await centreOf(control);
    await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
  }
  await typeNote(page, 'second', 1);
  await doubleTap(button(page, 'Save'));
  await expect.poll(() => storedNotes(page)).toEqual(['first', 'second']);
  await page.reload();

  await doubleTap(libraryRow(page));
  await button(page, 'Back to Library').tap();
  await button(page, 'Actions for trace.vcd').first().tap();
  // As soon as there is a button that confirms, it is pressed.
  await page.evaluate(() => {
    const watcher = new MutationObserver(() => {
      const confirm = [...document.querySelectorAll('[role=alertdialog] button')].at(-1);
      if (confirm) watcher.disconnect();
      confirm?.click();
    });
    watcher.observe(document.body, { childList: true, subtree: true });
  });
  await menuItem(page, 'Delete').tap();
  await button(page, 'Cancel').tap();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  expect(await storedNotes(page)).toEqual(['first', 'second']);
});

test('hiding the page saves at once', async ({ page }) => {
  await query(page, 'PRAGMA query_only = ON');
  await typeNote(page, 'second', 1);
  await button(page, 'Save').tap();
  await button(page, 'Back to Library').tap();
  await expect(page.getByRole('status')).toContainText('not saved');
  await query(page, 'PRAGMA query_only = OFF');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => storedNotes(page)).toEqual(['first', 'second']);
});
