import { closeSync, openSync, writeFileSync } from 'node:fs';

import { kindOf, lowBits, withRange, type Signal, type TraceWriter, type Value, type Width } from './writer';

const bufferedCharacters = 1 << 16;
const firstCodeCharacter = 33;
const codeCharacters = 94;

export class VcdWriter implements TraceWriter {
  private readonly file: number;
  private readonly signals: { code: string; width: Width }[] = [];
  private pending = '$timescale 1ps $end\n';
  private isDeclaring = true;

  /** Icarus strips the leading zeros of a vector, and Verilator keeps them. */
  constructor(
    path: string,
    private readonly style: { stripZeros?: boolean } = {},
  ) {
    this.file = openSync(path, 'w');
  }

  scope<Result>(name: string, declare: () => Result) {
    this.line(`$scope module ${name} $end`);
    const result = declare();
    this.line('$upscope $end');
    return result;
  }

  variable(name: string, width: Width) {
    const code = codeOf(this.signals.length);
    this.line(`$var ${kindOf(width)} ${width === 'real' ? 64 : width} ${code} ${withRange(name, width)} $end`);
    return this.signals.push({ code, width }) - 1;
  }

  advanceTo(time: number) {
    if (this.isDeclaring) this.line('$enddefinitions $end');
    this.isDeclaring = false;
    this.line(`#${time}`);
  }

  set(signal: Signal, value: Value) {
    const { code, width } = this.signals[signal]!;
    if (width === 'real') this.line(`r${value} ${code}`);
    else if (width === 1) this.line(this.bits(value, width) + code);
    else this.line(`b${this.bits(value, width)} ${code}`);
  }

  close() {
    this.flush();
    closeSync(this.file);
  }

  private bits(value: Value, width: number) {
    // A zero before x or z stays, since those would fill leftwards.
    if (typeof value === 'string') return this.style.stripZeros ? value.replace(/^0+(?=[01])/, '') : value;
    return lowBits(value, width)
      .toString(2)
      .padStart(this.style.stripZeros ? 0 : width, '0');
  }

  private line(text: string) {
    this.pending += `${text}\n`;
    if (this.pending.length >= bufferedCharacters) this.flush();
  }

  private flush() {
    writeFileSync(this.file, this.pending);
    this.pending = '';
  }
}

function codeOf(signal: Signal): string {
  const character = String.fromCharCode(firstCodeCharacter + (signal % codeCharacters));
  return signal < codeCharacters ? character : character + codeOf(Math.floor(signal / codeCharacters) - 1);
}
