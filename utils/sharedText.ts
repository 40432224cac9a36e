import { MAX_NOTE_LENGTH, MAX_SONG_TEXT_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '@/constants/limits';
import type { Draft } from '@/types/drafts';
import type { Song } from '@/types/journal';

import { splitNoteIntoSegments } from './noteLinks';
import { countCodePoints, sanitizeText } from './text';

/** A note up to this length opens whole, for the user to shorten. A longer one would stall the text input. */
const MAX_SHARED_TEXT_LENGTH = 5 * MAX_NOTE_LENGTH;

/** Links to one track. Albums, artists and playlists do not match. */
const SONG_LINK_PATTERNS: Record<string, RegExp> = {
  Spotify: /^https?:\/\/(open\.spotify\.com\/(intl-[\w-]+\/)?track\/|spotify\.link\/)/i,
  'Apple Music': /^https?:\/\/(geo\.)?music\.apple\.com\/(\w\w\/)?(song\/|album\/.*[?&]i=\d)/i,
  'YouTube Music': /^https?:\/\/music\.youtube\.com\/watch\?/i,
  Deezer: /^https?:\/\/((www\.)?deezer\.com\/(\w\w\/)?track\/|link\.deezer\.com\/)/i,
  Tidal: /^https?:\/\/(www\.|listen\.)?tidal\.com\/(browse\/)?track\//i,
  'Amazon Music': /^https?:\/\/music\.amazon\.(com|co\.uk|de|fr|es|ca)\/(tracks\/|albums\/.*[?&]trackAsin=)/i,
  SoundCloud: /^https?:\/\/(on\.soundcloud\.com\/|(m\.)?soundcloud\.com\/[\w-]+\/(?!sets\b)[\w-]+)/i,
  Bandcamp: /^https?:\/\/[\w-]+\.bandcamp\.com\/track\//i,
};

/** Nothing is fetched from the link, so a song without a usable `title` is named after its site. */
function findSong(note: string, title: string, createId: () => string): Song | null {
  for (const { text: url, isLink } of splitNoteIntoSegments(note)) {
    if (!isLink || url.length > MAX_URL_LENGTH) continue;
    const siteName = Object.keys(SONG_LINK_PATTERNS).find((name) => SONG_LINK_PATTERNS[name]!.test(url));
    if (!siteName) continue;
    const songTitle = title !== '' && countCodePoints(title) <= MAX_SONG_TEXT_LENGTH ? title : siteName;
    return { id: createId(), title: songTitle, artist: '', artworkUrl: null, url, favourite: false };
  }
  return null;
}

/** Maps shared text to draft fields without shortening it. A title over the limit opens the note instead. */
export function parseSharedText(
  shared: { title: string; text: string },
  createId: () => string,
): Pick<Draft, 'title' | 'note' | 'song' | 'omissions'> {
  const length = shared.title.length + shared.text.length;
  if (length > MAX_SHARED_TEXT_LENGTH) {
    return { title: '', note: '', song: null, omissions: [{ reason: 'oversizedText', count: length }] };
  }
  const title = sanitizeText(shared.title).replace(/\s+/g, ' ').trim();
  const text = sanitizeText(shared.text).replace(/\r\n?/g, '\n').trim();
  const song = findSong(text, title, createId);
  return countCodePoints(title) <= MAX_TITLE_LENGTH
    ? { title, note: text, song, omissions: [] }
    : { title: '', note: `${title}\n\n${text}`.trim(), song, omissions: [] };
}
