import { type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { MapViewHandle } from '@/services/maps/types';
import type { Camera, Coordinate, Size, VisitedPlace } from '@/types/places';
import { fitCamera, type Insets, isInView } from '@/utils/mapGeometry';
import { createPlaceClusterIndex, type PlaceCluster } from '@/utils/placeClusters';

/** What the card shows: a place's memories, or else a list of places, or else nothing. */
interface Selection {
  placeId: string | null;
  /** The list stays behind an open place, so that the card can return to it. */
  list: 'all' | string[] | null;
}

const NO_SELECTION: Selection = { placeId: null, list: null };

interface MapSelectionOptions {
  places: VisitedPlace[];
  size: Size;
  /** The area that the header and the tab bar leave free. */
  insets: Insets;
  /** The area that stays free when the card is at its tallest. */
  insetsWithCard: Insets;
  mapRef: RefObject<MapViewHandle | null>;
}

interface MapSelection {
  camera: Camera;
  setCamera: (camera: Camera) => void;
  clusters: PlaceCluster[];
  selectedPlace: VisitedPlace | null;
  listedPlaces: VisitedPlace[];
  isClusterSelected: (cluster: PlaceCluster) => boolean;
  openCluster: (cluster: PlaceCluster) => void;
  openListedPlace: (place: VisitedPlace) => void;
  listAllPlaces: () => void;
  closePlace: () => void;
  closeCard: () => void;
  fitAllPlaces: () => void;
}

export function useMapSelection({
  places,
  size,
  insets,
  insetsWithCard,
  mapRef,
}: MapSelectionOptions): MapSelection {
  const [camera, setCamera] = useState(() => fitCamera(places, size, insets));
  const [selection, setSelection] = useState(NO_SELECTION);
  const index = useMemo(() => createPlaceClusterIndex(places), [places]);
  const clusters = useMemo(() => index.getClusters(camera, size), [index, camera, size]);
  const { placeId, list } = selection;
  const selectedPlace = useMemo(
    () => places.find((place) => place.id === placeId) ?? null,
    [places, placeId],
  );
  const listedPlaces = useMemo(
    () => (list === 'all' ? places : places.filter((place) => list?.includes(place.id))),
    [places, list],
  );

  function fitAllPlaces(): void {
    setSelection(NO_SELECTION);
    mapRef.current?.moveCamera(fitCamera(places, size, insets));
  }

  // The tab stays mounted, so a place that becomes a favourite later can be outside the view.
  const knownIds = useRef(new Set(places.map((place) => place.id)));
  const revealNewPlaces = useEffectEvent((currentPlaces: VisitedPlace[]) => {
    const newPlaces = currentPlaces.filter((place) => !knownIds.current.has(place.id));
    knownIds.current = new Set(currentPlaces.map((place) => place.id));
    if (newPlaces.some((place) => !isInView(place, camera, size, insets))) fitAllPlaces();
  });
  useEffect(() => revealNewPlaces(places), [places]);

  function revealAboveCard(coordinate: Coordinate): void {
    if (isInView(coordinate, camera, size, insetsWithCard)) return;
    mapRef.current?.moveCamera(fitCamera([coordinate], size, insetsWithCard, camera.zoom));
  }

  function openCluster(cluster: PlaceCluster): void {
    const expansionZoom = index.getExpansionZoom(cluster);
    if (expansionZoom !== null) {
      setSelection(NO_SELECTION);
      const fitted = fitCamera(cluster.places, size, insets);
      const hasRoom = fitted.zoom >= expansionZoom;
      mapRef.current?.moveCamera(hasRoom ? fitted : fitCamera([cluster], size, insets, expansionZoom));
      return;
    }
    const ids = cluster.places.map((place) => place.id);
    setSelection(ids.length === 1 ? { placeId: ids[0]!, list: null } : { placeId: null, list: ids });
    revealAboveCard(cluster);
  }

  return {
    camera,
    setCamera,
    clusters,
    selectedPlace,
    listedPlaces,
    isClusterSelected: (cluster) =>
      cluster.places.some(({ id }) =>
        selectedPlace ? id === placeId : list !== 'all' && list?.includes(id),
      ),
    openCluster,
    openListedPlace(place) {
      setSelection({ placeId: place.id, list });
      revealAboveCard(place);
    },
    listAllPlaces: () => setSelection({ placeId: null, list: 'all' }),
    closePlace: () => setSelection({ placeId: null, list }),
    closeCard: () => setSelection(NO_SELECTION),
    fitAllPlaces,
  };
}
