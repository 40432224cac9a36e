import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas } from '@/components/shared/map/MapCanvas';
import { MapPin } from '@/components/shared/map/MapPin';
import { MapZoomButtons } from '@/components/shared/map/MapZoomButtons';
import { IconButton } from '@/components/ui/IconButton';
import { Grain } from '@/components/ui/Materials';
import { MAP_PIN_SIZE } from '@/constants/map';
import { sizes, spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker, MapViewHandle } from '@/services/maps/types';
import type { MapTiles } from '@/store/api/placeEndpoints';
import type { Size, VisitedPlace } from '@/types/places';
import type { PlaceCluster } from '@/utils/placeClusters';

import { MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { PlaceCard } from './PlaceCard';
import { PlaceListCard } from './PlaceListCard';
import { PLACE_RAIL_HEIGHT, PlaceRail } from './PlaceRail';
import { useMapSelection } from './useMapSelection';

const CARD_HEIGHT_RATIO = 0.36;

const FIT_MARGIN_POINTS = 44;

interface FavouritesMapProps {
  /** Not empty. */
  places: VisitedPlace[];
  tiles: MapTiles;
  size: Size;
}

export function FavouritesMap({ places, tiles, size }: FavouritesMapProps): ReactNode {
  const { t } = useTranslation('places');
  const { colorScheme } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const bottomClearance = useBottomClearance();
  const insets = {
    top: useSafeAreaInsets().top + MAP_HEADER_HEIGHT + MAP_PIN_SIZE.height,
    bottom: bottomClearance + PLACE_RAIL_HEIGHT + sizes.touchTarget + spacing.lg,
    horizontal: FIT_MARGIN_POINTS,
  };
  const cardHeight = Math.round(size.height * CARD_HEIGHT_RATIO);
  const insetsWithCard = { ...insets, bottom: bottomClearance + cardHeight + spacing.lg };
  const selection = useMapSelection({ places, size, insets, insetsWithCard, mapRef });
  const { camera, selectedPlace, listedPlaces } = selection;

  function toMarker(cluster: PlaceCluster): MapMarker {
    const { lat, lng, memoryCount } = cluster;
    const isSelected = selection.isClusterSelected(cluster);
    const { id, name } = cluster.places[0]!;
    const otherCount = cluster.places.length - 1;
    const title = otherCount === 0 ? name : t('map.clusterName', { name, count: otherCount });
    return {
      key: [id, otherCount, memoryCount, isSelected, colorScheme].join(),
      lat,
      lng,
      label: `${title}, ${t('memoryCount', { count: memoryCount })}`,
      content: <MapPin count={memoryCount} isSelected={isSelected} isStacked={otherCount > 0} />,
      isSelected,
      onPress: () => selection.openCluster(cluster),
    };
  }

  function renderBottom(): ReactNode {
    if (selectedPlace) {
      return (
        <PlaceCard
          key={selectedPlace.id}
          place={selectedPlace}
          maxHeight={cardHeight}
          onBack={listedPlaces.length > 0 ? selection.closePlace : undefined}
          onClose={selection.closeCard}
        />
      );
    }
    if (listedPlaces.length > 0) {
      return (
        <PlaceListCard
          places={listedPlaces}
          maxHeight={cardHeight}
          onSelect={selection.openListedPlace}
          onClose={selection.closeCard}
        />
      );
    }
    return (
      <>
        <View style={styles.zoomButtons}>
          <MapZoomButtons camera={camera} onMove={(target) => mapRef.current?.moveCamera(target)} />
        </View>
        <PlaceRail places={places} onSelect={selection.openListedPlace} />
      </>
    );
  }

  return (
    <>
      {/* First, so that screen readers reach the title before the pins. */}
      <MapHeader placeCount={places.length}>
        <IconButton icon="maximize" label={t('map.fit')} onPress={selection.fitAllPlaces} />
        <IconButton icon="list" label={t('map.list')} onPress={selection.listAllPlaces} />
      </MapHeader>
      <MapCanvas
        ref={mapRef}
        tiles={tiles}
        size={size}
        initialCamera={camera}
        markers={selection.clusters.map(toMarker)}
        onCameraChange={selection.setCamera}
      />
      <Grain />
      <View style={[styles.bottom, { bottom: bottomClearance }]}>{renderBottom()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  bottom: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  zoomButtons: {
    alignSelf: 'flex-end',
    flexDirection: 'row-reverse',
    gap: spacing.sm,
    marginRight: spacing.sm,
  },
});
