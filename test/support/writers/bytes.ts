import { writeFileSync } from 'node:fs';

/** A buffer that grows as it is written to. */
export class Bytes {
  length = 0;
  private buffer = Buffer.allocUnsafe(16);

  get content() {
    return this.buffer.subarray(0, this.length);
  }

  byte(value: number) {
    const at = this.claim(1);
    this.buffer[at] = value;
    return this;
  }

  bytes(values: Uint8Array) {
    const at = this.claim(values.length);
    this.buffer.set(values, at);
    return this;
  }

  text(text: string) {
    const at = this.claim(Buffer.byteLength(text));
    this.buffer.write(text, at);
    return this;
  }

  /** LEB128. The signed form of a positive number keeps the top bit of its last seven clear. */
  varint(value: number, signed = false) {
    for (; value >= (signed ? 64 : 128); value = Math.floor(value / 128)) this.byte(value | 128);
    return this.byte(value);
  }

  /** Big-endian. */
  u64(value: number) {
    const at = this.claim(8);
    this.buffer.writeBigUInt64BE(BigInt(value), at);
    return this;
  }

  /** Little-endian. */
  real(value: number) {
    const at = this.claim(8);
    this.buffer.writeDoubleLE(value, at);
    return this;
  }

  /** Appends the content to an open file, and starts again. */
  drainInto(file: number) {
    writeFileSync(file, this.content);
    this.length = 0;
  }

  private claim(count: number) {
    const at = this.length;
    if (at + count > this.buffer.length) this.buffer = Buffer.concat([this.content], 2 * (at + count));
    this.length += count;
    return at;
  }
}
