import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { AuthenticationResult, DeviceAuthentication } from './types';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  // Only the enrolled level proves that there is no passcode: `not_available` can be a busy sensor.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'succeeded';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}

export function createDeviceAuthentication(): DeviceAuthentication {
  return { authenticate: (promptMessage) => showPrompt(promptMessage).catch(() => 'failed') };
}
