import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryLabel } from '@/components/shared/CategoryLabel';
import { NoteText } from '@/components/shared/NoteText';
import { SongRow } from '@/components/shared/SongRow';
import { useMemoryMuting } from '@/components/shared/useMemoryMuting';
import { EventSourceRow } from '@/components/shared/worldEvents/EventSourceRow';
import { YearsAgoBadge } from '@/components/shared/YearsAgoBadge';
import { IconLabel } from '@/components/ui/IconLabel';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { MemoryDetails } from '@/types/journal';
import { getMonthDay } from '@/utils/dates';

import { ConflictNotice } from './ConflictNotice';
import { JournalPage } from './JournalPage';
import { PhotoCarousel } from './PhotoCarousel';
import { PlaceMiniMap } from './PlaceMiniMap';

const LONG_TITLE_LENGTH = 50;

export function MemoryContent({ memory }: { memory: MemoryDetails }): ReactNode {
  const { t } = useTranslation('memory');
  const navigation = useNavigation();
  const { formatMonthDay } = useDateFormatter();
  const setMemoryMuted = useMemoryMuting();
  const { date, title, note, photos, category, song, place, isMuted } = memory;
  const monthDay = getMonthDay(date);

  const hasPhotos = photos.length > 0;
  const story = (
    <View style={styles.story}>
      <View style={styles.labels}>
        <YearsAgoBadge date={date} />
        {memory.kind === 'event' && <IconLabel icon="globe" label={t('worldEvent')} />}
        {category && <CategoryLabel category={category} />}
      </View>
      {title !== '' && (
        <Text
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'memoryTitle'}
          selectable
        >
          {title}
        </Text>
      )}
      {note !== '' && <NoteText note={note} />}
    </View>
  );

  return (
    <View style={styles.content}>
      <ConflictNotice memoryId={memory.id} />
      {hasPhotos ? (
        <>
          {/* A new photo list starts again at its first photo. */}
          <PhotoCarousel key={photos.map((photo) => photo.id).join()} photos={photos} date={date} />
          {story}
        </>
      ) : (
        <JournalPage date={date}>{story}</JournalPage>
      )}
      {song && <SongRow song={song} />}
      {place && <PlaceMiniMap place={place} />}
      {hasPhotos && <View style={styles.spacer} />}
      <SectionGroup>
        {memory.sourceEventId !== null && <EventSourceRow eventId={memory.sourceEventId} />}
        <SectionRow
          icon="layers"
          title={t('detail.openDay', { monthDay: formatMonthDay(monthDay) })}
          onPress={() => navigation.navigate('Day', { monthDay }, { pop: true })}
        />
        <SectionRow
          icon={isMuted ? 'rotate-ccw' : 'moon'}
          title={t(isMuted ? 'unmute.action' : 'mute.action')}
          subtitle={t(isMuted ? 'unmute.description' : 'mute.description')}
          hasChevron={false}
          onPress={() => void setMemoryMuted(memory.id, !isMuted)}
        />
      </SectionGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14 },
  story: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  spacer: { flexGrow: 1 },
});
