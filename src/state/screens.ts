// How state asks for a screen without knowing React.
import type { CompareOptions } from '../domain/compare/options';
import type { Colour } from '../domain/fields';
import type { AnalogSettings } from '../domain/formats/analog';
import type { Skipped } from '../domain/gtkwave/saveFile';
import type { NoteDraft } from '../domain/notes/model';
import type { Picture } from '../domain/share/picture';
import type { Inks } from '../domain/share/svgPainter';
import type { Entry } from '../domain/transactions/merged';
import type { NamedFile } from '../services';
import type { Path } from '../trace/messages';
import type { IconName } from './commands/command';
import type { NamedBus } from './decoders/edits';
import type { ThemeName } from './settings';
import type { ShareOffer } from './share/send';

/** Where a menu was asked for, in window pixels. With room to spare, it opens there. */
export interface Anchor {
  x: number;
  y: number;
}

export interface MenuItem {
  title: string;
  icon?: IconName;
  /** A dot in place of the icon. `null` is an empty one. */
  swatch?: Colour | null;
  /** Shown at the end of the line, such as a count or the current choice. */
  detail?: string;
  checked?: boolean;
  disabled?: boolean;
  destructive?: boolean;
  run(): unknown;
}

/** Each sheet, as a function from what it shows to what the user can answer. */
export interface Sheets {
  alert(params: { title: string; message: string }): void;
  analog(params: { initial: AnalogSettings; onlyReals: boolean; whyNoFloat?: string }): Partial<AnalogSettings>;
  compareOptions(params: { initial: CompareOptions }): CompareOptions;
  confirm(params: { title: string; message: string; action: string; destructive?: boolean }): true;
  decoder(params: { editing?: NamedBus }): NamedBus;
  decoderSummary(params: object): void;
  find(params: { initial: string }): void;
  goToTime(params: object): void;
  importSummary(params: { message: string; skipped: Skipped[] }): void;
  licences(params: object): void;
  /** A number is the index of a match. */
  locateFile(params: {
    title: string;
    message: string;
    matches: { title: string; subtitle: string }[];
    skippable?: boolean;
  }): number | 'pick' | 'skip';
  menu(params: { title: string; items: MenuItem[]; anchor?: Anchor }): void;
  palette(params: object): void;
  /** With an `id`, it edits that note. */
  note(params: { initial: NoteDraft; id?: string }): void;
  panels(params: object): void;
  prompt(params: { title: string; label: string; initial: string; action: string }): string;
  share(params: ShareOffer): NamedFile;
  /** Answers with a PNG in Base64. */
  sharePicture(params: { picture: Picture }): string;
  signalPicker(params: { role: string; near?: Path }): Path;
  signalTree(params: object): void;
  /** Answers if the user wants to see it on the canvas. */
  transaction(params: { entry: Entry }): true;
  usagePrompt(params: { preset: boolean }): boolean;
}

export type SheetName = keyof Sheets;
export type SheetParams<Name extends SheetName> = Parameters<Sheets[Name]>[0];
export type SheetAnswer<Name extends SheetName> = ReturnType<Sheets[Name]>;

export interface Screens {
  /** Gives `undefined` if the sheet is dismissed. */
  show<Name extends SheetName>(name: Name, params: SheetParams<Name>): Promise<SheetAnswer<Name> | undefined>;
  hasRoomForPanes(): boolean;
  /** A theme's colours, for pictures that leave the app. */
  inks(theme: ThemeName): Inks;
  showViewer(): void;
  showLibrary(): void;
  showSettings(): void;
}
