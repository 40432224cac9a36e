import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { materialColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import type { Song } from '@/types/journal';

const STRIPE_COLORS = [materialColors.highlight, materialColors.amber];

/** The printed band of a record sleeve, which names the song. */
export function SleeveLabel({ song }: { song: Pick<Song, 'title' | 'artist'> }): ReactNode {
  return (
    <View style={styles.label}>
      {STRIPE_COLORS.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.stripe, { backgroundColor }]} />
      ))}
      <View style={styles.band}>
        <Icon name="music" tone="inverse" />
        <View style={styles.texts}>
          <Text variant="cardTitle" tone="inverse" numberOfLines={1}>
            {song.title}
          </Text>
          {song.artist ? (
            <Text variant="caption" tone="inverse" numberOfLines={1}>
              {song.artist}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends over the letter's padding to its edges.
  label: { marginHorizontal: -spacing.xl, marginBottom: -spacing.xl },
  stripe: { height: 6 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.stamp,
    borderBottomRightRadius: radii.stamp,
    backgroundColor: materialColors.lacquer,
  },
  texts: { flex: 1 },
});
