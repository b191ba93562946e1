import { closeSync, openSync, writeSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { Bytes } from './bytes';
import { FstValues } from './fstValues';
import { kindOf, withRange, type Signal, type TraceWriter, type Value, type Width } from './writer';

const blockTypes = { header: 0, geometry: 3, hierarchy: 4, values: 8 };
const recordTypes = { real: 3, reg: 5, wire: 16, openScope: 254, closeScope: 255 };
const moduleScope = 0;
const noPort = 0;
const newHandle = 0;
const picoseconds = -12;
const headerBytes = 321;
const recordBytesPerBlock = 16 << 20;

export class FstWriter implements TraceWriter {
  private readonly file: number;
  private readonly hierarchy = new Bytes();
  private readonly geometry = new Bytes();
  private readonly values = new FstValues();
  private readonly counts = { scopes: 0, variables: 0, blocks: 0 };
  private firstTime?: number;
  private time = 0;

  constructor(path: string) {
    this.file = openSync(path, 'w');
    this.header().drainInto(this.file);
  }

  scope<Result>(name: string, declare: () => Result) {
    this.counts.scopes += 1;
    this.hierarchy.byte(recordTypes.openScope).byte(moduleScope).text(`${name}\0\0`);
    const result = declare();
    this.hierarchy.byte(recordTypes.closeScope);
    return result;
  }

  variable(name: string, width: Width) {
    this.counts.variables += 1;
    this.hierarchy.byte(recordTypes[kindOf(width)]).byte(noPort);
    this.hierarchy.text(`${withRange(name, width)}\0`);
    this.hierarchy.varint(width === 'real' ? 8 : width).varint(newHandle);
    this.geometry.varint(width === 'real' ? 0 : width);
    return this.values.addSignal(width);
  }

  advanceTo(time: number) {
    if (this.values.recordBytes >= recordBytesPerBlock) this.writeValues();
    this.firstTime ??= time;
    this.time = time;
    this.values.advanceTo(time);
  }

  set(signal: Signal, value: Value) {
    this.values.set(signal, value);
  }

  close() {
    const { file, geometry, hierarchy } = this;
    this.writeValues();
    const widths = new Bytes().u64(geometry.length).u64(this.counts.variables).bytes(geometry.content);
    block(blockTypes.geometry, widths).drainInto(file);
    block(blockTypes.hierarchy, new Bytes().u64(hierarchy.length).bytes(gzipSync(hierarchy.content))).drainInto(file);
    const header = this.header();
    writeSync(file, header.content, 0, header.length, 0);
    closeSync(file);
  }

  private writeValues() {
    this.counts.blocks += 1;
    block(blockTypes.values, this.values.takeBlock()).drainInto(this.file);
  }

  private header() {
    const { scopes, variables, blocks } = this.counts;
    const body = new Bytes().u64(this.firstTime ?? 0).u64(this.time);
    body.real(Math.E).u64(recordBytesPerBlock);
    body.u64(scopes).u64(variables).u64(variables).u64(blocks).byte(picoseconds);
    return block(blockTypes.header, body.bytes(new Uint8Array(headerBytes - body.length)));
  }
}

function block(type: number, body: Bytes) {
  const head = new Bytes().byte(type).u64(8 + body.length);
  return head.bytes(body.content);
}
