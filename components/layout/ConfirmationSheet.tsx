import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'onDismissed' | 'title' | 'children'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The owner hides the sheet; confirming does not call `onClose`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation('ui');
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text variant="note" tone="secondary">
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
