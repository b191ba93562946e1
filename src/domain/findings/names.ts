// What a signal's name says of its part in the design.
import { takeWhile } from 'es-toolkit/array';

import type { Path, Variable } from '../../trace/messages';
import { wordsOf } from '../decoders/detection/names';
import { nameOf } from './finding';

const clockName = /(^| )[a-z]?(clk|clock)$/;
const resetName = /(^| )n?[ahps]?(rst|reset)( ?(n|ni|b|l))?$/;
const activeLowName = /(^| )n( |[ahps]?(rst|reset))|( |rst|reset|cs)(n|ni|b|l)$/;
const stateName = /(^| )(state|phase|fsm)( (q|r|reg))?$/;
const strobeName = /(valid|vld|sel|stb|cyc|req|ack|enable|trans|(^| )([rw]?en|[cwro]e|cs|ss))( ?n)?$/;
const busStrobeName = /(sel|stb|cyc|ack|trans)$/;
const oneWayDataName = /[rw]data$|(^| )dat( [rw])?$/;
const payloadName =
  /dat(?!e)|addr|adr|strb|resp|prot|size|burst|last|keep|user|mask|write|ready|rdy|slverr|miso|mosi|(^| )(d ?(in|out)?|be|(a?[rwbt])?(id|len))$/;

/** Its words, without a direction or a number at the end. */
const spoken = ({ path }: Variable): string =>
  wordsOf(nameOf(path))
    .join(' ')
    .replace(/( (i|o|in|out|\d+))+$/, '');

export const isClock = (variable: Variable): boolean => variable.width === 1 && clockName.test(spoken(variable));

export const isReset = (variable: Variable): boolean => variable.width === 1 && resetName.test(spoken(variable));

export const isActiveLow = (variable: Variable): boolean => activeLowName.test(spoken(variable));

export const isState = (variable: Variable): boolean => stateName.test(spoken(variable));

/** It says when other signals count. AHB's has two bits. */
export const isStrobe = (variable: Variable): boolean => variable.width <= 2 && strobeName.test(spoken(variable));

/** It counts only while a strobe says so. */
export const isPayload = (variable: Variable): boolean =>
  !isStrobe(variable) && (payloadName.test(spoken(variable)) || /bits|payload/.test(nameOf(variable.path)));

/** As `in_valid` does for `in_data`. */
export function vouchesFor(strobe: Variable, payload: Variable): boolean {
  const channel = /^(.*)(valid|vld)$/.exec(spoken(strobe))?.[1];
  return channel !== undefined && spoken(payload).startsWith(channel);
}

/** Such a strobe proves nothing: read data may be X in a write, and write data in a read. */
export const servesBothWays = (strobe: Variable, payload: Variable): boolean =>
  busStrobeName.test(spoken(strobe)) && oneWayDataName.test(spoken(payload));

/** How many letters two names start with alike. A channel's signals share a prefix. */
export function likeness(one: Path, other: Path): number {
  return takeWhile([...nameOf(one)], (letter, at) => letter === nameOf(other)[at]).length;
}
