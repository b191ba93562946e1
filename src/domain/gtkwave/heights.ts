// GTKWave makes a curve taller with extra rows, which are about half as high as ours.
import { rowHeights } from '../session/model';

const extensionHeight = rowHeights.least / 2;

export function extendedHeight(height: number | null): number {
  return Math.min((height ?? rowHeights.least) + extensionHeight, rowHeights.most);
}

export function extensionsFor(height: number): number {
  return Math.round((height - rowHeights.least) / extensionHeight);
}
