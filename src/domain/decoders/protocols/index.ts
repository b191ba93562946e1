import type { Decoder } from '../decoder';
import { apb } from './apb';

export const protocols: Decoder[] = [apb];

export function decoderFor(protocol: string): Decoder | undefined {
  return protocols.find((decoder) => decoder.protocol === protocol);
}
