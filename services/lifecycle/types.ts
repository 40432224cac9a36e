/** `inactive` is iOS only: the app switcher, a system prompt or an incoming call covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** `trackSystemUi` supplies `isCausedBySystemUi`. Returns the function that unsubscribes. */
  subscribe(listener: (state: LifecycleState, isCausedBySystemUi?: boolean) => void): () => void;
}
