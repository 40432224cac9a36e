import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useGetEarlierPlacesQuery, useSearchCitiesQuery } from '@/store/api/placeEndpoints';
import { useAppSelector } from '@/store/hooks';
import type { Place } from '@/types/journal';
import { createPlaceFilter, toPlace } from '@/utils/places';

import { useCurrentLocation } from './useCurrentLocation';

const MAX_EARLIER_PLACE_COUNT = 20;

interface PlaceSearchPageProps {
  /** False once the sheet starts to close. */
  isActive: boolean;
  query: string;
  currentPlace: Place | null;
  onQueryChange: (query: string) => void;
  onSelect: (place: Place | null) => void;
  onCreate: () => void;
  onRename: () => void;
}

export function PlaceSearchPage({
  isActive,
  query,
  currentPlace,
  onQueryChange,
  onSelect,
  onCreate,
  onRename,
}: PlaceSearchPageProps): ReactNode {
  const { t } = useTranslation(['places', 'common', 'ui']);
  const { links } = useServices();
  const countryCode = useAppSelector((state) => state.settings.countryCode);
  const searchText = query.trim();
  const isSearching = searchText !== '';
  const earlier = useGetEarlierPlacesQuery();
  const cities = useSearchCitiesQuery({ query: searchText, countryCode }, { skip: !isSearching });
  const filterEarlierPlaces = useMemo(() => createPlaceFilter(earlier.data ?? []), [earlier.data]);
  const location = useCurrentLocation({ isActive, earlierPlaces: earlier.data ?? [], onFound: selectPlace });

  function selectPlace(place: Place): void {
    // The journal's record of a city has its favourite flag, and the Editor's copy has any unsaved change to it.
    const knownPlace = [currentPlace, ...(earlier.data ?? [])].find(
      (candidate) => candidate?.id === place.id,
    );
    onSelect(toPlace(knownPlace ?? place));
  }

  const earlierPlaces = filterEarlierPlaces(searchText)
    .filter((place) => isSearching || place.id !== currentPlace?.id)
    .slice(0, MAX_EARLIER_PLACE_COUNT);
  // Cities wait for the earlier places, without which a selection could clear a favourite.
  const otherCities = (isSearching && earlier.data ? (cities.data ?? []) : []).filter(
    (city) => !earlierPlaces.some((place) => place.id === city.id),
  );
  const hasNoMatch =
    isSearching && earlier.isSuccess && cities.isSuccess && earlierPlaces.length + otherCities.length === 0;
  const failedQuery = [earlier, cities].find((result) => result.isError);
  useAnnouncement(hasNoMatch ? t('picker.noMatch') : undefined);

  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={query}
        onChangeText={onQueryChange}
        autoCapitalize="words"
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {!isSearching && location.failure && (
          <Notice
            tone="error"
            message={t(`location.${location.failure}`)}
            actionLabel={location.failure === 'denied' ? t('common:actions.openSettings') : undefined}
            onAction={() => void links.openSystemSettings()}
          />
        )}
        {!isSearching && currentPlace && (
          <SectionGroup title={currentPlace.name}>
            <SectionRow
              icon="edit-2"
              title={t('picker.rename')}
              subtitle={t('picker.renameHint')}
              onPress={onRename}
            />
            <SectionRow
              icon="x-circle"
              title={t('picker.remove')}
              isDestructive
              onPress={() => onSelect(null)}
            />
          </SectionGroup>
        )}
        {!isSearching && (
          <SectionGroup>
            <SectionRow
              icon="navigation"
              title={t('location.use')}
              subtitle={location.isLocating ? t('location.locating') : undefined}
              isLoading={location.isLocating}
              hasChevron={false}
              onPress={location.locate}
            />
            <SectionRow icon="map" title={t('picker.create')} onPress={onCreate} />
          </SectionGroup>
        )}
        {failedQuery && (
          <Notice
            tone="error"
            message={t('picker.error')}
            actionLabel={t('ui:retry')}
            onAction={() => void failedQuery.refetch()}
          />
        )}
        {earlier.isLoading && <LoadingState />}
        <PlaceGroup title={t('picker.earlier')} places={earlierPlaces} onSelect={selectPlace} />
        <PlaceGroup title={t('picker.cities')} places={otherCities} onSelect={selectPlace} />
        {hasNoMatch && (
          <Text variant="cardNote" tone="secondary" align="center" style={styles.text}>
            {t('picker.noMatch')}
          </Text>
        )}
        {isSearching && (
          <SectionGroup>
            <SectionRow
              icon="plus-circle"
              title={t('picker.createNamed', { name: searchText })}
              subtitle={t('picker.createHint')}
              onPress={onCreate}
            />
          </SectionGroup>
        )}
        {otherCities.length > 0 && (
          <Text variant="caption" tone="secondary" align="center">
            {t('picker.credit')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

interface PlaceGroupProps {
  title: string;
  places: Place[];
  onSelect: (place: Place) => void;
}

function PlaceGroup({ title, places, onSelect }: PlaceGroupProps): ReactNode {
  if (places.length === 0) return null;
  return (
    <SectionGroup title={title}>
      {places.map((place) => (
        <SectionRow
          key={place.id}
          leading={
            <Icon
              name={place.favourite ? 'heart-filled' : 'map-pin'}
              tone={place.favourite ? 'accent' : 'secondary'}
            />
          }
          title={place.name}
          subtitle={place.region}
          hasChevron={false}
          onPress={() => onSelect(place)}
        />
      ))}
    </SectionGroup>
  );
}

const styles = StyleSheet.create({
  // The list reaches the sheet's edges, so that the groups' shadows are not clipped.
  scroll: { marginHorizontal: -spacing.screen, marginBottom: -spacing.lg, marginTop: -spacing.xs },
  content: {
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  text: { paddingHorizontal: spacing.card, paddingTop: spacing.sm },
});
