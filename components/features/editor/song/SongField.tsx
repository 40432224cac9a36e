import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SongRecord } from '@/components/shared/song/SongRecord';
import { IconButton } from '@/components/ui/IconButton';
import { SectionRow } from '@/components/ui/SectionRow';
import { Vinyl } from '@/components/ui/Vinyl';
import { useLazyGetStoredSongQuery } from '@/store/api/songEndpoints';
import type { Song } from '@/types/journal';

import { useSheetVisibility } from '../useSheetVisibility';
import { SongPickerSheet } from './SongPickerSheet';

interface SongFieldProps {
  song: Song | null;
  onChange: (song: Song | null) => void;
}

/** One row of the Editor's inset group, with its picker sheet and favourite toggle. */
export function SongField({ song, onChange }: SongFieldProps): ReactNode {
  const { t } = useTranslation('songs');
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();
  // The first opening after a change mounts a new sheet, which starts from `song`. Until then it keeps its input.
  const [changeCount, setChangeCount] = useState(0);
  const [sheetKey, setSheetKey] = useState(0);
  const [getStoredSong] = useLazyGetStoredSongQuery();

  function changeSong(newSong: Song | null): void {
    onChange(newSong);
    setChangeCount((count) => count + 1);
    closeSheet();
  }

  /** Other memories can share the picked song, so it keeps its stored favourite mark and link. */
  async function pickSong(pickedSong: Song): Promise<void> {
    if (pickedSong.id === song?.id) return changeSong({ ...pickedSong, favourite: song.favourite });
    const { data: storedSong } = await getStoredSong(pickedSong.id);
    changeSong({
      ...pickedSong,
      url: pickedSong.url ?? storedSong?.url ?? null,
      favourite: storedSong?.favourite ?? pickedSong.favourite,
    });
  }

  return (
    <>
      <SectionRow
        title={song?.title ?? t('field.add')}
        subtitle={song?.artist}
        leading={song ? <SongRecord song={song} /> : <Vinyl />}
        onPress={() => {
          setSheetKey(changeCount);
          openSheet();
        }}
        trailing={
          song && (
            <IconButton
              variant="plain"
              icon={song.favourite ? 'heart-filled' : 'heart'}
              tone={song.favourite ? 'accent' : 'secondary'}
              label={t(song.favourite ? 'field.unfavourite' : 'field.favourite')}
              onPress={() => onChange({ ...song, favourite: !song.favourite })}
            />
          )
        }
      />
      <SongPickerSheet
        key={sheetKey}
        isVisible={isVisible}
        onClose={closeSheet}
        currentSong={song}
        onPick={(pickedSong) => void pickSong(pickedSong)}
        onRemove={() => changeSong(null)}
      />
    </>
  );
}
