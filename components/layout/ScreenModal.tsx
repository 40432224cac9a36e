import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ModalToastHost } from '@/components/ui/Toast';
import { useIsContentHidden } from '@/hooks/useIsContentHidden';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { useIsFirstModal } from './useIsFirstModal';

export interface ScreenModalProps {
  isVisible: boolean;
  /** Called for Android's Back, among other ways to close. */
  onClose: () => void;
  /** Called after the modal has left the screen. iOS cannot present a picker or another modal before then. */
  onDismissed?: () => void;
  /** For a modal that opens without a tap. iOS refuses a second modal, whose empty host view then blocks touches. */
  waitsForOtherModals?: boolean;
  children?: ReactNode;
}

/** A transparent native modal. It would draw above other screens and the app lock, so it hides with its screen. */
export function ScreenModal({
  isVisible,
  onClose,
  onDismissed,
  waitsForOtherModals = false,
  children,
}: ScreenModalProps): ReactNode {
  const isContentHidden = useIsContentHidden();
  const isRequested = useIsScreenVisible() && isVisible;
  const [phase, setPhase] = useState<'hidden' | 'shown' | 'dismissing'>('hidden');
  const isFirst = useIsFirstModal(isRequested || phase !== 'hidden');
  const canShow = isRequested && (isFirst || !waitsForOtherModals);

  // iOS cannot present a modal again until its dismissal has ended.
  if (canShow && phase === 'hidden') setPhase('shown');
  // Android removes the dialog at once and never calls `onDismiss`.
  if (!canShow && phase === 'shown') setPhase(Platform.OS === 'android' ? 'hidden' : 'dismissing');
  useDismissCallback(isVisible || phase !== 'hidden', onDismissed);

  return (
    <Modal
      visible={phase === 'shown'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={() => setPhase('hidden')}
    >
      <GestureHandlerRootView>
        {/* iOS fades a modal out, which is too late for the app switcher's picture. */}
        {!isContentHidden && children}
        {phase === 'shown' && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Calls `onDismissed` when `isOpen` becomes false. */
function useDismissCallback(isOpen: boolean, onDismissed: (() => void) | undefined): void {
  const wasOpen = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (wasOpen.current && !isOpen) notifyDismissed();
    wasOpen.current = isOpen;
  }, [isOpen]);
}
