import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { MapTilesStatus } from '@/components/shared/map/MapTilesStatus';
import { useMapTiles } from '@/components/shared/map/useMapTiles';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useGetFavouritePlacesQuery } from '@/store/api/placeEndpoints';

import { FavouritesMap } from './FavouritesMap';

export function MapScreen(): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useNavigation();
  const { data: places, isError, refetch } = useGetFavouritePlacesQuery();
  const tilesState = useMapTiles();
  const [size, measureLayout] = useLayoutSize();

  function renderState(): ReactNode {
    if (isError) {
      return (
        <ErrorState
          title={t('map.error.title')}
          message={t('map.error.message')}
          onAction={() => void refetch()}
        />
      );
    }
    if (!places) return <LoadingState />;
    if (places.length > 0) return <MapTilesStatus {...tilesState} />;
    return (
      <EmptyState
        illustration="map"
        title={t('map.empty.title')}
        message={t('map.empty.message')}
        actionLabel={t('common:actions.addMemory')}
        actionIcon="map-pin"
        onAction={() => navigation.navigate('Editor')}
      />
    );
  }

  return (
    <View testID="map-screen" onLayout={measureLayout} style={styles.fill}>
      {places?.length && !isError && tilesState.tiles && size ? (
        <Screen edges={[]}>
          <FavouritesMap places={places} tiles={tilesState.tiles} size={size} />
        </Screen>
      ) : (
        <ScrollScreen title={t('common:tabs.map')}>{renderState()}</ScrollScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
