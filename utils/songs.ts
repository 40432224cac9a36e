import Papa from 'papaparse';
import { v5 as createNameBasedUuid, validate as isUuid } from 'uuid';

import { MAX_SONG_TEXT_LENGTH, MAX_URL_LENGTH } from '@/constants/limits';
import type { PlaylistEntry, Song } from '@/types/journal';

import { countCodePoints, normalizeForSearch } from './text';

const MANUAL_SONG_NAMESPACE = 'a3c1d7e2-5b0f-4c68-9f41-7d2e6b8a90c3';
const OPENABLE_URL_PATTERN =
  /^(https?:\/\/|(spotify|music|musics|deezer|tidal|soundcloud|youtubemusic):)\S+$/i;
const URL_WITHOUT_SCHEME_PATTERN = /^[\w-]+(\.[\w-]+)+(\/\S*)?$/;

export interface SongFormValues {
  title: string;
  artist: string;
  link: string;
}

export type SongFormErrors = Partial<Record<keyof SongFormValues, 'required' | 'tooLong' | 'invalidLink'>>;

/** Entered, shared and imported songs have UUIDs. */
export function isCatalogSong(song: Pick<Song, 'id'>): boolean {
  return !isUuid(song.id);
}

/** A song's link can come from an import or a sync, so only web and music-player schemes are opened. */
export function isOpenableSongUrl(url: string | null): url is string {
  return url !== null && OPENABLE_URL_PATTERN.test(url);
}

function parseLink(link: string): string | null {
  const url = link.trim();
  if (url === '') return null;
  return URL_WITHOUT_SCHEME_PATTERN.test(url) ? `https://${url}` : url;
}

export function validateSongForm({ title, artist, link }: SongFormValues): SongFormErrors {
  const errors: SongFormErrors = {};
  const url = parseLink(link);
  if (title.trim() === '') errors.title = 'required';
  if (countCodePoints(title) > MAX_SONG_TEXT_LENGTH) errors.title = 'tooLong';
  if (countCodePoints(artist) > MAX_SONG_TEXT_LENGTH) errors.artist = 'tooLong';
  if (url !== null && countCodePoints(url) > MAX_URL_LENGTH) errors.link = 'tooLong';
  else if (url !== null && !isOpenableSongUrl(url)) errors.link = 'invalidLink';
  return errors;
}

/** The id derives from the title and the artist, so entering a song twice gives one playlist entry. */
export function buildManualSong(values: SongFormValues): Song {
  const [title, artist] = [values.title.trim(), values.artist.trim()];
  const id = createNameBasedUuid(
    JSON.stringify([title, artist].map(normalizeForSearch)),
    MANUAL_SONG_NAMESPACE,
  );
  return { id, title, artist, artworkUrl: null, url: parseLink(values.link), favourite: false };
}

/** Returns CSV with a byte order mark, for spreadsheets and playlist converters. No cell can run as a formula. */
export function formatPlaylistCsv(entries: PlaylistEntry[]): string {
  const data = entries.map(({ song, firstDate }) => [song.title, song.artist, firstDate, song.url]);
  return `\uFEFF${Papa.unparse({ fields: ['Title', 'Artist', 'Date', 'Link'], data }, { escapeFormulae: true })}`;
}
