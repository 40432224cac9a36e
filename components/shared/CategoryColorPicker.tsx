import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { createThemedStyles } from '@/hooks/useTheme';

const COLUMN_COUNT = 6;
const RING_SIZE = 46;
const SWATCH_SIZE = 36;

interface CategoryColorPickerProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function CategoryColorPicker({ selectedColor, onSelect }: CategoryColorPickerProps): ReactNode {
  const { t } = useTranslation('categories');
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="sectionLabel" tone="secondary" style={styles.label}>
        {t('form.colour')}
      </Text>
      <View role="radiogroup" aria-label={t('form.colour')} style={styles.grid}>
        {CATEGORY_COLORS.map(({ name, value }) => {
          const isSelected = value === selectedColor;
          return (
            <TactilePressable
              key={name}
              role="radio"
              aria-label={t(`colours.${name}`)}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && { borderColor: value }]}>
                <View style={[styles.swatch, { backgroundColor: value }]}>
                  {isSelected && <Icon name="check" size={18} tone="inverse" />}
                </View>
              </View>
            </TactilePressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  // Rounded down, so that a rounding error cannot wrap the last column.
  cell: { width: `${Math.floor(100 / COLUMN_COUNT)}%`, alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.print,
  },
}));
