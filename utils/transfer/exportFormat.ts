import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';
import { MAX_ANCESTOR_COUNT } from '@/constants/limits';
import type { Category, Conflict, Memory, Place, Song, SyncFields } from '@/types/journal';
import { categorySchema, memorySchema, placeSchema, songSchema } from '@/utils/schemas';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const SETTINGS_FILE_NAME = 'settings.json';

/** The history tells sync that a restored record is a version that it knows, not a concurrent edit. */
export type Exported<Entity> = Entity & Pick<SyncFields, 'updatedAt' | 'changeId' | 'ancestorIds'>;

/** Each key names a file of the export: `memories` is memories.json. */
export interface ExportedRecords {
  memories: Exported<Memory>[];
  categories: Exported<Category>[];
  songs: Exported<Song>[];
  places: Exported<Place>[];
  conflicts: Exported<Conflict>[];
}

const changeIdSchema = z.string().regex(/^[\w:.-]{1,64}$/);

const versionShape = {
  updatedAt: z.int().nonnegative(),
  changeId: changeIdSchema,
  ancestorIds: z.array(changeIdSchema).max(MAX_ANCESTOR_COUNT),
};

/** Parsing strips every other field, so that a file cannot set local state such as `deletedAt`. */
export const recordSchemas: { [Key in keyof ExportedRecords]: z.ZodType<ExportedRecords[Key][number]> } = {
  memories: memorySchema.extend(versionShape),
  categories: categorySchema.extend(versionShape),
  songs: songSchema.extend(versionShape),
  places: placeSchema.extend(versionShape),
  conflicts: z.object({
    id: changeIdSchema,
    memoryId: memorySchema.shape.id,
    memory: memorySchema.omit({ id: true }),
    ...versionShape,
  }),
};

/** The settings that mean the same on another phone and need no permission or purchase. */
export const portableSettingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  language: z.enum(LANGUAGES),
  reminderTime: z.iso.time({ precision: -1 }),
});

export type PortableSettings = z.infer<typeof portableSettingsSchema>;

export function getPhotoFileName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
