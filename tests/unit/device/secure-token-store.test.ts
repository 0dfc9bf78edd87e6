import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { secureTokenStore } from '@/services/device/SecureTokenStore';

const SESSION = { token: 'session-token', userId: 'user-maya' };
const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

test('stores the session so that a locked phone can read it', async () => {
  await secureTokenStore.writeSession(SESSION);

  expect(await secureTokenStore.readSession()).toEqual(SESSION);
  expect(jest.mocked(setItemAsync).mock.lastCall[2]).toEqual({
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('deleteSession empties the keychain', async () => {
  await secureTokenStore.writeSession(SESSION);
  await secureTokenStore.deleteSession();

  expect(mockKeychain.size).toBe(0);
});

test('deletes a session left by an earlier installation', async () => {
  await secureTokenStore.writeSession(SESSION);
  await AsyncStorage.clear();

  expect(await secureTokenStore.readSession()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('keeps a session that is read while it is being written', async () => {
  jest.mocked(setItemAsync).mockImplementationOnce(async (key, value) => {
    mockKeychain.set(key, value);
    await secureTokenStore.readSession();
  });

  await secureTokenStore.writeSession(SESSION);

  expect(await secureTokenStore.readSession()).toEqual(SESSION);
});
