import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavouriteButton } from '@/components/shared/FavouriteButton';
import { Icon } from '@/components/ui/Icon';
import { SectionRow } from '@/components/ui/SectionRow';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Place } from '@/types/journal';

import { useSheetVisibility } from '../useSheetVisibility';
import { PlacePickerSheet } from './PlacePickerSheet';

interface PlaceFieldProps {
  place: Place | null;
  onChange: (place: Place | null) => void;
}

/** One row of the Editor's inset group, with its picker sheet and favourite toggle. */
export function PlaceField({ place, onChange }: PlaceFieldProps): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();
  // Each opening mounts a new sheet, which starts with an empty search.
  const [openCount, setOpenCount] = useState(0);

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
          setOpenCount(openCount + 1);
          openSheet();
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
      {openCount > 0 && (
        <PlacePickerSheet
          key={openCount}
          isVisible={isVisible}
          initialPlace={place}
          onChange={(nextPlace) => {
            onChange(nextPlace);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
