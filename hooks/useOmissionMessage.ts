import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT } from '@/constants/limits';
import type { Omission } from '@/types/drafts';

/** Returns a function that says what was left out of a draft, and why. */
export function useOmissionMessage(): (omissions: Omission[]) => string {
  const { t } = useTranslation('editor');
  const limits = { photoLimit: MAX_PHOTO_COUNT, noteLimit: MAX_NOTE_LENGTH };
  return (omissions) =>
    omissions.map(({ reason, count }) => t(`omissions.${reason}`, { count, ...limits })).join('\n');
}
