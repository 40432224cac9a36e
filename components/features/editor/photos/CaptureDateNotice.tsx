import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useToday';
import type { Draft } from '@/types/drafts';
import { clearCaptureDates, findSuggestedDate } from '@/utils/drafts';

interface CaptureDateNoticeProps {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

/** Offers a picked photo's capture date as the memory's date. */
export function CaptureDateNotice({ draft, onChange }: CaptureDateNoticeProps): ReactNode {
  const { t } = useTranslation('editor');
  const { formatDate } = useDateFormatter();
  const date = findSuggestedDate(draft, useToday());
  if (!date) return null;

  const photos = clearCaptureDates(draft.photos);
  return (
    <Notice
      icon="camera"
      message={t('captureDate.message', { date: formatDate(date) })}
      actionLabel={t('captureDate.accept')}
      onAction={() => onChange({ date, photos })}
      onDismiss={() => onChange({ photos })}
    />
  );
}
