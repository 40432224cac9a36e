import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { Song } from '@/types/journal';
import { isCatalogSong, type SongFormValues } from '@/utils/songs';

import { SongForm } from './SongForm';
import { SongSearchResults } from './SongSearchResults';

interface SongPickerSheetProps {
  isVisible: boolean;
  currentSong: Song | null;
  onPick: (song: Song) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Searches the catalogue. Without one, or for a song that was typed in, it shows the form. */
export function SongPickerSheet({
  isVisible,
  currentSong,
  onPick,
  onRemove,
  onClose,
}: SongPickerSheetProps): ReactNode {
  const { t } = useTranslation('songs', { keyPrefix: 'picker' });
  const hasCatalog = useServices().musicCatalog !== null;
  const isEditing = currentSong !== null && (!hasCatalog || !isCatalogSong(currentSong));
  const editedSong = isEditing ? currentSong : null;
  // The state is outside the sheet's content, which the app lock unmounts while the user fetches a link.
  const [isFormVisible, setIsFormVisible] = useState(!hasCatalog || isEditing);
  const [term, setTerm] = useState('');
  const [formChanges, setFormChanges] = useState<SongFormValues | null>(null);
  const formValues = formChanges ?? {
    title: editedSong?.title ?? term,
    artist: editedSong?.artist ?? '',
    link: editedSong?.url ?? '',
  };

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('title')} isFullHeight>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {isFormVisible ? (
          <SongForm editedSong={editedSong} values={formValues} onChange={setFormChanges} onSubmit={onPick} />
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reaches the sheet's edges, so that shadows are not clipped.
  scroll: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
