import { randomUUID } from 'node:crypto';

import { buildStoredMemory, buildSyncFields } from '@/dev/journals/buildMemory';

export function buildMemory(fields = {}) {
  return buildStoredMemory({ id: randomUUID(), date: '2022-06-14', title: 'A memory', ...fields });
}

export function buildPhoto(fields = {}) {
  return { id: randomUUID(), width: 2048, height: 1536, sha256: 'a'.repeat(64), ...fields };
}

export function buildSong(fields = {}) {
  const song = {
    title: 'Slow Harbour',
    artist: 'The Lanterns',
    artworkUrl: null,
    url: null,
    favourite: false,
  };
  return { id: randomUUID(), ...song, ...buildSyncFields(randomUUID()), ...fields };
}

export function buildPlace(fields = {}) {
  const place = {
    name: 'Hydra',
    region: 'Greece',
    lat: 37.35,
    lng: 23.47,
    favourite: false,
    source: 'custom',
  };
  return { id: randomUUID(), ...place, ...buildSyncFields(randomUUID()), ...fields };
}

export function buildCategory(fields = {}) {
  const category = { name: 'Travel', colour: '#2F6F8F', builtIn: false, enabled: true };
  return { id: randomUUID(), ...category, ...buildSyncFields(randomUUID()), ...fields };
}

export function buildMemoryInput(fields = {}) {
  const content = { date: '2022-06-14', title: 'A memory', note: '', photos: [] };
  return {
    id: randomUUID(),
    ...content,
    categoryId: null,
    song: null,
    place: null,
    baseVersion: null,
    ...fields,
  };
}

export function buildWriteContext(fields = {}) {
  const time = { now: Date.parse('2027-06-14T12:00:00Z'), today: '2027-06-14' };
  return { ...time, createId: () => randomUUID(), hasUnlimitedMemories: false, ...fields };
}
