import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Offer, Product } from '@/types/premium';

import { useIsShortScreen } from './useIsShortScreen';

const PLACEHOLDER_COUNT = 3;

interface OfferListProps {
  offers: Offer[];
  selectedProduct: Product;
  isDisabled: boolean;
  onSelect: (product: Product) => void;
}

/** On a short screen the offers stand side by side, so that they fit above the button with the features. */
function useIsColumnLayout(): boolean {
  const { fontScale } = useWindowDimensions();
  return useIsShortScreen() && fontScale <= 1;
}

export function OfferList({ offers, selectedProduct, isDisabled, onSelect }: OfferListProps): ReactNode {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  const isColumnLayout = useIsColumnLayout();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('offers.label')}
      style={[styles.list, isColumnLayout && styles.columns]}
    >
      {offers.map(({ product, price, weeklyPrice }) => {
        const isSelected = product === selectedProduct;
        const tone = isSelected ? 'onBrass' : 'inverse';
        const name = t(`products.${product}.name`);
        const period = t(`products.${product}.period`);
        const detail = weeklyPrice === null ? period : t('offers.weeklyPrice', { price: weeklyPrice });
        const priceText = (
          <Text variant="cardTitle" tone={tone}>
            {price}
          </Text>
        );
        return (
          <TactilePressable
            key={product}
            role="radio"
            aria-label={`${name}, ${price}, ${detail}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(product)}
            style={[
              styles.offer,
              isColumnLayout && styles.column,
              isSelected ? styles.selected : isDisabled && styles.disabled,
            ]}
          >
            {!isColumnLayout && <Icon name={isSelected ? 'check-circle' : 'circle'} tone={tone} />}
            <View style={isColumnLayout ? styles.columnTexts : styles.texts}>
              <Text
                variant={isColumnLayout ? 'compactButton' : 'cardTitle'}
                tone={tone}
                numberOfLines={isColumnLayout ? 1 : undefined}
                adjustsFontSizeToFit={isColumnLayout}
              >
                {name}
              </Text>
              {isLargeText && priceText}
              <Text
                variant="caption"
                tone={isSelected ? 'onPrint' : 'inverseSecondary'}
                align={isColumnLayout ? 'center' : undefined}
              >
                {detail}
              </Text>
            </View>
            {!isLargeText && priceText}
          </TactilePressable>
        );
      })}
    </View>
  );
}

/** Holds the offers' space while they load. */
export function OfferListPlaceholder(): ReactNode {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  const isColumnLayout = useIsColumnLayout();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('offers.loading')}
      style={[styles.list, isColumnLayout && styles.columns]}
    >
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <View key={index} style={[styles.offer, isColumnLayout && styles.column, styles.disabled]}>
          <View style={[isColumnLayout ? styles.columnTexts : styles.texts, styles.bars]}>
            <View style={[styles.bar, { width: 64 }]} />
            <View style={[styles.bar, { width: 84, height: 8 }]} />
          </View>
          <View style={[styles.bar, { width: 52 }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { gap: spacing.sm },
  offer: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.enamelBorder,
    backgroundColor: colors.enamelInset,
  },
  columns: { flexDirection: 'row' },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    minHeight: 78,
    flexDirection: 'column',
    justifyContent: 'space-between',
    gap: 0,
    paddingHorizontal: spacing.xs,
  },
  columnTexts: { alignItems: 'center', maxWidth: '100%' },
  selected: {
    borderColor: colors.highlight,
    backgroundColor: colors.textInverse,
    boxShadow: `0 0 0 1.5px ${colors.brass}`,
  },
  disabled: { opacity: 0.55 },
  texts: { flex: 1 },
  bars: { gap: spacing.sm },
  bar: { height: 13, borderRadius: radii.pill, backgroundColor: colors.enamelBorder },
}));
