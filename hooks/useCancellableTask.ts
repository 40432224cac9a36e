import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

interface CancellableTask {
  /** Cancels the previous task and returns the signal of the next. */
  startTask(): AbortSignal;
  cancelTask(): void;
}

/** While `isRunning`, going back cancels the task and stays on the screen, which then shows the outcome. */
export function useCancellableTask(isRunning: boolean): CancellableTask {
  const controller = useRef<AbortController | null>(null);
  const cancelTask = (): void => controller.current?.abort();

  usePreventRemove(isRunning, cancelTask);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    cancelTask,
    startTask() {
      cancelTask();
      controller.current = new AbortController();
      return controller.current.signal;
    },
  };
}
