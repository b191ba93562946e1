// Fields that stored and shared records have in common.
import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod';

/** Decimal text outside the app, since times pass 2^53. */
export const timeField = z.codec(z.string().regex(/^\d{1,20}$/), z.uint64(), { decode: BigInt, encode: String });

export const pathField = z.array(z.string());

export const colours = ['red', 'orange', 'yellow', 'green', 'blue', 'indigo', 'violet'] as const;

/** Stored by name, so that each theme can choose a legible shade. */
export const colourField = z.enum(colours);
export type Colour = z.infer<typeof colourField>;

/** Keeps the fields that a later version has added, so that saving drops none. Its type has only the known ones. */
export const openObject = z.looseObject as <Shape extends z.ZodRawShape>(shape: Shape) => z.ZodObject<Shape>;

export function newId(): string {
  return nanoid();
}
