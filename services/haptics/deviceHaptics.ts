import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from './types';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  boundary: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  // A device without a vibration motor can reject, which must not interrupt the action.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};
