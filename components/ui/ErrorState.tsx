import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  /** Defaults to "Try again". */
  actionLabel?: string;
  onAction?: () => void;
  isCompact?: boolean;
}

export function ErrorState({ actionLabel, ...stateProps }: ErrorStateProps): ReactNode {
  const { t } = useTranslation('ui');
  return <EmptyState illustration="error" actionLabel={actionLabel ?? t('retry')} {...stateProps} />;
}
