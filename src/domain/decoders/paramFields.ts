import * as z from 'zod';

import type { Decoder } from './decoder';

/** What a form needs to know of a parameter. */
export type ParamField = { name: string } & (
  | { type: 'switch'; initial: boolean }
  | { type: 'choice'; initial: string | number; choices: (string | number)[] }
  | { type: 'number'; initial: number; min: number; max: number }
);

export function paramFields({ params }: Decoder): ParamField[] {
  return Object.entries(params.shape).map(([name, schema]) => {
    const { type, default: initial, enum: choices, minimum: min, maximum: max } = z.toJSONSchema(schema as z.ZodType);
    if (choices) return { name, type: 'choice', initial, choices };
    return type === 'boolean' ? { name, type: 'switch', initial } : { name, type: 'number', initial, min, max };
  }) as ParamField[];
}
