// Text as keyboards, input methods and mail programs hand it over.
import { expect, test } from 'vitest';

import { decoderFor } from '../../src/domain/decoders';
import { readMoment } from '../../src/domain/time/readLog';
import { asMeant } from '../../src/domain/typing';
import { searchCommands } from '../../src/state/commands/search';
import { busFromDraft, draftOf } from '../../src/state/decoders/draft';
import { judgeCondition } from '../../src/state/find/draft';
import { saveNamedCopy } from '../../src/state/library/sessions';
import { renameTrace } from '../../src/state/library/traces';
import { renameActiveTab } from '../../src/state/workspace/tabs';
import { addNote, appWith, send, textsOf } from '../share/support';
import { hangVcd } from '../transactions/axi';
import { decode } from '../transactions/viewer';
import { alerts, leave, restarted, tapEntry, withWork } from './support';

const fullWidth = (text) => text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

const variantsOf = (text) => [
  ` ${text}\t\r\n`,
  `\ufeff${text}`,
  `\u202a${text}\u202c`,
  [...text].join('\u200b'),
  text.replace(/\w/, '$&\u00ad'),
  text.replaceAll(' ', '\u00a0'),
  text.replaceAll(' ', '  '),
  text.replaceAll("'", '’'),
  text.replaceAll('.', '。'),
  text.toUpperCase(),
  fullWidth(text).replaceAll(' ', '\u3000'),
];

const uart = decoderFor('uart');
const baud = (_, text) => busFromDraft(uart, { ...draftOf(uart), params: { baud: text } }).params.baud;
const time = ({ viewer }, text) => readMoment(text, viewer().trace).time;
const transactions = async ({ listed }, text) => (await listed(text)).flat().length;
const condition = async ({ viewer }, text) => (await judgeCondition(viewer(), text)).search?.text;
const command = ({ app }, text) => searchCommands(app, text)[0]?.command.title;
const signals = async ({ viewer }, text) =>
  (await viewer().trace.hierarchy.search({ text: asMeant(text), kinds: [], start: 0, count: 0 })).total;

test.each([
  ['a search', signals, 'top.ar valid', 1],
  ['a glob', signals, 'top.a*addr', 2],
  ['a table filter', transactions, "read 32'h4000_0010", 1],
  ['a baud rate', baud, '115 200', 115_200],
  ['a baud rate with a fraction', baud, '134.5', 134.5],
  ['a time', time, '0.05 us', 50n],
  ['a log line', time, 'UVM_ERROR tb.sv(12) @ 0.05 us: top.bus [AXI] got 7', 50n],
  ['a condition', condition, "rvalid && rdata == 32'h2a", 'rvalid && rdata == 0x2a (42)'],
  ['a command', command, 'save session', 'library.saveSession'],
])('%s means the same however it was typed', async (_, read, text, meaning) => {
  const user = await decode(hangVcd);
  await user.addSignals('top.rvalid', 'top.rdata');
  await expect.poll(() => user.viewer().variables.size).toBe(2);
  for (const variant of [text, ...variantsOf(text)]) expect.soft(await read(user, variant), variant).toBe(meaning);
});

test.each([
  `'); DROP TABLE annotations; -- "<b>&amp;`,
  '{{name}} $t(common.ok) $& %s \\n',
  '__proto__',
  '007',
  '../..\\CON: a/b?',
  '👩‍🔬 応答なし 한 ｆｕｌｌ µs e\u0301 \u202eשלום',
  'two\nlines\tand\u001b[31m a colour',
])('the text %j stays as it is in notes and names, stored and shared', async (text) => {
  const user = await withWork();
  user.answers.prompt = () => text;
  await addNote(user, 'top.valid', 30n, text);
  await renameActiveTab(user.viewer());
  await saveNamedCopy(user.viewer());
  expect(user.app.notice.getState().message).toContain(text);
  await renameTrace(user.app, user.viewer().entry);
  await tapEntry(user, text, user.app.library.getState().sessions.find(({ name }) => name === text).id);

  const receiver = await appWith({ share: (await send(user, 'whole')).bytes });
  expect(alerts(receiver)).toEqual([]);
  const { entry, session, tab } = receiver.viewer();
  expect([entry.fileName, session.name, tab.title]).toEqual([text, text, text]);
  expect(textsOf(receiver)).toContain(text);
});

test('a NUL in a note loses nothing after it', async () => {
  const user = await withWork();
  await addNote(user, 'top.valid', 30n, 'got \0 from the UART');
  await leave(user);
  expect(textsOf(await restarted(user))).toContain('got \ufffd from the UART');
});
