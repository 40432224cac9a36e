import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { VisitedPlace } from '@/types/places';

/** The list button shows the rest. */
const MAX_PLACE_COUNT = 12;
const MAX_FONT_SCALE = 1.3;

export const PLACE_RAIL_HEIGHT = 58;

interface PlaceRailProps {
  places: VisitedPlace[];
  onSelect: (place: VisitedPlace) => void;
}

/** The first of `places` as a row of labels, because a pin shows only a count. */
export function PlaceRail({ places, onSelect }: PlaceRailProps): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {places.slice(0, MAX_PLACE_COUNT).map((place) => (
        <Card
          key={place.id}
          aria-label={t('map.openPlace', { name: place.name })}
          accessibilityHint={t('memoryCount', { count: place.memoryCount })}
          borderRadius={radii.pill}
          onPress={() => onSelect(place)}
          style={styles.label}
        >
          <View style={styles.disc}>
            <Icon name="heart-filled" size={16} tone="inverse" />
          </View>
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {place.name}
            </Text>
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('memoryCount', { count: place.memoryCount })}
            </Text>
          </View>
        </Card>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding holds the cards' shadows, which a scroll view clips.
  rail: { margin: -spacing.md, marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.md },
  label: {
    maxWidth: 240,
    minHeight: PLACE_RAIL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.brass,
    backgroundColor: colors.enamel,
  },
  texts: { flexShrink: 1 },
}));
