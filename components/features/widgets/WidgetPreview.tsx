import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/Medallion';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { WidgetMessageKind, WidgetTile } from '@/types/widgets';

const SCRIM_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.15)', 'rgba(0, 0, 0, 0.8)'] as const;
const TEXT_LIMITS = { numberOfLines: 2, maxFontSizeMultiplier: 1.15 };

const MESSAGE_ICONS: Record<WidgetMessageKind, IconName> = {
  locked: 'lock',
  private: 'eye-off',
  empty: 'edit-2',
  outdated: 'rotate-cw',
};

interface WidgetPreviewProps {
  /** Undefined while loading. */
  tile: WidgetTile | undefined;
  size: 'small' | 'medium';
}

/** A likeness of the Home Screen widget. */
export function WidgetPreview({ tile, size }: WidgetPreviewProps): ReactNode {
  const filledVariant = tile?.kind === 'memory' ? 'paper' : 'enamel';
  return (
    <Card
      accessible
      variant={tile ? filledVariant : 'inset'}
      borderRadius={radii.pill}
      style={[styles.card, styles[size]]}
    >
      <View style={styles.clip}>{tile && <TileContent tile={tile} size={size} />}</View>
    </Card>
  );
}

function TileContent({ tile, size }: WidgetPreviewProps & { tile: WidgetTile }): ReactNode {
  if (tile.kind !== 'memory') {
    return (
      <View style={styles.message}>
        <Medallion icon={MESSAGE_ICONS[tile.kind]} style={styles.medallion} />
        <Text {...TEXT_LIMITS} variant="rowTitle" tone="inverse" align="center">
          {tile.title}
        </Text>
        <Text {...TEXT_LIMITS} variant="caption" tone="inverseSecondary" align="center">
          {tile.detail}
        </Text>
      </View>
    );
  }

  if (tile.photo && size === 'small') {
    return (
      <>
        <MemoryPhoto photo={tile.photo} />
        <LinearGradient colors={SCRIM_COLORS} style={styles.caption}>
          <Text {...TEXT_LIMITS} variant="badge" tone="inverse">
            {tile.badge}
          </Text>
          <Text {...TEXT_LIMITS} variant="rowTitle" tone="inverse">
            {tile.title}
          </Text>
        </LinearGradient>
      </>
    );
  }

  return (
    <>
      {tile.photo && <MemoryPhoto photo={tile.photo} style={styles.photo} />}
      <View style={styles.texts}>
        <Badge label={tile.badge} allowFontScaling={false} style={styles.badge} />
        <Text {...TEXT_LIMITS} variant={size === 'small' ? 'rowTitle' : 'cardTitle'}>
          {tile.title}
        </Text>
        {tile.detail ? (
          <Text {...TEXT_LIMITS} variant="caption" tone="secondary">
            {tile.detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  small: { flex: 1, aspectRatio: 1 },
  medium: { aspectRatio: 2.13 },
  clip: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, padding: 10 },
  medallion: { marginBottom: spacing.sm },
  caption: { position: 'absolute', inset: 0, justifyContent: 'flex-end', gap: 2, padding: 14 },
  photo: { width: '42%' },
  texts: { flex: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 14 },
  badge: { marginBottom: 6 },
});
