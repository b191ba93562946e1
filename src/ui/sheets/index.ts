import type { ReactNode } from 'react';

import type { SheetName } from '../../state/screens';
import type { SheetProps } from '../components/Sheet';
import { CompareOptionsSheet } from '../compare/CompareOptionsSheet';
import { NoteEditor } from '../notes/NoteEditor';
import { DecoderSheet } from '../decoders/DecoderSheet';
import { SignalPickerSheet } from '../decoders/SignalPickerSheet';
import { FindSheet } from '../find/FindSheet';
import { ImportSummarySheet } from '../gtkwave/ImportSummarySheet';
import { LocateFileSheet } from '../gtkwave/LocateFileSheet';
import { SummarySheet } from '../transactions/SummarySheet';
import { TransactionSheet } from '../transactions/TransactionSheet';
import { GoToTimeSheet } from '../measure/GoToTimeSheet';
import { PaletteSheet } from '../palette/PaletteSheet';
import { LicencesSheet } from '../settings/LicencesSheet';
import { UsagePromptSheet } from '../settings/UsagePromptSheet';
import { PictureSheet } from '../share/PictureSheet';
import { ShareSheet } from '../share/ShareSheet';
import { SignalTreeSheet } from '../tree/SignalTreeSheet';
import { PanelSheet } from '../viewer/PanelHosts';
import { AlertSheet } from './AlertSheet';
import { AnalogSheet } from './AnalogSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { MenuSheet } from './MenuSheet';
import { PromptSheet } from './PromptSheet';

export const sheets: { [Name in SheetName]: (props: SheetProps<Name>) => ReactNode } = {
  alert: AlertSheet,
  analog: AnalogSheet,
  compareOptions: CompareOptionsSheet,
  confirm: ConfirmSheet,
  decoder: DecoderSheet,
  decoderSummary: SummarySheet,
  find: FindSheet,
  goToTime: GoToTimeSheet,
  importSummary: ImportSummarySheet,
  licences: LicencesSheet,
  locateFile: LocateFileSheet,
  menu: MenuSheet,
  palette: PaletteSheet,
  note: NoteEditor,
  panels: PanelSheet,
  prompt: PromptSheet,
  share: ShareSheet,
  sharePicture: PictureSheet,
  signalPicker: SignalPickerSheet,
  signalTree: SignalTreeSheet,
  transaction: TransactionSheet,
  usagePrompt: UsagePromptSheet,
};
