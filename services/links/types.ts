export interface Links {
  /** Returns the deep link that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports deep links while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
