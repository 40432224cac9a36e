import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { spacing } from '@/constants/theme';
import { usePaywall } from '@/hooks/usePaywall';
import { useToday } from '@/hooks/useToday';
import { useGetWidgetPreviewsQuery } from '@/store/api/widgetEndpoints';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { backgroundRetryRequested } from '@/store/slices/backgroundFailures/backgroundFailuresSlice';
import type { RootScreenProps } from '@/types/navigation';
import { buildMessageTile } from '@/utils/widgetEntries';

import { WidgetPreview } from './WidgetPreview';

const STEPS = [
  { key: 'hold', icon: 'smartphone' },
  { key: 'open', icon: 'plus' },
  { key: 'choose', icon: 'search' },
] as const;

export function WidgetsScreen({ navigation }: RootScreenProps<'Widgets'>): ReactNode {
  const { t } = useTranslation(['widgets', 'common']);
  const dispatch = useAppDispatch();
  const { isPremium, openPaywall } = usePaywall();
  const isAppLockEnabled = useAppSelector((state) => state.settings.appLockEnabled);
  const hasUpdateFailed = useAppSelector((state) => state.backgroundFailures.widgets !== undefined);
  const { data: tiles, isError, refetch } = useGetWidgetPreviewsQuery(useToday());
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const isEmpty = tiles?.length === 0;

  function renderNotice(): ReactNode {
    if (isError) {
      return (
        <Notice
          tone="error"
          message={t('notices.failed')}
          actionLabel={t('notices.retry')}
          onAction={refetch}
        />
      );
    }
    if (hasUpdateFailed) {
      return (
        <Notice
          tone="error"
          message={t('common:backgroundFailures.widgets')}
          actionLabel={t('notices.retry')}
          onAction={() => dispatch(backgroundRetryRequested('widgets'))}
        />
      );
    }
    if (!isPremium) return <Notice icon="lock" message={t('notices.locked')} />;
    if (isAppLockEnabled) return <Notice icon="eye-off" message={t('notices.private')} />;
    if (!isEmpty) return null;
    const onAction = (): void => navigation.navigate('Editor');
    return <Notice message={t('notices.empty')} actionLabel={t('notices.addMemory')} onAction={onAction} />;
  }

  function renderPreviews(): ReactNode {
    if (isAppLockEnabled)
      return <WidgetPreview size="medium" tile={buildMessageTile(isPremium ? 'private' : 'locked')} />;
    if (isError) return null;
    if (isEmpty)
      return <WidgetPreview size="medium" tile={buildMessageTile(isPremium ? 'empty' : 'locked')} />;
    return (
      <>
        <WidgetPreview size="medium" tile={tiles?.[0]} />
        <View style={styles.smallPreviews}>
          <WidgetPreview size="small" tile={tiles?.[1]} />
          <WidgetPreview size="small" tile={isPremium ? tiles?.[2] : buildMessageTile('locked')} />
        </View>
      </>
    );
  }

  const footer = !isPremium && (
    <Button
      icon="sparkles"
      label={t('notices.seePlans')}
      onPress={() => openPaywall({ feature: 'widgets' })}
    />
  );
  return (
    <ScrollScreen title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} footer={footer}>
      {renderPreviews()}
      {renderNotice()}
      <SectionGroup title={t('steps.title')} footer={t('steps.footer')}>
        {STEPS.map(({ key, icon }) => (
          <SectionRow key={key} icon={icon} title={t(`steps.${platform}.${key}`)} />
        ))}
      </SectionGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  smallPreviews: { flexDirection: 'row', gap: spacing.screen },
});
