import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';

export function MusicDeniedNotice(): ReactNode {
  const { t } = useTranslation(['songs', 'common']);
  const { links } = useServices();
  return (
    <Notice
      tone="error"
      icon="lock"
      message={t('denied')}
      actionLabel={t('common:actions.openSettings')}
      onAction={() => void links.openSystemSettings()}
    />
  );
}
