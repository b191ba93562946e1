import { inFours, withoutLeadingZeros } from '../formats/bases';
import type { Content } from './transactions';

const mostWords = 8;

/** Whole bytes stay whole, since serial protocols are read byte by byte. */
export function shortHex(digits: string): string {
  return digits.length <= 2 ? digits : inFours(withoutLeadingZeros(digits).padStart(2, '0'));
}

export function transferLabel({ kind, address, data }: Content): string {
  const parts = [kind === 'read' ? 'R' : 'W'];
  if (address !== undefined) parts.push(shortHex(address));
  if (data.length > 0) parts.push(kind === 'read' ? '→' : '←', ...data.slice(0, mostWords).map(shortHex));
  if (data.length > mostWords) parts.push('…');
  return parts.join(' ');
}
