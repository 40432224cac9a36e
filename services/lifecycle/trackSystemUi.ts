import { Platform } from 'react-native';

import type { Services } from '../types';
import type { LifecycleState } from './types';

/** Android's text share resolves as soon as it has launched the chooser, before the app leaves the foreground. */
const LAUNCH_WINDOW_MS = 1_000;
/** A call can resolve while its picker is still sliding out. */
const EXIT_TRANSITION_MS = 600;

/**
 * Returns `services` with a `lifecycle` that tells its listeners when a picker, the share sheet or a prompt that the
 * app opened has caused a state change. Add every new method that opens system UI here. `onOpenChange` receives
 * whether any is on screen.
 */
export function trackSystemUi(services: Services, onOpenChange: (isOpen: boolean) => void): Services {
  const { clock, deviceAuthentication, deviceCalendar, deviceLocation, entitlements, lifecycle } = services;
  const { musicCatalog, notifications, photoPicker, shareSheet, transferFiles } = services;
  let pendingCallCount = 0;
  let launchWindowEnd = 0;
  let exitTimer: ReturnType<typeof setTimeout> | undefined;
  onOpenChange(false);

  async function trackCall<Result>(openSystemUi: () => Promise<Result>): Promise<Result> {
    pendingCallCount += 1;
    clearTimeout(exitTimer);
    onOpenChange(true);
    try {
      return await openSystemUi();
    } finally {
      pendingCallCount -= 1;
      if (pendingCallCount === 0) exitTimer = setTimeout(() => onOpenChange(false), EXIT_TRANSITION_MS);
    }
  }

  function shareText(text: string): Promise<void> {
    launchWindowEnd = clock.now() + LAUNCH_WINDOW_MS;
    return trackCall(() => shareSheet.shareText(text));
  }

  /** On iOS, system UI only makes the app inactive: `background` always means that the user left. */
  function isCausedBySystemUi(state: LifecycleState): boolean {
    const isSystemUiOpen = pendingCallCount > 0 || clock.now() < launchWindowEnd;
    return isSystemUiOpen && state === (Platform.OS === 'android' ? 'background' : 'inactive');
  }

  return {
    ...services,
    lifecycle: {
      subscribe: (listener) => lifecycle.subscribe((state) => listener(state, isCausedBySystemUi(state))),
    },
    deviceAuthentication: {
      authenticate: (promptMessage) => trackCall(() => deviceAuthentication.authenticate(promptMessage)),
    },
    deviceCalendar: {
      ...deviceCalendar,
      requestPermission: () => trackCall(deviceCalendar.requestPermission),
    },
    deviceLocation: { getCurrentLocation: () => trackCall(deviceLocation.getCurrentLocation) },
    entitlements: {
      ...entitlements,
      purchase: (product) => trackCall(() => entitlements.purchase(product)),
      restore: () => trackCall(entitlements.restore),
    },
    musicCatalog: musicCatalog && {
      ...musicCatalog,
      search: (term) => trackCall(() => musicCatalog.search(term)),
      createPlaylist: (name, songIds) => trackCall(() => musicCatalog.createPlaylist(name, songIds)),
    },
    notifications: { ...notifications, requestPermission: () => trackCall(notifications.requestPermission) },
    photoPicker: {
      ...photoPicker,
      pickFromLibrary: (maxCount) => trackCall(() => photoPicker.pickFromLibrary(maxCount)),
      takePhoto: () => trackCall(photoPicker.takePhoto),
    },
    shareSheet: { shareFile: (file) => trackCall(() => shareSheet.shareFile(file)), shareText },
    transferFiles: { ...transferFiles, pickFile: () => trackCall(transferFiles.pickFile) },
  };
}
