import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorldEventsCard } from '@/components/shared/worldEvents/WorldEventsCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useWorldEvents } from '@/hooks/useWorldEvents';
import { useGetAddedEventIdsQuery } from '@/store/api/worldEventEndpoints';
import { useAppSelector } from '@/store/hooks';
import type { MonthDay } from '@/types/dates';
import type { WorldEvent } from '@/types/worldEvents';
import { getCountryName } from '@/utils/countries';

import { WorldEventRow } from './WorldEventRow';

export function WorldEventsSection({ monthDay }: { monthDay: MonthDay }): ReactNode {
  const { t } = useTranslation('worldEvents');
  const navigation = useNavigation();
  const { locale } = useServices();
  const countryCode = useAppSelector((state) => state.settings.countryCode);
  const { events, isLoading, needsConnection } = useWorldEvents(monthDay);
  if (isLoading) return null;

  const countryEvents = events.filter((event) => event.countries.includes(countryCode));
  const otherEvents = events.filter((event) => !countryEvents.includes(event));

  return (
    <WorldEventsCard monthDay={monthDay}>
      {events.length === 0 && (
        <EmptyState
          isCompact
          illustration="muted"
          title={t('allOff.title')}
          message={t('allOff.message')}
          actionLabel={t('allOff.action')}
          onAction={() => navigation.navigate('Categories')}
        />
      )}
      {events.length > 0 && needsConnection && (
        <Notice
          icon="wifi-off"
          title={t('offline.title')}
          message={t('offline.message')}
          style={styles.notice}
        />
      )}
      <EventGroup title={getCountryName(countryCode, locale.language)} events={countryEvents} />
      <EventGroup title={countryEvents.length > 0 ? t('elsewhere') : undefined} events={otherEvents} />
    </WorldEventsCard>
  );
}

function EventGroup({ title, events }: { title?: string; events: WorldEvent[] }): ReactNode {
  const { data: addedEventIds = [] } = useGetAddedEventIdsQuery();
  if (events.length === 0) return null;
  return (
    <View>
      {title !== undefined && (
        <Text role="heading" variant="badge" tone="secondary" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      {events.map((event) => (
        <WorldEventRow key={event.id} event={event} isAdded={addedEventIds.includes(event.id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg },
  groupTitle: { marginTop: spacing.lg, marginBottom: -spacing.xs },
});
