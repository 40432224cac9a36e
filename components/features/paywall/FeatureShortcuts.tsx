import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { iconByFeature } from './featureIcons';
import { useIsShortScreen } from './useIsShortScreen';

const SHORTCUTS = [
  { feature: 'cloudSync', action: StackActions.push('CloudSync') },
  { feature: 'widgets', action: StackActions.push('Widgets') },
  { feature: 'calendarSync', action: StackActions.popTo('Tabs', { screen: 'Settings' }) },
  { feature: 'export', action: StackActions.push('Export') },
] as const;

/** One tile for each Premium feature that needs setting up, which opens its screen. */
export function FeatureShortcuts(): ReactNode {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {SHORTCUTS.map(({ feature, action }) => (
        <TactilePressable
          key={feature}
          aria-label={t(`member.shortcuts.${feature}`)}
          accessibilityHint={t(`features.${feature}`)}
          onPress={() => navigation.dispatch(action)}
          style={[styles.tile, !isShortScreen && styles.spaciousTile, isLargeText && styles.wideTile]}
        >
          <View style={styles.icons}>
            <Icon name={iconByFeature[feature]} tone="highlight" />
            <Icon name="chevron-right" size={16} tone="inverseSecondary" />
          </View>
          <Text variant="rowTitle" tone="inverse">
            {t(`member.shortcuts.${feature}`)}
          </Text>
          {!isShortScreen && (
            <Text variant="caption" tone="inverseSecondary">
              {t(`reasons.${feature}.title`)}
            </Text>
          )}
        </TactilePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.enamelBorder,
    backgroundColor: colors.enamelInset,
  },
  spaciousTile: { padding: spacing.card },
  wideTile: { flexBasis: '100%' },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
}));
