import type { Song } from '@/types/journal';

/** `id` is the catalogue's own id. It must not be a UUID, which marks a song that the user entered. */
export type CatalogSong = Omit<Song, 'favourite'>;

/** The user denied the app access to the music service. */
export class MusicAuthorizationError extends Error {}

/** Each method asks for authorization if it needs it, and rejects with `MusicAuthorizationError` on a denial. */
export interface MusicCatalog {
  search(term: string): Promise<CatalogSong[]>;
  /** Resolves to null if the song has no preview. */
  previewUrl(id: string): Promise<string | null>;
  createPlaylist(name: string, songIds: string[]): Promise<void>;
}
