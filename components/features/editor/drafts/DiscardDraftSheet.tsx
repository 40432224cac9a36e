import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';

interface DiscardDraftSheetProps {
  isVisible: boolean;
  /** True if the draft holds changes to a stored memory. */
  isEdit: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardDraftSheet({
  isVisible,
  isEdit,
  onClose,
  onDiscard,
}: DiscardDraftSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const subject = isEdit ? 'changes' : 'draft';
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`discard.${subject}.title`)}
      message={t(`discard.${subject}.message`)}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
