import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MemoryVersion } from '@/types/sync';

import { CategoryLabel } from '../CategoryLabel';
import { MemoryPhoto } from '../MemoryPhoto';

interface VersionCardProps {
  version: MemoryVersion;
  isCurrent?: boolean;
}

/** Shows every field of one version in full, so that the user can see what differs. */
export function VersionCard({ version, isCurrent = false }: VersionCardProps): ReactNode {
  const { t } = useTranslation('sync');
  const { formatDate, formatTime, formatTimestamp } = useDateFormatter();
  const { date, title, note, photos, category, song, place, isMuted, updatedAt } = version;
  return (
    <Card variant={isCurrent ? 'dashed' : 'paper'} style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <Badge
          label={t(isCurrent ? 'conflict.current' : 'conflict.other')}
          tone={isCurrent ? 'secondary' : 'accent'}
        />
        <Text variant="caption" tone="secondary">
          {t('conflict.editedOn', {
            date: formatTimestamp(updatedAt),
            time: formatTime(moment(updatedAt).format('HH:mm')),
          })}
        </Text>
      </View>
      {title !== '' && (
        <Text variant="cardTitle" selectable>
          {title}
        </Text>
      )}
      {note !== '' && (
        <Text variant="cardNote" selectable>
          {note}
        </Text>
      )}
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <PhotoFrame key={photo.id} borderWidth={4} tilt={index % 2 ? 2 : -2} style={styles.print}>
              <MemoryPhoto photo={photo} />
            </PhotoFrame>
          ))}
        </View>
      )}
      <View style={styles.row}>
        <IconLabel icon="calendar" label={formatDate(date)} />
        {category && <CategoryLabel category={category} />}
        {place && <IconLabel icon="map-pin" label={place.name} />}
        {song && <IconLabel icon="music" label={song.title} />}
        {isMuted && <IconLabel icon="moon" label={t('conflict.muted')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  header: { justifyContent: 'space-between', marginBottom: spacing.xs },
  print: { width: 60 },
});
