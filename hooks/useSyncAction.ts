import { useRef, useState } from 'react';

import { toSyncFailure } from '@/services/sync/ApiError';
import type { SyncFailure } from '@/types/sync';

import { useSyncFailureMessage } from './useSyncFailureMessage';

interface SyncAction {
  /** Ignores the call while an earlier action runs. A rejection becomes `failure`. */
  runAction(action: () => Promise<void>): void;
  isRunning: boolean;
  failure: SyncFailure | null;
  failureMessage: string | undefined;
  clearFailure(): void;
}

/** Tracks a request that the user started. */
export function useSyncAction(): SyncAction {
  const getFailureMessage = useSyncFailureMessage();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<SyncFailure | null>(null);

  function runAction(action: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    action()
      .catch((error: unknown) => setFailure(toSyncFailure(error)))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return {
    runAction,
    isRunning,
    failure,
    failureMessage: failure ? getFailureMessage(failure) : undefined,
    clearFailure: () => setFailure(null),
  };
}
