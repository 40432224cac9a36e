import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetVisibility {
  isVisible: boolean;
  /** Dismisses the keyboard, which would cover the sheet. */
  openSheet(): void;
  closeSheet(): void;
}

export function useSheetVisibility(): SheetVisibility {
  const [isVisible, setIsVisible] = useState(false);
  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    setIsVisible(true);
  }, []);
  return { isVisible, openSheet, closeSheet: () => setIsVisible(false) };
}
