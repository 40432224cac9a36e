import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useIsContentHidden } from '@/hooks/useIsContentHidden';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { calendarStopAnnounced } from '@/store/slices/calendarSync/calendarSyncSlice';

/** Says so, on any screen, when calendar sync turns itself off. */
export function CalendarSyncNotice(): ReactNode {
  const { t } = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const isContentHidden = useIsContentHidden();
  const isStopUnannounced = useAppSelector((state) => state.calendarSync.isStopUnannounced);

  useEffect(() => {
    if (!isStopUnannounced || isContentHidden) return;
    showToast({ message: t('stopped'), tone: 'error' });
    dispatch(calendarStopAnnounced());
  }, [isStopUnannounced, isContentHidden, dispatch, t]);

  return null;
}
