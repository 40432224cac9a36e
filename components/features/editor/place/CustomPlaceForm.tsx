import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { TextField } from '@/components/ui/TextField';
import { MAX_PLACE_NAME_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import {
  useGetEarlierPlacesQuery,
  useGetLargestCityQuery,
  useGetNearestCityQuery,
} from '@/store/api/placeEndpoints';
import { useAppSelector } from '@/store/hooks';
import type { Place } from '@/types/journal';
import type { Coordinate } from '@/types/places';
import { CITY_RADIUS_KM, getPlaceLabel } from '@/utils/places';
import { placeSchema } from '@/utils/schemas';

import { PinMap } from './PinMap';

interface CustomPlaceFormProps {
  name: string;
  /** The place that is being renamed, or null for a new one. It is never changed, since other memories can use it. */
  original: Place | null;
  /** Null while the pin is where it started. */
  movedPin: Coordinate | null;
  onNameChange: (name: string) => void;
  onPinChange: (pin: Coordinate | null) => void;
  onSubmit: (place: Place) => void;
}

/** Returns where the pin starts: on `original`, the most recent place, or the chosen country's largest city. */
function useStartCoordinate(original: Place | null): Coordinate | undefined {
  const countryCode = useAppSelector((state) => state.settings.countryCode);
  const { data: earlierPlaces, isLoading } = useGetEarlierPlacesQuery();
  const { data: largestCity } = useGetLargestCityQuery(countryCode);
  if (original) return original;
  return isLoading ? undefined : (earlierPlaces?.[0] ?? largestCity);
}

export function CustomPlaceForm({
  name,
  original,
  movedPin,
  onNameChange,
  onPinChange,
  onSubmit,
}: CustomPlaceFormProps): ReactNode {
  const { t } = useTranslation('places');
  const { random } = useServices();
  const start = useStartCoordinate(original);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const pin = movedPin ?? start;
  const { data: nearest } = useGetNearestCityQuery(pin ? { lat: pin.lat, lng: pin.lng } : skipToken);

  const cityLabel = nearest ? getPlaceLabel(nearest.city) : '';
  const region = nearest && nearest.distanceKm > CITY_RADIUS_KM ? t('near', { place: cityLabel }) : cityLabel;
  const trimmedName = name.trim();
  const parsedName = placeSchema.shape.name.safeParse(trimmedName);

  function getNameError(): string | undefined {
    if (parsedName.success) return undefined;
    if (trimmedName !== '') return t('form.nameTooLong', { limit: MAX_PLACE_NAME_LENGTH });
    return hasSubmitted ? t('form.nameMissing') : undefined;
  }

  function submitPlace(): void {
    setHasSubmitted(true);
    if (!parsedName.success || !pin) return;
    if (original?.name === trimmedName && !movedPin) return onSubmit(original);
    onSubmit({
      id: random.createId(),
      name: parsedName.data,
      region,
      lat: pin.lat,
      lng: pin.lng,
      favourite: original?.favourite ?? false,
      source: 'custom',
    });
  }

  return (
    <>
      <TextField
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        value={name}
        onChangeText={onNameChange}
        error={getNameError()}
        hint={original ? t('form.renameHint') : undefined}
        selectTextOnFocus={name === original?.name}
        enterKeyHint="done"
      />
      {start ? (
        <PinMap start={start} movedPin={movedPin} caption={region} onPinChange={onPinChange} />
      ) : (
        <LoadingState />
      )}
      <Button label={t('form.submit')} onPress={submitPlace} style={styles.submit} />
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginBottom: -spacing.sm } });
