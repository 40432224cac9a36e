import { hasErrorCode } from '@/services/sync/ApiError';
import { requestCode } from '@/store/slices/session/signIn';
import type { AppThunk } from '@/store/types';
import type { Timestamp } from '@/types/dates';

const RESEND_INTERVAL_SECONDS = 60;

export interface CodeDelivery {
  serverUrl: string;
  email: string;
  resendAt: Timestamp;
}

/** A refusal within the resend interval counts as sent: the code from moments ago is still valid. */
export function sendCode(serverUrl: string, email: string): AppThunk<Promise<CodeDelivery>> {
  return async (dispatch, _getState, { clock }) => {
    let waitSeconds: number;
    try {
      waitSeconds = (await dispatch(requestCode(serverUrl, email))).resendAfterSeconds;
    } catch (error) {
      waitSeconds = (hasErrorCode(error, 'rate_limited') && error.details.retryAfterSeconds) || Infinity;
      if (waitSeconds > RESEND_INTERVAL_SECONDS) throw error;
    }
    return { serverUrl, email, resendAt: clock.now() + waitSeconds * 1000 };
  };
}
