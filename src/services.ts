// What an entry point hands to the app. Everything that differs between phone, browser and command line is here.
import type { Job, TraceEngine } from './trace/engine';
import type { CopiedFile } from './trace/messages';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** Runs one statement on the app's SQLite database. */
export type Sql = (statement: string, parameters?: SqlValue[]) => Promise<Record<string, unknown>[]>;

export type { CopiedFile };

/** A file outside the sandbox: picked, dropped or shared in. */
export interface IncomingFile {
  /** Empty when the sender gave none. */
  name: string;
  /** Copies it into the sandbox, creating the folder and hashing on the way. */
  copyTo(path: string, job?: Job): Promise<CopiedFile>;
}

/** The bundled simulation, with its bus hang and without. */
export type SampleRun = 'failing' | 'fixed';

/** The app's private folder, which is not backed up. Its paths are the engine's too. */
export interface Sandbox {
  /** The names at its top level. */
  list(): Promise<string[]>;
  /** The whole file, or no more than its first `limit` bytes. */
  read(path: string, limit?: number): Promise<Uint8Array>;
  /** Creates the folder if need be. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Like `write`, but the bytes never pass through the app's memory. */
  copy(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it, if there is one. */
  remove(path: string): Promise<void>;
}

/** A sandbox file, and the name that it has outside the app. The name holds no folder. */
export interface NamedFile {
  path: string;
  name: string;
}

export interface OutgoingFile extends NamedFile {
  mimeType: string;
}

/** Zip archives in the sandbox. They are streamed, so their size does not matter. */
export interface Zip {
  /** Creates the target's folder if need be, and gives its size in bytes. */
  pack(files: NamedFile[], target: string, job?: Job): Promise<number>;
  /** The entries' names as they stand, safe or not. The engine unpacks them, since only it can cap what is written. */
  list(path: string): Promise<string[]>;
}

export interface Locale {
  /** An ISO 639 code, such as `ja`. */
  language: string;
  /** An ISO 3166 code, such as `JP`. */
  region: string | null;
}

export interface Modifiers {
  /** Cmd or Ctrl. */
  command: boolean;
  shift: boolean;
}

export interface KeyPress extends Modifiers {
  /** As in a DOM keyboard event. */
  key: string;
  /** Whether a text field has the focus. */
  typing: boolean;
}

export interface WheelTurn {
  /** Pixels from the view's left edge. */
  x: number;
  deltaX: number;
  deltaY: number;
  /** Cmd or Ctrl is held, or a trackpad is pinched. */
  zoom: boolean;
}

/** A keyboard and a mouse. `view` is what a `View`'s ref holds. */
export interface Desk {
  /** What the command key is called here. */
  commandKey: '⌘' | 'Ctrl';
  /** The listener returns whether it used the key. */
  onKey(listener: (press: KeyPress) => boolean): Unsubscribe;
  onWheel(view: unknown, listener: (turn: WheelTurn) => void): Unsubscribe;
  onRightClick(view: unknown, listener: (at: { x: number; y: number }) => void): Unsubscribe;
  /** What a mouse that rests on the view is told. */
  setTooltip(view: unknown, text: string): void;
  /** Keeps the keyboard's focus on the view, and gives it back afterwards. */
  holdFocus(view: unknown): Unsubscribe;
}

/** A browser's Back button. A phone's reaches the navigator by itself. */
export interface BackButton {
  /** Makes sure that this many presses reach the app before one leaves it. */
  expect(presses: number): void;
  /** The listener returns whether there was anything to go back from. */
  onPress(listener: () => boolean): Unsubscribe;
}

/** Where usage counts go, and the version that they carry. */
export interface UsageCollector {
  endpoint: string;
  appVersion: string;
}

export interface Services {
  engine: TraceEngine;
  sql: Sql;
  sandbox: Sandbox;
  /** Gives no files if the user backs out. */
  pickFiles(): Promise<IncomingFile[]>;
  /** Files that are shared in or dropped, including any that arrived before this call. */
  onIncomingFiles(listener: (files: IncomingFile[]) => void): Unsubscribe;
  /** Hands a copy to the share sheet, or downloads it. The sandbox file can be removed afterwards. */
  shareFile(file: OutgoingFile): Promise<void>;
  zip: Zip;
  sampleFile(run: SampleRun): Promise<IncomingFile>;
  locale: Locale;
  copyText(text: string): Promise<void>;
  /** Keeps the screen on until the result is called. */
  keepAwake(): Unsubscribe;
  /** Without one, nothing is counted or sent. */
  usage?: UsageCollector;
  /** Removes the copies of incoming and outgoing files that lie outside the sandbox. */
  clearCaches?(): Promise<void>;
  /** Names the interface's language to a browser, which chooses the forms of Han characters by it. */
  declareLanguage?(language: string): void;
  /** Asks a browser not to clear the library when it runs short of space. It may ask the user in turn. */
  keepStorage?(): void;
  /** Has a browser ask before the page is closed or reloaded, whenever `wouldLoseWork`. */
  guardLeaving?(wouldLoseWork: () => boolean): Unsubscribe;
  /** A browser has to fetch Skia, before any module that uses it is imported. */
  loadSkia?(): Promise<void>;
  desk?: Desk;
  backButton?: BackButton;
}
