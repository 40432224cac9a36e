import type { SourceImage } from '@/services/photoPicker/types';

/** What another app sent. A share that could not be read has no content at all. */
export interface IncomingShare {
  /** A page's or a song's title. Can be empty. */
  title: string;
  /** The text or the URL. Can be empty. */
  text: string;
  images: SourceImage[];
  unsupportedFileCount: number;
}

export interface SharedContent {
  /**
   * Delivers each share once, including those that arrived before the call, such as the one that launched the
   * app. Takes one listener at a time, and returns the function that unsubscribes.
   */
  subscribe(listener: (share: IncomingShare) => void): () => void;
}
