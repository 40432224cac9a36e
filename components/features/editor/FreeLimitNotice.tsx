import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { useGetOccupyingMemoryQuery } from '@/store/api/draftEndpoints';
import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/slices/entitlement/entitlementSlice';
import type { Draft } from '@/types/drafts';
import type { MemoryDetails } from '@/types/journal';
import { truncateText } from '@/utils/text';

/** An untitled memory is named by its note's first line, which can be long. */
const MAX_QUOTED_LENGTH = 48;

interface FreeLimitNoticeProps {
  draft: Draft;
  memory: MemoryDetails | null;
  onAddToMemory?: (memoryId: string) => void;
}

/** Tells a free user, before Save, that the draft's date already has its memory. */
export function FreeLimitNotice({ draft, memory, onAddToMemory }: FreeLimitNoticeProps): ReactNode {
  const { t } = useTranslation('editor');
  const getMemoryTitle = useMemoryTitle();
  const isPremium = useAppSelector(selectIsPremium);
  const isLimited = !isPremium && memory?.kind !== 'event' && memory?.date !== draft.date;
  const { currentData: occupyingMemory } = useGetOccupyingMemoryQuery(
    isLimited ? { date: draft.date, draftId: draft.id } : skipToken,
  );
  if (!occupyingMemory) return null;

  const canAdd = memory === null && onAddToMemory !== undefined;
  return (
    <Notice
      icon="bookmark"
      title={t('freeLimit.title')}
      message={t(memory ? 'freeLimit.moveMessage' : 'freeLimit.addMessage', {
        title: truncateText(getMemoryTitle(occupyingMemory), MAX_QUOTED_LENGTH),
      })}
      actionLabel={t('freeLimit.add')}
      onAction={canAdd ? () => onAddToMemory(occupyingMemory.id) : undefined}
    />
  );
}
