import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from './createTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const SESSION = {
  serverUrl: 'https://a.example',
  accountId: 'id',
  email: 'a@a.example',
  token: 't',
  expiresAt: 1,
};

test('returns the saved session until it is deleted', async () => {
  const tokenStore = createTokenStore();

  await tokenStore.saveSession(SESSION);
  expect(await tokenStore.getSession()).toEqual(SESSION);

  await tokenStore.deleteSession();
  expect(await tokenStore.getSession()).toBeNull();
});

test('keeps the token out of backups', async () => {
  await createTokenStore().saveSession(SESSION);

  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall[2]).toEqual({
    keychainAccessible: 'thisDeviceOnly',
  });
});
