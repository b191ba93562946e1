import type { Decoder } from '../decoder';
import { ahblite } from './ahblite';
import { apb } from './apb';
import { axi4lite } from './axi4lite';
import { i2c } from './i2c';
import { riscv } from './riscv';
import { spi } from './spi';
import { uart } from './uart';
import { wishbone } from './wishbone';

export const protocols: Decoder[] = [uart, spi, i2c, axi4lite, apb, ahblite, wishbone, riscv];

export function decoderFor(protocol: string): Decoder | undefined {
  return protocols.find((decoder) => decoder.protocol === protocol);
}
