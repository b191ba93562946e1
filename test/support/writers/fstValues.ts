import { deflateSync } from 'node:zlib';

import { Bytes } from './bytes';
import { lowBits, type Signal, type Value, type Width } from './writer';

const zlibPacking = 'Z';
const shortestPacked = 32;

type Track = { width: Width; records: Bytes; lastEntry: number; atBlockStart: Value; value: Value };

/** Collects changes, and hands them out as the body of an FST value block. */
export class FstValues {
  recordBytes = 0;
  private readonly tracks: Track[] = [];
  private times: number[] = [];

  addSignal(width: Width): Signal {
    const value = width === 'real' ? NaN : 'x'.repeat(width);
    return this.tracks.push({ width, records: new Bytes(), lastEntry: 0, atBlockStart: value, value }) - 1;
  }

  advanceTo(time: number) {
    this.times.push(time);
  }

  set(signal: Signal, value: Value) {
    const track = this.tracks[signal]!;
    const entry = this.times.length - 1;
    const lengthBefore = track.records.length;
    writeRecord(track, entry - track.lastEntry, value);
    this.recordBytes += track.records.length - lengthBefore;
    track.lastEntry = entry;
    track.value = value;
  }

  takeBlock() {
    const { times, tracks } = this;
    const body = new Bytes().u64(times[0] ?? 0).u64(times.at(-1) ?? 0);
    body.u64(this.recordBytes);
    writeFrame(body, tracks);
    writeChunks(body, tracks);
    writeTimeTable(body, times);

    for (const track of tracks) Object.assign(track, { records: new Bytes(), lastEntry: 0, atBlockStart: track.value });
    this.times = [];
    this.recordBytes = 0;
    return body;
  }
}

function writeRecord({ records, width }: Track, step: number, value: Value) {
  if (width === 'real') {
    records.varint(step * 2 + 1).real(Number(value));
  } else if (width === 1) {
    if (value === 'x' || value === 'z') records.varint(step * 16 + (value === 'z' ? 3 : 1));
    else records.varint(step * 4 + (Number(value) & 1) * 2);
  } else if (typeof value === 'number' && width <= 32) {
    records.varint(step * 2);
    for (let bit = 0; bit < width; bit += 8) records.byte((value << (32 - width + bit)) >>> 24);
  } else {
    records.varint(step * 2 + 1).text(fullWidth(value, width));
  }
}

function writeFrame(body: Bytes, tracks: Track[]) {
  const frame = new Bytes();
  for (const { width, atBlockStart } of tracks) {
    if (width === 'real') frame.real(Number(atBlockStart));
    else frame.text(fullWidth(atBlockStart, width));
  }
  const stored = packedIfSmaller(frame);
  body.varint(frame.length).varint(stored.length).varint(tracks.length).bytes(stored);
}

function writeChunks(body: Bytes, tracks: Track[]) {
  const index = new Bytes();
  let previousChunk = body.varint(tracks.length).length;
  let unchanged = 0;
  body.text(zlibPacking);
  for (const { records } of tracks) {
    if (records.length === 0) {
      unchanged += 1;
      continue;
    }
    if (unchanged > 0) index.varint(unchanged * 2);
    unchanged = 0;
    index.varint((body.length - previousChunk) * 2 + 1, true);
    previousChunk = body.length;
    const stored = packedIfSmaller(records);
    body.varint(stored.length < records.length ? records.length : 0).bytes(stored);
  }
  if (unchanged > 0) index.varint(unchanged * 2);
  body.bytes(index.content).u64(index.length);
}

function writeTimeTable(body: Bytes, times: number[]) {
  const steps = new Bytes();
  times.forEach((time, entry) => steps.varint(time - (times[entry - 1] ?? 0)));
  const stored = packedIfSmaller(steps);
  body.bytes(stored).u64(steps.length).u64(stored.length).u64(times.length);
}

function packedIfSmaller({ content }: Bytes) {
  if (content.length < shortestPacked) return content;
  const packed = deflateSync(content, { level: 1 });
  return packed.length < content.length ? packed : content;
}

function fullWidth(value: Value, width: number) {
  return typeof value === 'string' ? value : lowBits(value, width).toString(2).padStart(width, '0');
}
