import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { motion, radii, spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface MapCardProps {
  title: string;
  subtitle?: string;
  maxHeight: number;
  /** Shown before the close button. */
  action?: ReactNode;
  onBack?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The card that floats over the bottom of the map. Android's Back dismisses it. */
export function MapCard({
  title,
  subtitle,
  maxHeight,
  action,
  onBack,
  onClose,
  children,
}: MapCardProps): ReactNode {
  const { t } = useTranslation('ui');
  const dismiss = onBack ?? onClose;

  useAnnouncement(title);
  useAndroidBack(dismiss);

  return (
    <Animated.View entering={FadeInDown.duration(motion.fadeDurationMs)}>
      <Card
        collapsable={false}
        borderRadius={radii.group}
        onAccessibilityEscape={dismiss}
        style={[styles.card, { maxHeight }]}
      >
        <View style={styles.header}>
          {onBack && (
            <IconButton
              icon="chevron-left"
              label={t('back')}
              variant="plain"
              onPress={onBack}
              style={styles.back}
            />
          )}
          <View style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
          <IconButton icon="x" label={t('close')} variant="plain" tone="secondary" onPress={onClose} />
        </View>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
  },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
