import type { SerializedError } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import type { OperationError } from '@/utils/errors';

/** Returns a function that gives the user's message for a failed mutation. */
export function useErrorMessage(): (error: OperationError | SerializedError) => string {
  const { t } = useTranslation();
  return (error) => t(error.code === 'storageFull' ? 'errors.storageFull' : 'errors.unknown');
}
