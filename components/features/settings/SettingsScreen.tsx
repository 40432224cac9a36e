import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';

import { AppLockRow } from './rows/AppLockRow';
import { AppearanceRow } from './rows/AppearanceRow';
import { CalendarSyncRow } from './rows/CalendarSyncRow';
import { CategoriesRow } from './rows/CategoriesRow';
import { CloudSyncRow } from './rows/CloudSyncRow';
import { EraseRow } from './rows/EraseRow';
import { ExportRow } from './rows/ExportRow';
import { ImportRow } from './rows/ImportRow';
import { MutedMemoriesRow } from './rows/MutedMemoriesRow';
import { RecentlyDeletedRow } from './rows/RecentlyDeletedRow';
import { RemindersRow } from './rows/RemindersRow';
import { SubscriptionCard } from './rows/SubscriptionCard';
import { WidgetsRow } from './rows/WidgetsRow';
import { WorldEventsRow } from './rows/WorldEventsRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ScrollScreen title={t('title')}>
      <SubscriptionCard />
      <SectionGroup title={t('sections.journal')}>
        <CategoriesRow />
        <WorldEventsRow />
        <RemindersRow />
        <MutedMemoriesRow />
        <AppLockRow />
      </SectionGroup>
      <SectionGroup title={t('sections.data')}>
        <CloudSyncRow />
        <CalendarSyncRow />
        <ExportRow />
        <ImportRow />
        <WidgetsRow />
        <RecentlyDeletedRow />
      </SectionGroup>
      <SectionGroup title={t('sections.device')}>
        <AppearanceRow />
        <SectionRow icon="info" title={t('about.title')} onPress={() => navigation.navigate('About')} />
        <EraseRow />
      </SectionGroup>
    </ScrollScreen>
  );
}
