export interface ScreenPrivacy {
  /** Hides or shows the app's picture in the app switcher. Only before Android 13 does hiding also block screenshots. */
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
