import type { ReactNode } from 'react';

import type { SheetName } from '../../state/screens';
import type { SheetProps } from '../components/Sheet';
import { SignalTreeSheet } from '../tree/SignalTreeSheet';
import { PanelSheet } from '../viewer/PanelHosts';
import { AlertSheet } from './AlertSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { MenuSheet } from './MenuSheet';
import { PromptSheet } from './PromptSheet';

export const sheets: { [Name in SheetName]: (props: SheetProps<Name>) => ReactNode } = {
  alert: AlertSheet,
  confirm: ConfirmSheet,
  menu: MenuSheet,
  panels: PanelSheet,
  prompt: PromptSheet,
  signalTree: SignalTreeSheet,
};
