export interface AudioPlayer {
  /** Resolves when the sound ends or `signal` aborts. Rejects if it cannot be played. */
  play(uri: string, signal: AbortSignal): Promise<void>;
}
