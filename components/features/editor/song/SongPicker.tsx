import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { Song } from '@/types/journal';
import { isCatalogSong } from '@/utils/songs';

import { SongForm } from './SongForm';
import { SongSearchResults } from './SongSearchResults';

interface SongPickerProps {
  currentSong: Song | null;
  onPick: (song: Song) => void;
  onRemove: () => void;
}

/** Searches the catalogue. Without one, or for a song that was typed in, it shows the form. */
export function SongPicker({ currentSong, onPick, onRemove }: SongPickerProps): ReactNode {
  const { t } = useTranslation('songs', { keyPrefix: 'picker' });
  const hasCatalog = useServices().musicCatalog !== null;
  const isEditing = currentSong !== null && (!hasCatalog || !isCatalogSong(currentSong));
  const [isFormVisible, setIsFormVisible] = useState(!hasCatalog || isEditing);
  const [term, setTerm] = useState('');

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {isFormVisible ? (
        <SongForm editedSong={isEditing ? currentSong : null} initialTitle={term} onSubmit={onPick} />
      ) : (
        <>
          <SearchField label={t('search')} value={term} onChangeText={setTerm} autoFocus />
          <SongSearchResults term={term.trim()} onPick={(song) => onPick({ ...song, favourite: false })} />
        </>
      )}
      {hasCatalog && (
        <Button
          variant="secondary"
          icon={isFormVisible ? 'search' : 'edit-2'}
          label={t(isFormVisible ? 'search' : 'enterManually')}
          onPress={() => setIsFormVisible(!isFormVisible)}
        />
      )}
      {currentSong && <Button variant="text" tone="accent" label={t('remove')} onPress={onRemove} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the sheet's edges, so that shadows are not clipped.
  scroll: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
