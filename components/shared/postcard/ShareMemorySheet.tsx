import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { JOURNAL_CACHE_DIRECTORIES } from '@/constants/cacheDirectories';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { SharedFile } from '@/services/shareSheet/types';
import type { MemoryDetails } from '@/types/journal';
import { type OperationError, toOperationError } from '@/utils/errors';
import { formatMemoryText } from '@/utils/memoryText';

import { Postcard, POSTCARD_ASPECT_RATIO } from './Postcard';

const FORMATS = ['postcard', 'text'] as const;
const POSTCARD_DIRECTORY = JOURNAL_CACHE_DIRECTORIES.postcards;
const POSTCARD_WIDTH = { min: 288, max: 350 };
/** The height of the sheet around the preview. */
const SHEET_CHROME_HEIGHT = 300;

interface ShareMemorySheetProps {
  memory: MemoryDetails;
  isVisible: boolean;
  onClose: () => void;
}

/** Previews exactly what leaves the phone, then hands it to the system's share sheet. */
export function ShareMemorySheet({ memory, isVisible, onClose }: ShareMemorySheetProps): ReactNode {
  const { t } = useTranslation(['postcard', 'common']);
  const styles = useStyles();
  const { cache, photos, shareSheet, viewCapture } = useServices();
  const { formatDate } = useDateFormatter();
  const width = usePostcardWidth();
  const postcardRef = useRef<View>(null);
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('postcard');
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isSharing, setIsSharing] = useState(false);
  const [error, setError] = useState<OperationError | null>(null);
  const pendingShare = useRef<(() => Promise<void>) | null>(null);

  const localPhotos = memory.photos.filter((photo) => photos.getPhotoUri(photo.id) !== null);
  const shownPhoto = localPhotos[photoIndex % localPhotos.length] ?? null;
  const text = formatMemoryText(memory, formatDate(memory.date));

  async function writePostcard(): Promise<SharedFile> {
    const bytes = await viewCapture.captureJpeg(postcardRef.current!);
    const name = `volvelle-${memory.date}.jpg`;
    const path = `${POSTCARD_DIRECTORY}/${name}`;
    // The receiving app can read the file after the share sheet closes, so it stays until the next share.
    await cache.deleteDirectory(POSTCARD_DIRECTORY);
    await cache.writeBytes(path, bytes);
    return { uri: cache.getUri(path), name, mimeType: 'image/jpeg' };
  }

  async function prepareShare(): Promise<void> {
    setError(null);
    setIsSharing(true);
    try {
      const file = format === 'postcard' ? await writePostcard() : null;
      pendingShare.current = () => (file ? shareSheet.shareFile(file) : shareSheet.shareText(text));
      onClose();
    } catch (cause) {
      setError(toOperationError(cause));
    }
    setIsSharing(false);
  }

  /** On iOS a modal under the system's share sheet cannot be dismissed, which the app lock needs. */
  function openPendingShare(): void {
    pendingShare.current?.().catch(() => showToast({ message: t('failed'), tone: 'error' }));
    pendingShare.current = null;
  }

  function closeSheet(): void {
    if (isSharing) return;
    setError(null);
    onClose();
  }

  const footer = (
    <>
      {error && (
        <Notice
          tone="error"
          message={error.code === 'storageFull' ? t('common:errors.storageFull') : t('failed')}
        />
      )}
      <View style={styles.actions}>
        {format === 'postcard' && localPhotos.length > 1 && (
          <IconButton icon="image" label={t('nextPhoto')} onPress={() => setPhotoIndex(photoIndex + 1)} />
        )}
        <Button
          icon="share"
          label={t(`share.${format}`)}
          isLoading={isSharing}
          onPress={() => void prepareShare()}
          style={styles.shareButton}
        />
      </View>
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      onDismissed={openPendingShare}
      title={t('title')}
      footer={footer}
    >
      <SegmentedControl
        label={t('format.label')}
        options={FORMATS.map((value) => ({ value, label: t(`format.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      {format === 'postcard' ? (
        <View style={styles.postcardShadow}>
          <Postcard ref={postcardRef} memory={memory} photo={shownPhoto} width={width} />
        </View>
      ) : (
        <Card style={{ minHeight: width / POSTCARD_ASPECT_RATIO }}>
          <Text variant="note">{text}</Text>
        </Card>
      )}
    </Sheet>
  );
}

function usePostcardWidth(): number {
  const window = useWindowDimensions();
  const fittedWidth = Math.max(
    (window.height - SHEET_CHROME_HEIGHT) * POSTCARD_ASPECT_RATIO,
    POSTCARD_WIDTH.min,
  );
  return Math.floor(Math.min(fittedWidth, window.width - 2 * spacing.screen, POSTCARD_WIDTH.max));
}

const useStyles = createThemedStyles(({ shadows }) => ({
  postcardShadow: { alignSelf: 'center', boxShadow: shadows.raised },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shareButton: { flex: 1 },
}));
