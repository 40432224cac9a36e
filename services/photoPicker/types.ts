import type { LocalDate } from '@/types/dates';

/** A picked or shared image, before it is re-encoded. */
export interface SourceImage {
  uri: string;
  /** The camera's local date, if the image's metadata has one. */
  captureDate?: LocalDate;
  /** Deletes the app's temporary copy, which still holds the original metadata. Never throws. */
  release: () => void;
}

/** The pickers resolve to an empty array if the user cancels. */
export interface PhotoPicker {
  /** Opens the system's photo picker, which needs no permission. */
  pickFromLibrary(maxCount: number): Promise<SourceImage[]>;
  /** Asks for the camera permission on first use. */
  takePhoto(): Promise<SourceImage[] | 'denied'>;
  /** Returns, once, the result of a picker that was still open when Android ended the app. Never rejects. */
  recoverPendingImages(): Promise<SourceImage[]>;
}
