// A decoder is a declaration and a state machine. Its form, its validation and its detection come from the declaration.
import type * as z from 'zod';

import type { Path, Timescale, Variable } from '../../trace/messages';
import type { Recorder } from './recorder';
import type { Role } from './roles';
import type { Widths } from './rowStore';
import type { Content, Transactions } from './transactions';

export type Params = Record<string, unknown>;

/** A protocol on some signals. Parameters that are left out have their defaults. */
export interface Bus {
  protocol: string;
  roles: Record<string, Path>;
  params: Params;
}

/** What a state machine is built from. */
export interface Wiring<Name extends string, Values = unknown> {
  /** Each line's bits in a sample, as a mask. */
  lines: Record<Name, number>;
  /** Each address or data bus's place in a sample, for the recorder to copy from. */
  words: Record<Name, number>;
  mapped: Partial<Record<Name, Variable>>;
  params: Values;
  timescale: Timescale;
  rows: Recorder;
}

/** A reset ends the open rows and replaces the machine with a new one, so no machine sees a reset. */
export interface Machine {
  /**
   * Takes the lines that are high and those that are x or z. Returns false if the same sample again would change
   * nothing, so that an idle or stalled bus costs nothing.
   */
  step(high: number, unknown: number): boolean;
  /** Runs at the end of the trace. Rows that are open after it are unanswered. */
  finish?(): void;
}

/** A run of equal samples. */
export interface Sample {
  /** Since the start of the trace. */
  time: number;
  count: number;
  high: number;
  unknown: number;
  /** The lines that went from 0 to 1, or from 1 to 0. */
  changed: number;
}

/** Signals whose names fit a protocol. */
export interface Candidate<Name extends string> extends Pick<Wiring<Name>, 'lines' | 'mapped' | 'timescale'> {
  /** It loads no address or data bus. */
  firstSamples(): Promise<Sample[]>;
  /** Decodes the start of the bus's traffic. */
  firstRows(params: Params): Promise<Transactions>;
}

export interface Decoder<Name extends string = string, Values extends Params = Params> {
  protocol: string;
  /** The same in every language. */
  name: string;
  /** With a clock among them, the machine steps at each of its rising edges. Without, at each change of any line. */
  roles: Record<Name, Role>;
  /** Each has a default. */
  params: z.ZodType<Values> & Pick<z.ZodObject, 'shape'>;
  /** The default is the widest address bus and the widest data bus. */
  widths?(params: Values): Widths;
  start(wiring: Wiring<Name, Values>): Machine;
  /** What a row's numbers mean, such as a character or an instruction. */
  text?(content: Content, params: Values): string | undefined;
  /** A row in a few characters. The default looks like `R 4010 → 2a`. */
  label?(content: Content, text: string | undefined): string;
  detection: {
    /** Texts, one of which is in the name of some signal of every such bus. The rarer the quicker. */
    anchors: string[];
    /** The roles whose values tell one bus from another. */
    keys: NoInfer<Name>[];
    /** Proposes the bus without a select line too, where it has some. */
    alsoUnselected?: boolean;
    /** Names that show a bus to be of a related protocol, which this decoder would misread. */
    foreign?: string[];
    /** Words that mark something else, in the signals' prefix or in the name of their scope. */
    notIn?: string[];
    /** Gives the parameters that the signals show, or null if they do not behave like this protocol. */
    infer?(candidate: Candidate<Name>): Promise<Partial<Values> | null>;
  };
}

export function defineDecoder<Name extends string, Values extends Params>(decoder: Decoder<Name, Values>): Decoder {
  return decoder;
}
