import type { ReactNode } from 'react';

import type { IconName } from '../../state/commands/command';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import * as lucide from './icons';

const icons = { ...lucide };

declare global {
  interface RegisteredIcons {
    name: keyof typeof icons;
  }
}

export function Icon({ name, tone = 'text', size = 20 }: { name: IconName; tone?: Tone; size?: number }): ReactNode {
  const Shape = icons[name];
  return <Shape aria-hidden color={useTheme()[tone]} size={size} strokeWidth={1.75} />;
}
