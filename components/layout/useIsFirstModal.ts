import { useEffect, useId, useSyncExternalStore } from 'react';

let queuedIds: string[] = [];
let isSystemUiOpen = false;
const listeners = new Set<() => void>();

function setQueuedIds(ids: string[]): void {
  queuedIds = ids;
  listeners.forEach((listener) => listener());
}

/** A picker, a share sheet or a prompt comes before every modal in the queue. */
export function setSystemUiOpen(isOpen: boolean): void {
  isSystemUiOpen = isOpen;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps the caller in the app's queue of modals while `isQueued`, and returns whether it is at the head. */
export function useIsFirstModal(isQueued: boolean): boolean {
  const id = useId();

  useEffect(() => {
    if (!isQueued) return undefined;
    setQueuedIds([...queuedIds, id]);
    return () => setQueuedIds(queuedIds.filter((queuedId) => queuedId !== id));
  }, [id, isQueued]);

  return useSyncExternalStore(subscribe, () => !isSystemUiOpen && queuedIds[0] === id);
}
