import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SectionRow } from '@/components/ui/SectionRow';
import { Separator } from '@/components/ui/Separator';
import { spacing } from '@/constants/theme';
import type { VisitedPlace } from '@/types/places';

import { MapCard } from './MapCard';

interface PlaceListCardProps {
  places: VisitedPlace[];
  maxHeight: number;
  onSelect: (place: VisitedPlace) => void;
  onClose: () => void;
}

export function PlaceListCard({ places, onSelect, ...cardProps }: PlaceListCardProps): ReactNode {
  const { t } = useTranslation('places');
  return (
    <MapCard {...cardProps} title={t('map.placeCount', { count: places.length })}>
      <FlatList
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => (
          <SectionRow
            title={item.name}
            subtitle={item.region}
            value={t('memoryCount', { count: item.memoryCount })}
            onPress={() => onSelect(item)}
          />
        )}
        ItemSeparatorComponent={RowSeparator}
      />
    </MapCard>
  );
}

function RowSeparator(): ReactNode {
  return <Separator style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { marginHorizontal: spacing.card } });
