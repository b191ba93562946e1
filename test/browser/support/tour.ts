// A way to every sheet and panel. Each starts and ends in the sample's Viewer, or over it, and they run in order.
import { button, expect, file, shareIn, signalName } from './app';
import { shownRows } from './canvas';

export const topSheet = (page) => page.getByRole('dialog').or(page.getByRole('alertdialog'));

export async function runCommand(page, title) {
  await button(page, 'Command Palette').tap();
  await page.getByRole('textbox', { name: 'Type a command' }).fill(title);
  await topSheet(page).getByText(title, { exact: true }).tap();
}

export async function closeSheets(page) {
  while (await topSheet(page).count()) await page.keyboard.press('Escape');
}

const sheetSays = (page, text) => expect(topSheet(page)).toContainText(text);

const panelSays = (page, text) => expect(page.getByRole('tabpanel')).toContainText(text);

const byCommand = (title, text) => async (page, look) => {
  await runCommand(page, title);
  await sheetSays(page, text);
  await look();
};

const selectRow = (page, name) => shownRows(page).getByRole('button', { name }).press('Enter');

const session = file('view.gtkw', '[dumpfile] "sample_soc.fst"\n[future] 1\n@28\nTOP.tb.clk\nTOP.tb.gone\n');

async function openUartForm(page) {
  await runCommand(page, 'Add Decoder');
  await button(topSheet(page), 'UART').tap();
}

async function compareWithFixedRun(page) {
  await runCommand(page, 'Open the Sample’s Fixed Run');
  await button(page, 'Compare').tap();
  await panelSays(page, 'Different:');
}

/** Each calls `look` once for every state that is worth one. */
export const sheetVisits = {
  async alert(page, look) {
    await shareIn(page, file('notes.vcd', 'not a trace'));
    await sheetSays(page, 'Cannot read this file');
    await look();
  },
  async analog(page, look) {
    await selectRow(page, /^current/);
    await byCommand('Analog', 'Fractional bits')(page, look);
  },
  async note(page, look) {
    await selectRow(page, /^state/);
    await runCommand(page, 'Add Note');
    await page.getByRole('textbox', { name: 'Text' }).fill('Waits for the sensor');
    await look();
    await button(page, 'Save').tap();
    await expect(topSheet(page)).toBeHidden();
  },
  async confirm(page, look) {
    await runCommand(page, 'Add Note');
    await page.getByRole('textbox', { name: 'Text' }).fill('Never mind');
    await button(page, 'Close').tap();
    await sheetSays(page, 'Discard');
    await look();
    await button(page, 'Discard').tap();
    await expect(topSheet(page)).toBeHidden();
  },
  async decoder(page, look) {
    await byCommand('Add Decoder', 'AXI4-Lite · ')(page, look);
    await button(topSheet(page), 'UART').tap();
    await button(topSheet(page), 'Add Decoder').tap();
    await sheetSays(page, 'Choose at least one');
    await look();
  },
  async signalPicker(page, look) {
    await openUartForm(page);
    await page.getByRole('group', { name: 'rx', exact: true }).getByRole('button').first().tap();
    await sheetSays(page, /Signal for rx.*TOP/);
    await look();
  },
  async transaction(page, look) {
    await runCommand(page, 'Transactions');
    await page.getByRole('button', { name: 'Details of' }).first().tap();
    await sheetSays(page, 'Show on Waveform');
    await look();
  },
  decoderSummary: byCommand('Counts and Latency', 'Mean latency'),
  find: byCommand('Find Value or Condition…', 'Value or condition'),
  goToTime: byCommand('Go to Time', 'The trace runs from'),
  prompt: byCommand('Save Session', 'Name'),
  share: byCommand('Share Annotated Waveform', /\d kB/),
  sharePicture: byCommand('Share as Picture', 'Share'),
  async menu(page, look) {
    await button(page, 'More').tap();
    await sheetSays(page, 'Clear Canvas');
    await look();
  },
  async palette(page, look) {
    await button(page, 'Command Palette').tap();
    await sheetSays(page, 'Add Decoder');
    await look();
  },
  async signalTree(page, look) {
    await byCommand('Signal Tree', 'uart_tx')(page, look);
    await topSheet(page).getByRole('textbox').fill('ready');
    await page.getByRole('checkbox', { name: signalName('TOP.tb.soc.arready') }).tap();
    await sheetSays(page, 'Added 1 signalarready');
    await look();
  },
  async locateFile(page, look) {
    await shareIn(page, session);
    await sheetSays(page, 'Choose the Trace');
    await look();
  },
  async importSummary(page, look) {
    await shareIn(page, session);
    await topSheet(page).getByRole('button', { name: 'sample_soc.fst' }).tap();
    await sheetSays(page, 'Import Summary');
    await look();
  },
  async compareOptions(page, look) {
    await compareWithFixedRun(page);
    await button(page, 'Comparison Options').tap();
    await sheetSays(page, 'Signals to ignore');
    await look();
  },
  // It leaves the Viewer, so it comes last.
  async licences(page, look) {
    await runCommand(page, 'Settings');
    await page.getByRole('button', { name: 'Licences' }).tap();
    await sheetSays(page, 'MIT');
    await look();
  },
};

export const panelVisits = {
  async findings(page, look) {
    await runCommand(page, 'Findings');
    await panelSays(page, 'signals checked');
    await look();
  },
  async markers(page, look) {
    await runCommand(page, 'Add Marker');
    await runCommand(page, 'Markers');
    await panelSays(page, '432 µs');
    await look();
  },
  async notes(page, look) {
    await sheetVisits.note(page, () => {});
    await runCommand(page, 'Notes');
    await panelSays(page, 'Waits for the sensor');
    await look();
  },
  async transactions(page, look) {
    await runCommand(page, 'Transactions');
    await panelSays(page, 'unanswered');
    await look();
  },
  async compare(page, look) {
    await compareWithFixedRun(page);
    await look();
    await page.getByRole('radio', { name: /^Transactions \d/ }).tap();
    await look();
  },
};
