// A decoder as its form holds it: whole numbers are still the text that was typed.
import { paramFields, type Decoder } from '../../domain/decoders';
import { busTitle } from '../../domain/session/decoderRows';
import type { NamedBus } from './edits';

export function draftOf(decoder: Decoder, bus?: NamedBus): NamedBus {
  const params = paramFields(decoder).map(({ name, type, initial }) => {
    const value = bus?.params[name] ?? initial;
    return [name, type === 'integer' ? String(value) : value];
  });
  return { protocol: decoder.protocol, name: '', roles: {}, ...bus, params: Object.fromEntries(params) };
}

/** Takes `115200` and `115,200`. Any other text stays text, which validation refuses. */
function wholeNumber(typed: string): number | string {
  const text = typed.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}([,_ ]\d{3})+)$/.test(text) ? Number(text.replace(/\D/g, '')) : typed;
}

/** What a decoder is called unless the user names it: its protocol, and the scope of its signals. */
export function usualName({ protocol, roles }: NamedBus): string {
  return busTitle({ protocol, name: Object.values(roles).at(-1)?.at(-2) });
}

export function busFromDraft(decoder: Decoder, draft: NamedBus): NamedBus {
  const params = paramFields(decoder).map(({ name, type }) => {
    const value = draft.params[name];
    return [name, type === 'integer' ? wholeNumber(String(value)) : value];
  });
  return { ...draft, name: draft.name.trim() || usualName(draft), params: Object.fromEntries(params) };
}
