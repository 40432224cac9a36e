import type { AppThunk } from '../../types';
import {
  backgroundTaskFailed,
  backgroundTaskSucceeded,
  type BackgroundTask,
} from './backgroundFailuresSlice';

/** Runs `thunk` and records its outcome under `task`. Never rejects. */
export function runBackgroundTask(
  task: BackgroundTask,
  thunk: AppThunk<Promise<void>>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(thunk);
      dispatch(backgroundTaskSucceeded(task));
    } catch {
      dispatch(backgroundTaskFailed(task));
    }
  };
}
