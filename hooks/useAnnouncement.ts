import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * Has the screen reader speak `message` on mount and on each change, if the caller's screen is visible. It replaces
 * `aria-live`, which iOS ignores, as does Android on a `Text`.
 */
export function useAnnouncement(message: string | undefined): void {
  const isScreenVisible = useIsScreenVisible();
  const announceMessage = useEffectEvent((text: string) => {
    if (isScreenVisible) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Like `useAnnouncement`, but silent until `message` first changes. */
export function useChangeAnnouncement(message: string | undefined): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : undefined);
}
