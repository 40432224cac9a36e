import { z } from 'zod';

import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_REGION_LENGTH,
  MAX_SONG_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from '@/constants/limits';

import { isLocalDate } from './dates';
import { countCodePoints, sanitizeText } from './text';

const MAX_ID_LENGTH = 200;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, {
      error: `Text exceeds ${maxLength} code points`,
    });
}

const idSchema = createTextSchema(MAX_ID_LENGTH).min(1);

/** The id becomes a file name, so it must be a UUID. */
const photoSchema = z.object({
  id: z.guid(),
  width: z.int().positive(),
  height: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const memorySchema = z.object({
  id: idSchema,
  date: z.string().refine(isLocalDate, { error: 'date is not a valid YYYY-MM-DD value' }),
  title: createTextSchema(MAX_TITLE_LENGTH),
  note: createTextSchema(MAX_NOTE_LENGTH),
  categoryId: idSchema.nullable(),
  kind: z.enum(['personal', 'event']),
  sourceEventId: idSchema.nullable(),
  songId: idSchema.nullable(),
  placeId: idSchema.nullable(),
  isMuted: z.boolean(),
  continuationOfId: idSchema.nullable(),
  createdAt: z.int(),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
});

export const categorySchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH).min(1),
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  builtIn: z.boolean(),
  enabled: z.boolean(),
});

export const songSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_SONG_TEXT_LENGTH).min(1),
  artist: createTextSchema(MAX_SONG_TEXT_LENGTH),
  artworkUrl: createTextSchema(MAX_URL_LENGTH).nullable(),
  url: createTextSchema(MAX_URL_LENGTH).nullable(),
  favourite: z.boolean(),
});

export const placeSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_PLACE_NAME_LENGTH).min(1),
  region: createTextSchema(MAX_PLACE_REGION_LENGTH),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  favourite: z.boolean(),
  source: z.enum(['city', 'custom', 'current']),
});
