import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  /** Shows a "Try again" button. */
  onAction?: () => void;
  isCompact?: boolean;
}

export function ErrorState(props: ErrorStateProps): ReactNode {
  const { t } = useTranslation('ui');
  return <EmptyState illustration="error" actionLabel={t('retry')} {...props} />;
}
