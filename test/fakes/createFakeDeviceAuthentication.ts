import type { AuthenticationResult } from '@/services/deviceAuthentication/types';

export function createFakeDeviceAuthentication(initialResult: AuthenticationResult = 'succeeded') {
  let result = initialResult;
  return {
    authenticate: jest.fn(async (_promptMessage: string) => result),
    setResult: (newResult: AuthenticationResult) => void (result = newResult),
  };
}
