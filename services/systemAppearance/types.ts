import type { Settings } from '@/types/settings';

export interface SystemAppearance {
  /** Themes what the system draws for the app: pickers, share sheets, prompts, text menus and the root view. */
  setAppearance(appearance: Settings['appearance'], backgroundColor: string): void;
}
