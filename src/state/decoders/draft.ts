// A decoder as its form holds it: a number that was typed is still text.
import { paramFields, type Decoder } from '../../domain/decoders';
import { busTitle } from '../../domain/session/decoderRows';
import { asMeant } from '../../domain/typing';
import type { NamedBus } from './edits';

export function draftOf({ protocol, params }: Decoder, bus?: NamedBus): NamedBus {
  return { protocol, name: '', roles: {}, ...bus, params: { ...params.parse({}), ...bus?.params } };
}

const numeral = /^(\d+|[1-9]\d{0,2}([,_ ]\d{3})+)(\.\d+)?$/;

/** `9.600` is 9600 in half of Europe. */
const groupedByDots = /^[1-9]\d{0,2}\.\d{3}$/;

/** Any text that is not plainly a number stays text, which validation refuses. */
function numberFrom(typed: string): number | string {
  const text = asMeant(typed);
  return numeral.test(text) && !groupedByDots.test(text) ? Number(text.replace(/[,_ ]/g, '')) : typed;
}

/** What a decoder is called unless the user names it: its protocol, and the scope of its signals. */
export function usualName({ protocol, roles }: NamedBus): string {
  return busTitle({ protocol, name: Object.values(roles).at(-1)?.at(-2) });
}

export function busFromDraft(decoder: Decoder, draft: NamedBus): NamedBus {
  const params = paramFields(decoder).map(({ name, type }) => {
    const value = draft.params[name];
    return [name, type !== 'choice' && typeof value === 'string' ? numberFrom(value) : value];
  });
  return { ...draft, name: draft.name.trim() || usualName(draft), params: Object.fromEntries(params) };
}
