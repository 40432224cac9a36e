import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useIsContentHidden } from '@/hooks/useIsContentHidden';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  BACKGROUND_TASKS,
  backgroundFailureAnnounced,
  backgroundRetryRequested,
} from '@/store/slices/backgroundFailures/backgroundFailuresSlice';

/** Reports a failed settings write or widget update on any screen, with a retry. */
export function BackgroundFailureNotice(): ReactNode {
  const { t } = useTranslation(['common', 'ui']);
  const dispatch = useAppDispatch();
  const isContentHidden = useIsContentHidden();
  const failures = useAppSelector((state) => state.backgroundFailures);

  useEffect(() => {
    const hasNewFailure = BACKGROUND_TASKS.some((task) => failures[task]?.isAnnounced === false);
    if (!hasNewFailure || isContentHidden) return;
    // A toast replaces the previous one, and a full disk fails every task, so one toast names them all.
    const tasks = BACKGROUND_TASKS.filter((task) => failures[task]);
    showToast({
      tone: 'error',
      message: tasks.map((task) => t(`backgroundFailures.${task}`)).join(' '),
      action: {
        label: t('ui:retry'),
        onPress: () => tasks.forEach((task) => dispatch(backgroundRetryRequested(task))),
      },
    });
    for (const task of tasks) dispatch(backgroundFailureAnnounced(task));
  }, [failures, isContentHidden, dispatch, t]);

  return null;
}
