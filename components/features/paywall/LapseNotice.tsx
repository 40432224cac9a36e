import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { lapseAcknowledged, selectIsLapseNoticeDue } from '@/store/slices/entitlement/entitlementSlice';

import { KeptJournalCard } from './KeptJournalCard';

const EFFECTS = [
  { key: 'limit', icon: 'edit-3' },
  { key: 'paused', icon: 'pause-circle' },
] as const satisfies { key: string; icon: IconName }[];

/** Explains a lapse once. Mounted beside the navigator after onboarding. */
export function LapseNotice(): ReactNode {
  const { t } = useTranslation('premium');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isVisible = useAppSelector(selectIsLapseNoticeDue);

  function dismissNotice(): void {
    dispatch(lapseAcknowledged());
  }

  function openPlans(): void {
    dismissNotice();
    navigation.navigate('Paywall');
  }

  const footer = (
    <>
      <Button label={t('lapse.seePlans')} onPress={openPlans} />
      <Button variant="secondary" label={t('lapse.dismiss')} onPress={dismissNotice} />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      waitsForOtherModals
      title={t('lapse.title')}
      footer={footer}
      onClose={dismissNotice}
    >
      <KeptJournalCard />
      <SectionGroup>
        {EFFECTS.map(({ key, icon }) => (
          <SectionRow
            key={key}
            icon={icon}
            title={t(`lapse.${key}Title`)}
            subtitle={t(`lapse.${key}Detail`)}
          />
        ))}
      </SectionGroup>
    </Sheet>
  );
}
