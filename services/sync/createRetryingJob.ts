import type { RandomSource } from '@/services/random/types';
import { getBackoffDelayMs } from '@/utils/backoff';

interface JobOptions {
  run(): Promise<void>;
  onStarted(): void;
  /** `error` is null after a successful run. Not called once `signal` has aborted. */
  onFinished(error: unknown): void;
  signal: AbortSignal;
  random: RandomSource;
}

export interface RetryingJob {
  /** Runs the job now, or once more after the current run. Resolves, when it is idle, to whether it succeeded. */
  trigger(): Promise<boolean>;
  waitUntilIdle(): Promise<unknown>;
}

/** Runs `run` one at a time, and retries a failed run with backoff until `signal` aborts. */
export function createRetryingJob({ run, onStarted, onFinished, signal, random }: JobOptions): RetryingJob {
  let activeRun: Promise<boolean> | null = null;
  let isTriggered = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function runWhileTriggered(): Promise<boolean> {
    let failure: unknown = null;
    try {
      do {
        isTriggered = false;
        await run();
      } while (isTriggered && !signal.aborted);
    } catch (error) {
      failure = error;
    }
    activeRun = null;
    if (signal.aborted) return false;
    failureCount = failure === null ? 0 : failureCount + 1;
    if (failure !== null)
      retryTimer = setTimeout(trigger, getBackoffDelayMs(failureCount, random.getFraction()));
    onFinished(failure);
    return failure === null;
  }

  function trigger(): Promise<boolean> {
    if (activeRun) {
      isTriggered = true;
    } else if (!signal.aborted) {
      clearTimeout(retryTimer);
      activeRun = runWhileTriggered();
      onStarted();
    }
    return activeRun ?? Promise.resolve(false);
  }

  return { trigger, waitUntilIdle: async () => activeRun };
}
