import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { DecorativeDial } from '@/components/shared/dial/DecorativeDial';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { useIsShortScreen } from './useIsShortScreen';

/** The fraction of the dial's width that is on the screen. */
const VISIBLE_DIAL_FRACTION = 0.58;

interface PaywallLayoutProps {
  title: string;
  message: string;
  onClose: () => void;
  /** Pinned under the scrolling content. With large text it scrolls, after the plans. */
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({ title, message, onClose, footer, children }: PaywallLayoutProps): ReactNode {
  const { t } = useTranslation('premium');
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const dialSize = isShortScreen ? 168 : 208;
  // Large text needs the whole width.
  const visibleDialWidth = isLargeText ? 0 : dialSize * VISIBLE_DIAL_FRACTION;

  const footerView = <View style={styles.footer}>{footer}</View>;

  return (
    <Screen background="enamel">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, isShortScreen && styles.compactHero]}>
          {visibleDialWidth > 0 && (
            <View aria-hidden style={[styles.dial, { right: visibleDialWidth - dialSize }]}>
              <DecorativeDial size={dialSize} />
            </View>
          )}
          <IconButton icon="x" label={t('close')} variant="enamel" onPress={onClose} style={styles.close} />
          <View
            style={[
              styles.heroTexts,
              { marginRight: Math.max(visibleDialWidth + spacing.xs, spacing.screen) },
            ]}
          >
            <Text variant="sectionLabel" tone="highlight">
              {t('name')}
            </Text>
            <Text role="heading" variant={isShortScreen ? 'memoryTitle' : 'title'} tone="inverse">
              {title}
            </Text>
            <Text variant="subtitle" tone="inverseSecondary">
              {message}
            </Text>
          </View>
        </View>
        <View style={[styles.body, !isShortScreen && styles.spaciousBody]}>{children}</View>
        {isLargeText && footerView}
      </ScrollView>
      {!isLargeText && footerView}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, overflow: 'hidden', paddingBottom: spacing.xs },
  hero: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  compactHero: { gap: spacing.xs },
  heroTexts: { gap: 6, marginLeft: spacing.screen },
  dial: { position: 'absolute', top: spacing.sm, transform: [{ rotate: '-14deg' }], pointerEvents: 'none' },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  spaciousBody: { gap: spacing.screen, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  close: { marginLeft: spacing.screen },
});
