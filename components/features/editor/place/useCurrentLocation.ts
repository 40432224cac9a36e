import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import type { LocationFailure } from '@/services/deviceLocation/types';
import type { Place } from '@/types/journal';
import type { Coordinate } from '@/types/places';
import { CITY_RADIUS_KM, findPlaceAt } from '@/utils/places';

interface CurrentLocationOptions {
  /** A position that arrives while this is false, or after unmounting, is discarded. */
  isActive: boolean;
  /** One of these is reused if the phone is at it. */
  earlierPlaces: Place[];
  onFound: (place: Place) => void;
}

interface CurrentLocation {
  isLocating: boolean;
  failure: LocationFailure | null;
  locate: () => void;
}

export function useCurrentLocation({
  isActive,
  earlierPlaces,
  onFound,
}: CurrentLocationOptions): CurrentLocation {
  const { t } = useTranslation('places');
  const { deviceLocation, placeSearch, locale, random } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | LocationFailure>('idle');

  async function buildPlace(coordinate: Coordinate): Promise<Place> {
    const { city, distanceKm } = await placeSearch.findNearest(coordinate, locale.language);
    const name = distanceKm <= CITY_RADIUS_KM ? city.name : t('near', { place: city.name });
    return {
      id: random.createId(),
      name,
      region: city.region,
      ...coordinate,
      favourite: false,
      source: 'current',
    };
  }

  const findPlace = useEffectEvent(async (): Promise<Place | LocationFailure> => {
    const result = await deviceLocation.getCurrentLocation();
    if (result.status !== 'found') return result.status;
    return findPlaceAt(earlierPlaces, result.coordinate) ?? buildPlace(result.coordinate);
  });

  const finishLocating = useEffectEvent((outcome: Place | LocationFailure) => {
    if (typeof outcome === 'string') return setStatus(outcome);
    setStatus('idle');
    onFound(outcome);
  });

  const isLocating = status === 'locating';
  useEffect(() => {
    if (!isLocating || !isActive) return undefined;
    let isCancelled = false;
    void findPlace()
      .catch(() => 'unavailable' as const)
      .then((outcome) => !isCancelled && finishLocating(outcome));
    return () => {
      isCancelled = true;
    };
  }, [isLocating, isActive]);

  return {
    isLocating,
    failure: status === 'idle' || isLocating ? null : status,
    locate: () => setStatus('locating'),
  };
}
