import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapCanvas } from '@/components/shared/map/MapCanvas';
import { MapPin } from '@/components/shared/map/MapPin';
import { useMapTiles } from '@/components/shared/map/useMapTiles';
import { Grain } from '@/components/ui/Materials';
import { Text } from '@/components/ui/Text';
import { MAP_COLORS } from '@/constants/map';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Place } from '@/types/journal';
import { fitCamera } from '@/utils/mapGeometry';
import { getPlaceLabel } from '@/utils/places';

const MAP_HEIGHT = 148;
/** Puts the pin below the name. */
const PIN_INSETS = { top: 74, bottom: 0, horizontal: 0 };

/** Until the tiles are unpacked, and if they cannot be, it shows the name and the pin on a plain ground. */
export function PlaceMiniMap({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const { tiles } = useMapTiles();
  const [size, measureLayout] = useLayoutSize();
  const label = getPlaceLabel(place);

  return (
    <View accessible role="img" aria-label={t('miniMap', { place: label })} style={styles.card}>
      <View onLayout={measureLayout} style={styles.map}>
        {tiles && size && (
          <MapCanvas
            key={`${place.lat},${place.lng}`}
            isStatic
            tiles={tiles}
            size={size}
            initialCamera={fitCamera([place], size, PIN_INSETS)}
            markers={[]}
          />
        )}
        <Grain />
        <View style={styles.pin}>
          <MapPin isSelected icon={place.favourite ? 'heart-filled' : undefined} />
        </View>
      </View>
      <View style={styles.label}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme, radii, shadows, spacing }) => ({
  card: {
    height: MAP_HEIGHT,
    alignItems: 'flex-start',
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: MAP_COLORS[colorScheme].sea,
    boxShadow: shadows.card,
  },
  map: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.card },
  pin: { position: 'absolute', alignSelf: 'center', bottom: (MAP_HEIGHT - PIN_INSETS.top) / 2 },
  label: {
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
