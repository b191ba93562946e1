import { upperFirst } from 'es-toolkit';

import type { KeyPress } from '../../services';

/** `Mod+Shift+z` has the modifiers `Mod` and `Shift`; in `Mod++` the key is the plus sign. */
function parse(shortcut: string): { key: string; modifiers: string[] } {
  const modifiers = shortcut.split(/\+(?!$)/);
  return { key: modifiers.pop() ?? '', modifiers };
}

export function matchesShortcut(shortcut: string, press: KeyPress): boolean {
  const { key, modifiers } = parse(shortcut);
  // Whether a sign takes Shift depends on the keyboard's layout.
  const isSign = /^[^a-z]$/.test(key);
  return (
    key.toLowerCase() === press.key.toLowerCase() &&
    modifiers.includes('Mod') === press.command &&
    (isSign || modifiers.includes('Shift') === press.shift)
  );
}

const keyCaps: Record<string, string> = {
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
};

/** What is printed on each of its keys. */
export function keysOf(shortcut: string, commandKey: string): string[] {
  const { key, modifiers } = parse(shortcut);
  return [...modifiers.map((name) => (name === 'Mod' ? commandKey : name)), keyCaps[key] ?? upperFirst(key)];
}
