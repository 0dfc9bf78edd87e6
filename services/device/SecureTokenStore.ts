import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { StoredSession, TokenStore } from '@/services/device/Adapters';

const SESSION_KEY = 'housewarm.session';
// The iOS keychain survives a reinstall and AsyncStorage does not, so a session without this
// marker was left by an earlier installation.
const SESSION_MARKER_KEY = 'housewarm/has-session';
// The background task reads the token while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async readSession() {
    if ((await AsyncStorage.getItem(SESSION_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
      return null;
    }
    const json = await SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },

  async writeSession(session) {
    // In the other order, a concurrent readSession would delete the new session.
    await AsyncStorage.setItem(SESSION_MARKER_KEY, 'true');
    await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS);
  },

  async deleteSession() {
    await AsyncStorage.removeItem(SESSION_MARKER_KEY);
    await SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
  },
};
