import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '@/components/layout/OptionSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { DraftPhoto } from '@/types/drafts';

import { useSheetVisibility } from '../useSheetVisibility';
import { applyPhotoAction, listPhotoActions, PHOTO_ACTION_ICONS, type PhotoAction } from './photoActions';
import { PhotoGrid } from './PhotoGrid';
import type { PhotoImport, PhotoSource } from './usePhotoImport';

interface PhotosSectionProps {
  photos: DraftPhoto[];
  photoImport: PhotoImport;
  onChange: (changes: { photos: DraftPhoto[] }) => void;
  /** Shown between the heading and the photos. */
  children?: ReactNode;
}

export function PhotosSection({ photos, photoImport, onChange, children }: PhotosSectionProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { links } = useServices();
  const sourceSheet = useSheetVisibility();
  const actionSheet = useSheetVisibility();
  const chosenSource = useRef<PhotoSource | null>(null);
  // The count is copied so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState({ index: 0, photoCount: 1 });
  const { pendingCount, pickerFailure } = photoImport;
  const { openSheet: openActionSheet } = actionSheet;

  const openActions = useCallback(
    (index: number) => {
      setSelection({ index, photoCount: photos.length });
      openActionSheet();
    },
    [openActionSheet, photos.length],
  );

  function applyAction(action: PhotoAction): void {
    // A second tap while the sheet closes would apply to the next photo.
    if (actionSheet.isVisible) onChange({ photos: applyPhotoAction(photos, selection.index, action) });
  }

  function launchChosenPicker(): void {
    if (chosenSource.current) void photoImport.addPhotos(chosenSource.current);
    chosenSource.current = null;
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="sectionLabel" tone="secondary">
          {t('photos.heading')}
        </Text>
        <Text variant="caption" tone={photos.length > MAX_PHOTO_COUNT ? 'accent' : 'secondary'}>
          {t('length.used', { length: photos.length, limit: MAX_PHOTO_COUNT })}
        </Text>
      </View>
      {pickerFailure && (
        <Notice
          tone="error"
          icon={pickerFailure === 'libraryFailed' ? undefined : 'camera-off'}
          message={t(`photos.${pickerFailure}`)}
          actionLabel={t('common:actions.openSettings')}
          onAction={pickerFailure === 'cameraDenied' ? () => void links.openSystemSettings() : undefined}
          onDismiss={photoImport.clearPickerFailure}
        />
      )}
      {children}
      <PhotoGrid
        photos={photos}
        pendingCount={pendingCount}
        onChange={onChange}
        onPhotoPress={openActions}
        onAddPress={sourceSheet.openSheet}
      />
      <OptionSheet<PhotoSource>
        isVisible={sourceSheet.isVisible}
        onClose={sourceSheet.closeSheet}
        onDismissed={launchChosenPicker}
        title={t('photos.add')}
        options={[
          { value: 'library', label: t('photos.library'), icon: 'image' },
          { value: 'camera', label: t('photos.camera'), icon: 'camera' },
        ]}
        onSelect={(source) => (chosenSource.current = source)}
      />
      <OptionSheet
        isVisible={actionSheet.isVisible}
        onClose={actionSheet.closeSheet}
        title={t('photos.position', { position: selection.index + 1, total: selection.photoCount })}
        subtitle={selection.photoCount > 1 ? t('photos.dragHint') : undefined}
        options={listPhotoActions(selection.index, selection.photoCount).map((action) => ({
          value: action,
          label: t(`photos.actions.${action}`),
          icon: PHOTO_ACTION_ICONS[action],
          isDestructive: action === 'remove',
        }))}
        onSelect={applyAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginVertical: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
