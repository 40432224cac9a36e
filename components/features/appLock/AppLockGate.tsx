import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

import { ContentHiddenContext } from '@/hooks/useIsContentHidden';
import { useAppSelector } from '@/store/hooks';
import { selectIsContentHidden, selectIsCovered } from '@/store/slices/appLock/appLockSlice';

import { LockCover, LockScreen } from './LockScreen';

/**
 * Covers `children` while the app is locked or interrupted, and provides `ContentHiddenContext`. After the first
 * unlock they stay mounted, so a half-written memory survives the lock.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useAppSelector((state) => state.appLock.isLocked);
  const isCovered = useAppSelector(selectIsCovered);
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={[styles.fill, isCovered && styles.covered]}>
        <ContentHiddenContext value={isContentHidden}>{hasBeenUnlocked && children}</ContentHiddenContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <ModalLockScreen /> : <LockCover />}</View>
      )}
    </>
  );
}

/**
 * On Android only a separate window keeps a hardware keyboard and Back from the covered views. iOS skips views that
 * are hidden from accessibility, and cannot present a modal while a sheet is closing.
 */
function ModalLockScreen(): ReactNode {
  if (Platform.OS === 'ios') return <LockScreen />;
  return (
    <>
      <LockCover />
      <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
        <LockScreen />
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
