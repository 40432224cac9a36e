export interface Connectivity {
  /** True while the phone has a network, and before the system's first report. A LAN without internet counts. */
  isOnline(): boolean;
  /** Calls `listener` on each change of `isOnline()`. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
