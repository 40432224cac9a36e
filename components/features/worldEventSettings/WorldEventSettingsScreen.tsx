import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { WorldEventPreferences } from '@/components/shared/worldEvents/WorldEventPreferences';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import type { RootScreenProps } from '@/types/navigation';

export function WorldEventSettingsScreen({ navigation }: RootScreenProps<'WorldEventSettings'>): ReactNode {
  const { t } = useTranslation('worldEvents');
  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack}>
      <WorldEventPreferences footer={t('settings.footer')} />
      <SectionGroup footer={t('settings.credit')}>
        <SectionRow icon="tag" title={t('allOff.action')} onPress={() => navigation.navigate('Categories')} />
      </SectionGroup>
    </ScrollScreen>
  );
}
