import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { FavouriteButton } from '@/components/shared/FavouriteButton';
import { MemoryRow } from '@/components/shared/MemoryRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGetPlaceMemoriesInfiniteQuery, useSetPlaceFavouriteMutation } from '@/store/api/placeEndpoints';
import type { VisitedPlace } from '@/types/places';

import { MapCard } from './MapCard';

interface PlaceCardProps {
  place: VisitedPlace;
  maxHeight: number;
  onBack?: () => void;
  onClose: () => void;
}

export function PlaceCard({ place, ...cardProps }: PlaceCardProps): ReactNode {
  const { t } = useTranslation(['places', 'common', 'ui']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useGetPlaceMemoriesInfiniteQuery(place.id);
  const [setPlaceFavourite] = useSetPlaceFavouriteMutation();

  async function saveFavourite(favourite: boolean): Promise<void> {
    const { error } = await setPlaceFavourite({ id: place.id, favourite });
    if (error) {
      showToast({ tone: 'error', message: getErrorMessage(error) });
    } else if (!favourite) {
      showToast({
        message: t('map.removed', { name: place.name }),
        action: { label: t('common:actions.undo'), onPress: () => void saveFavourite(true) },
      });
    }
  }

  return (
    <MapCard
      {...cardProps}
      title={place.name}
      subtitle={[place.region, t('memoryCount', { count: place.memoryCount })].filter(Boolean).join(' · ')}
      action={
        <FavouriteButton
          label={t('favourite')}
          isFavourite={place.favourite}
          onChange={(favourite) => void saveFavourite(favourite)}
        />
      }
    >
      <FlatList
        data={data?.pages.flat()}
        keyExtractor={(memory) => memory.id}
        renderItem={({ item }) => (
          <MemoryRow
            memory={item}
            onPress={() => navigation.navigate('MemoryDetail', { memoryId: item.id })}
          />
        )}
        onEndReached={() => hasNextPage && !isError && void fetchNextPage()}
        ListEmptyComponent={isError ? null : <LoadingState style={styles.loading} />}
        ListFooterComponent={
          isError ? (
            <Notice
              tone="error"
              message={t('map.memoriesError')}
              actionLabel={t('ui:retry')}
              onAction={() => void refetch()}
              style={styles.notice}
            />
          ) : null
        }
        contentContainerStyle={styles.list}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.card },
  loading: { padding: spacing.sm },
  notice: { marginVertical: spacing.sm },
});
