import { JOURNAL_CACHE_DIRECTORIES } from '@/constants/cacheDirectories';
import { getPlaylist, getSongMemories } from '@/services/database/songQueries';
import { songTable } from '@/services/database/tables';
import { writeEntity } from '@/services/database/writeEntity';
import { MusicAuthorizationError, type CatalogSong } from '@/services/musicCatalog/types';
import type { MemorySummary, PlaylistEntry, Song } from '@/types/journal';
import { formatPlaylistCsv } from '@/utils/songs';

import { createQueryFn, createWriteFn } from './createQueryFn';
import { journalApi } from './journalApi';
import { getPageRange, OFFSET_PAGINATION } from './pagination';

const PLAYLIST_FILE_NAME = 'volvelle-playlist.csv';

/** A denial is a result with its own screen state. Any other failure stays an error. */
function convertDenial(error: unknown): 'denied' {
  if (error instanceof MusicAuthorizationError) return 'denied';
  throw error;
}

/** The catalogue's endpoints are used only when `services.musicCatalog` is set. */
const songApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    searchSongs: build.query<CatalogSong[] | 'denied', string>({
      queryFn: createQueryFn((term, { services }) =>
        services.musicCatalog!.search(term).catch(convertDenial),
      ),
      keepUnusedDataFor: 0,
    }),
    createPlaylist: build.mutation<'created' | 'denied', { name: string; songIds: string[] }>({
      queryFn: createQueryFn(({ name, songIds }, { services }) =>
        services.musicCatalog!.createPlaylist(name, songIds).then(() => 'created' as const, convertDenial),
      ),
    }),
    getStoredSong: build.query<Song | null, string>({
      queryFn: createQueryFn((songId, { services }) => songTable.getById(services.database, songId)),
    }),
    getPlaylist: build.query<PlaylistEntry[], void>({
      queryFn: createQueryFn((_, { services }) => getPlaylist(services.database)),
      providesTags: ['Journal'],
    }),
    getSongMemories: build.infiniteQuery<MemorySummary[], string, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({ queryArg, pageParam }, { services }) =>
        getSongMemories(services.database, queryArg, getPageRange(pageParam)),
      ),
      providesTags: ['Journal'],
    }),
    saveSong: build.mutation<boolean, Song>({
      queryFn: createWriteFn((transaction, context, song) =>
        writeEntity(transaction, context, songTable, song),
      ),
    }),
    sharePlaylist: build.mutation<void, PlaylistEntry[]>({
      queryFn: createQueryFn(async (entries, { services: { cache, shareSheet } }) => {
        const path = `${JOURNAL_CACHE_DIRECTORIES.playlist}/${PLAYLIST_FILE_NAME}`;
        await cache.writeBytes(path, new TextEncoder().encode(formatPlaylistCsv(entries)));
        await shareSheet.shareFile({
          uri: cache.getUri(path),
          name: PLAYLIST_FILE_NAME,
          mimeType: 'text/csv',
        });
      }),
    }),
  }),
});

export const {
  useCreatePlaylistMutation,
  useGetPlaylistQuery,
  useGetSongMemoriesInfiniteQuery,
  useLazyGetStoredSongQuery,
  useSaveSongMutation,
  useSearchSongsQuery,
  useSharePlaylistMutation,
} = songApi;
