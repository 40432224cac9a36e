import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Photo } from '@/types/journal';

import { MemoryPhoto } from './MemoryPhoto';

const VISIBLE_PHOTO_COUNT = 2;

/** A memory's first two photos as overlapping prints, with the count of the rest. */
export function PhotoStack({ photos }: { photos: Photo[] }): ReactNode {
  const styles = useStyles();
  const [firstPhoto, secondPhoto] = photos;
  if (!firstPhoto) return null;

  const isPortrait = firstPhoto.height > firstPhoto.width;
  const singleAspectRatio = isPortrait ? 1 : 1.6;
  return (
    <View style={styles.stack}>
      {secondPhoto && (
        <PhotoFrame aspectRatio={0.9} tilt={4} style={styles.backPrint}>
          <MemoryPhoto photo={secondPhoto} />
        </PhotoFrame>
      )}
      <PhotoFrame
        aspectRatio={secondPhoto ? 1.33 : singleAspectRatio}
        tilt={secondPhoto ? -2 : -1}
        hasTape
        style={secondPhoto && styles.frontPrint}
      >
        <MemoryPhoto photo={firstPhoto} />
      </PhotoFrame>
      {photos.length > VISIBLE_PHOTO_COUNT && (
        <View style={styles.count}>
          <Text variant="badge" tone="onPrint">{`+${photos.length - VISIBLE_PHOTO_COUNT}`}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  stack: { marginTop: 2, marginBottom: spacing.md },
  frontPrint: { width: '70%' },
  backPrint: { position: 'absolute', right: -2, bottom: 4, width: '42%' },
  count: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    paddingHorizontal: spacing.sm,
    paddingTop: 6,
    paddingBottom: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.print,
    boxShadow: shadows.print,
  },
}));
