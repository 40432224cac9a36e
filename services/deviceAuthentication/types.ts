/** `unavailable` means that the phone has no passcode, so there is nothing to check against. */
export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  /** Asks for the phone's biometrics or passcode, showing `promptMessage`. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
