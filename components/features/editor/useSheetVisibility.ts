import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetVisibility {
  isVisible: boolean;
  /** Dismisses the keyboard, which would cover the sheet. */
  openSheet(): void;
  closeSheet(): void;
}

/** A sheet is a native modal, so it hides while a share or a link shows another screen above the Editor. */
export function useSheetVisibility(): SheetVisibility {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);
  return { isVisible: isOpen && isFocused, openSheet, closeSheet: () => setIsOpen(false) };
}
