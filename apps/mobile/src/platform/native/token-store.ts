import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../storage';

const TOKEN_KEY = 'sessionToken';
// Readable while the phone is locked, and never restored from a backup onto another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
