import { z } from 'zod';

/** An optional field of an unexpected type reads as absent, so that the rest of its entry imports. */
export function lenient<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

export const optionalString = lenient(z.string());
export const optionalNumber = lenient(z.number());
export const tagsSchema = z.array(z.coerce.string()).default([]).catch([]);
