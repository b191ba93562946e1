import { toHtml } from 'hast-util-to-html';
import { expect, test } from 'vitest';

import { shareType } from '../../src/domain/share/names';
import { writeReport } from '../../src/domain/share/report';
import { pictureOfView } from '../../src/state/share/stills';
import { runVcd } from '../notes/fixture';
import { addNote, appWith, send } from './support';

const markup = '</text><img src=x>"&';

test("every text of the user's stays text, and a note without a row gets a close-up", async () => {
  const sender = await appWith({ '<img src=x>.vcd': runVcd() });
  await addNote(sender, 'top.data', 30n, markup);
  await sender.addSignals('top.valid');
  sender.viewer().edit('', ({ rows, markers }) => {
    rows.shift();
    rows[0].alias = markup;
    markers.push({ id: 'm', time: 40n, label: markup });
  });
  const before = sender.viewer().session;
  const html = new TextDecoder().decode((await send(sender, undefined, 'report')).bytes);
  expect(html).not.toContain('<img');
  const [overview, closeUp] = html.match(/<svg.*?<\/svg>/g);
  expect(overview.match(/&#x3C;img src=x>/g)).toHaveLength(2);
  expect([overview, closeUp].map((svg) => svg.includes('>data [8]<') && svg.includes('>2a<'))).toEqual([false, true]);
  expect(sender.viewer().session).toBe(before);
});

test('a picture says why a row is empty', async () => {
  const { viewer, addSignals } = await appWith({ 'run.vcd': runVcd() });
  await addSignals('top.valid');
  viewer().edit('', ({ rows }) => void rows.push({ kind: 'decoder', id: 'can', name: 'CAN', protocol: 'can' }));
  expect(toHtml((await pictureOfView(viewer(), {})).content)).toContain('Decoder not available');
});

test.each([0, 1, 50_000, 50_001, 50_002])('the link holds all %i bytes, whatever the title', async (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
  const title = `<a href="data:${shareType.mimeType};base64,`;
  const attachment = { name: 'run', bytes, label: '', hint: '' };
  const page = await writeReport({ language: 'en', title, inks: {}, sections: [], attachment }, {});
  const links = new TextDecoder().decode(page).matchAll(/<a href="[^,]*,([^"]*)" download="run">.*<\/html>$/gs);
  expect([...links].map(([, base64]) => base64)).toEqual([Buffer.from(bytes).toString('base64')]);
});
