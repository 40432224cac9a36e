import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FavouriteButton } from '@/components/shared/FavouriteButton';
import { Icon } from '@/components/ui/Icon';
import { SectionRow } from '@/components/ui/SectionRow';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Place } from '@/types/journal';

import { PlacePickerSheet } from './PlacePickerSheet';

interface PlaceFieldProps {
  place: Place | null;
  onChange: (place: Place | null) => void;
}

/** One row of the Editor's inset group, with its picker sheet and favourite toggle. */
export function PlaceField({ place, onChange }: PlaceFieldProps): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  // Each opening mounts a new sheet, which starts with an empty search.
  const [picker, setPicker] = useState({ openCount: 0, isVisible: false });
  const closePicker = (): void => setPicker((current) => ({ ...current, isVisible: false }));

  return (
    <>
      <SectionRow
        leading={
          <View style={styles.disc}>
            <Icon name="map-pin" tone={place ? 'primary' : 'secondary'} />
          </View>
        }
        title={place?.name ?? t('field.add')}
        subtitle={place?.region}
        onPress={() => {
          Keyboard.dismiss();
          setPicker({ openCount: picker.openCount + 1, isVisible: true });
        }}
        trailing={
          place && (
            <FavouriteButton
              label={t('favourite')}
              isFavourite={place.favourite}
              onChange={(favourite) => onChange({ ...place, favourite })}
            />
          )
        }
      />
      {picker.openCount > 0 && (
        <PlacePickerSheet
          key={picker.openCount}
          isVisible={picker.isVisible}
          initialPlace={place}
          onChange={(nextPlace) => {
            onChange(nextPlace);
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
