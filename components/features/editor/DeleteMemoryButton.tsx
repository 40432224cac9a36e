import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteMemorySheet } from '@/components/shared/DeleteMemorySheet';
import { Button } from '@/components/ui/Button';
import type { RootScreenProps, RootStackParamList } from '@/types/navigation';

import type { DraftController } from './useDraft';
import { useSheetVisibility } from './useSheetVisibility';

interface DeleteMemoryButtonProps {
  memoryId: string;
  controller: DraftController;
}

export function DeleteMemoryButton({ memoryId, controller }: DeleteMemoryButtonProps): ReactNode {
  const { t } = useTranslation('common');
  const navigation = useNavigation<RootScreenProps<'Editor'>['navigation']>();
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();

  /** Also closes the deleted memory's detail screen. The stored draft stays, so Undo restores unsaved changes. */
  function closeEditor(): void {
    void controller.consumeDraft(async () => {
      const previousRoute = navigation.getState().routes.at(-2);
      const isOverDetail =
        previousRoute?.name === 'MemoryDetail' &&
        (previousRoute.params as RootStackParamList['MemoryDetail']).memoryId === memoryId;
      navigation.pop(isOverDetail ? 2 : 1);
      return true;
    });
  }

  return (
    <>
      <Button variant="text" icon="trash-2" label={t('actions.delete')} onPress={openSheet} />
      <DeleteMemorySheet
        memoryId={memoryId}
        isVisible={isVisible}
        onClose={closeSheet}
        onDeleted={closeEditor}
      />
    </>
  );
}
