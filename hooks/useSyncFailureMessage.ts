import { useTranslation } from 'react-i18next';

import type { SyncFailure } from '@/types/sync';

/** Returns a function that explains a failure to the user. */
export function useSyncFailureMessage(): (failure: SyncFailure) => string {
  const { t } = useTranslation('sync');
  return ({ code, retryAfterSeconds = 60 }) => {
    if (code !== 'rateLimited') return t(`failures.${code}`);
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return minuteCount > 60
      ? t('failures.rateLimitedHours', { count: Math.ceil(minuteCount / 60) })
      : t('failures.rateLimitedMinutes', { count: minuteCount });
  };
}
