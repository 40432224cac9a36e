import type { WidgetEntry } from '@/types/widgets';

export interface Widgets {
  /**
   * Replaces everything that the Home Screen widgets store with `entries`. `getPhotoUri` returns a photo's file,
   * or null if it is not on this phone.
   */
  publishEntries(entries: WidgetEntry[], getPhotoUri: (photoId: string) => string | null): Promise<void>;
}

/** One platform's way of showing entries whose thumbnails are in place. */
export type ShowEntries = (entries: WidgetEntry[]) => Promise<void>;
