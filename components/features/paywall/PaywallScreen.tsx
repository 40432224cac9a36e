import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '@/components/ui/Toast';
import { useHaptics } from '@/hooks/useHaptics';
import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/slices/entitlement/entitlementSlice';
import type { RootScreenProps } from '@/types/navigation';

import { MemberPage } from './MemberPage';
import { OfferPage } from './OfferPage';
import { usePurchaseFlow } from './usePurchaseFlow';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { feature, date } = route.params ?? {};
  const { t } = useTranslation('premium');
  const haptics = useHaptics();
  const isPremium = useAppSelector(selectIsPremium);
  const flow = usePurchaseFlow();

  // A toast from the previous screen would cover the main button.
  useEffect(hideToast, []);

  // A purchase for one feature returns at once to the action that needed it.
  const handleGranted = useEffectEvent(() => {
    haptics.play('success');
    if (feature === undefined) return;
    showToast({ message: t('member.welcome'), tone: 'success' });
    navigation.goBack();
  });
  useEffect(() => {
    if (flow.isGranted) handleGranted();
  }, [flow.isGranted]);

  const isMember = isPremium && !flow.isPurchasing && !flow.isRestoring;
  return isMember ? (
    <MemberPage isNewMember={flow.isGranted} onClose={navigation.goBack} />
  ) : (
    <OfferPage feature={feature} date={date} flow={flow} onClose={navigation.goBack} />
  );
}
