import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useOpenUrl } from '@/components/shared/useOpenUrl';
import { Button } from '@/components/ui/Button';
import { Medallion } from '@/components/ui/Medallion';
import { Text } from '@/components/ui/Text';
import { useSubscriptionSummary } from '@/hooks/useSubscriptionSummary';
import { createThemedStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';

import { FeatureShortcuts } from './FeatureShortcuts';
import { PaywallLayout } from './PaywallLayout';

const SUBSCRIPTION_SETTINGS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

interface MemberPageProps {
  isNewMember: boolean;
  onClose: () => void;
}

export function MemberPage({ isNewMember, onClose }: MemberPageProps): ReactNode {
  const { t } = useTranslation(['premium', 'common']);
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const summary = useSubscriptionSummary();
  const isSubscription = useAppSelector((state) => state.entitlement.status !== 'lifetime');

  const footer = (
    <View style={!isSubscription && styles.singleAction}>
      <Button label={t('common:actions.done')} onPress={onClose} />
      {isSubscription && (
        <Button
          variant="text"
          tone="inverseSecondary"
          label={t('member.manage')}
          onPress={() => openUrl(SUBSCRIPTION_SETTINGS_URL)}
          style={styles.manage}
        />
      )}
    </View>
  );

  return (
    <PaywallLayout
      title={t(isNewMember ? 'member.welcome' : 'member.title')}
      message={t('member.message')}
      footer={footer}
      onClose={onClose}
    >
      <View accessible style={styles.plan}>
        <Medallion icon="sparkles" />
        <View style={styles.planTexts}>
          <Text variant="cardTitle" tone="onBrass">
            {summary.title}
          </Text>
          <Text variant="caption" tone="onPrint">
            {t('features.unlimitedMemories')}
          </Text>
          <Text variant="caption" tone="onPrint">
            {summary.detail}
          </Text>
        </View>
      </View>
      <FeatureShortcuts />
    </PaywallLayout>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.textInverse,
    boxShadow: `0 0 0 2px ${colors.brass}`,
  },
  planTexts: { flex: 1 },
  singleAction: { paddingBottom: spacing.md },
  manage: { marginTop: spacing.sm },
}));
