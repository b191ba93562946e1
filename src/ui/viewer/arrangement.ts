import { difference, union } from 'es-toolkit';

import type { Command } from '../../state/commands/command';
import { hasRoomForPanes, target } from '../theme/metrics';
import {
  headerCommands,
  menuCommands,
  overviewCommands,
  sidewaysCommands,
  tabStripCommands,
  thumbCommands,
  toolbarCommands,
} from './commandLists';

interface Size {
  width: number;
  height: number;
}

export type Posture = 'upright' | 'sideways' | 'roomy';

/** Where each command goes in one window. */
export interface Arrangement {
  posture: Posture;
  header: Command[];
  tabStrip: Command[];
  overview: Command[];
  thumb: Command[];
  menu: Command[];
}

const narrowestTitle = 96;
const narrowestTabsAndReadout = 400;
const tileWidth = 52;

export function postureOf(window: Size): Posture {
  if (hasRoomForPanes(window)) return 'roomy';
  return window.width >= 560 && window.width > window.height ? 'sideways' : 'upright';
}

/** `safe` is the part of the window that no notch or system bar covers. */
export function arrange(window: Size, safe: Size): Arrangement {
  const posture = postureOf(window);
  // Back and the overflow menu take a slot each.
  const slotsBeside = (width: number): number => Math.max(0, Math.floor((safe.width - width) / target) - 2);
  const tiles = Math.floor(posture === 'sideways' ? safe.height / target - 1 : safe.width / tileWidth);

  const always = headerCommands.slice(0, slotsBeside(narrowestTitle));
  const extras = { roomy: toolbarCommands, sideways: sidewaysCommands, upright: [] }[posture];
  const words = posture === 'sideways' ? narrowestTabsAndReadout : narrowestTitle;
  const header = [...extras.slice(0, slotsBeside(words + always.length * target)), ...always];
  const thumb = posture === 'roomy' ? [] : thumbCommands.slice(0, tiles);
  const tabStrip = posture === 'upright' ? tabStripCommands : [];
  const overview = posture === 'upright' ? overviewCommands : [];
  const wanted = [...headerCommands, ...toolbarCommands, ...thumbCommands];
  const homeless = difference(wanted, [...header, ...thumb, ...tabStrip, ...overview]);
  return { posture, header, tabStrip, overview, thumb, menu: union(homeless, menuCommands) };
}
