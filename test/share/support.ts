import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { range } from 'es-toolkit';

import { draftOf } from '../../src/domain/notes/model';
import { saveNote } from '../../src/state/notes/edits';
import { decodeAll } from '../../src/state/share/choices';
import { shareWaveform } from '../../src/state/share/send';
import { until } from '../../src/state/tasks';
import { startTestApp } from '../support/app';

export async function appWith(files) {
  const started = await startTestApp();
  await started.receive(files);
  return started;
}

/** Goes through the sheet, and gives the file with what the sheet said of it. */
export async function send({ answers, shared, viewer }, choice = undefined, kind = 'waveform') {
  let state;
  answers.share = async ({ draft }) => {
    if (choice) draft.choose(choice);
    state = await until(draft.store, ({ status }) => status !== 'packing', {});
    return state.packed?.file;
  };
  await shareWaveform(viewer(), kind);
  return { ...shared.pop(), state };
}

export const addNote = ({ viewer }, path, t0, text) =>
  saveNote(viewer(), {
    signalPath: path.split('.'),
    derivation: null,
    kind: 'callout',
    t0,
    t1: null,
    text,
    colour: 'red',
  });

export function editNote({ viewer }, from, text) {
  const note = Object.values(viewer().notes).find((each) => each.text === from);
  return saveNote(viewer(), { ...draftOf(note), text }, note);
}

export const textsOf = ({ viewer }) =>
  Object.values(viewer().notes)
    .map(({ text }) => text)
    .sort();

export async function transactionsIn({ viewer }) {
  return (await decodeAll(viewer(), {})).flatMap(({ name, transactions: all }) =>
    range(all.count).map((row) => ({
      name,
      start: all.start(row),
      end: all.end(row),
      label: all.label(row),
      status: all.status(row),
    })),
  );
}

export async function unzipped(bytes) {
  const files = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes)).getEntries()) {
    files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return files;
}

export async function zipped(files) {
  const writer = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, content] of Object.entries(files))
    await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  return Buffer.from(await writer.close());
}
