import type { Category, Conflict, Place, Song, Stored, StoredMemory } from '@/types/journal';

import { defineTable } from './defineTable';

export const memoryTable = defineTable<StoredMemory>('memories', {
  id: 'scalar',
  date: 'scalar',
  title: 'scalar',
  note: 'scalar',
  categoryId: 'scalar',
  kind: 'scalar',
  sourceEventId: 'scalar',
  songId: 'scalar',
  placeId: 'scalar',
  isMuted: 'boolean',
  continuationOfId: 'scalar',
  createdAt: 'scalar',
  photos: 'json',
  retainedUntil: 'scalar',
});

export const categoryTable = defineTable<Stored<Category>>('categories', {
  id: 'scalar',
  name: 'scalar',
  colour: 'scalar',
  builtIn: 'boolean',
  enabled: 'boolean',
});

export const songTable = defineTable<Stored<Song>>('songs', {
  id: 'scalar',
  title: 'scalar',
  artist: 'scalar',
  artworkUrl: 'scalar',
  url: 'scalar',
  favourite: 'boolean',
});

export const placeTable = defineTable<Stored<Place>>('places', {
  id: 'scalar',
  name: 'scalar',
  region: 'scalar',
  lat: 'scalar',
  lng: 'scalar',
  favourite: 'boolean',
  source: 'scalar',
});

export const conflictTable = defineTable<Stored<Conflict>>('conflicts', {
  id: 'scalar',
  memoryId: 'scalar',
  memory: 'json',
});
