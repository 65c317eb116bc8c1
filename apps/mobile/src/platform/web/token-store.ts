import type { TokenStore } from '../storage';
import { commitWrites, openDatabase } from './database';

const TOKEN_KEY = 'sessionToken';

/**
 * Asks the browser not to evict unsent work when the disk runs low. The request waits for a
 * session, because Firefox prompts, and repeats at each launch, because Chromium decides by usage.
 */
function requestPersistentStorage(): void {
  void navigator.storage.persist();
}

export const tokenStore: TokenStore = {
  async getToken() {
    const database = await openDatabase();
    const token = await database.get('credentials', TOKEN_KEY);
    if (token === undefined) return null;
    requestPersistentStorage();
    return token;
  },
  async setToken(token) {
    await commitWrites('credentials', (store) => [store.put(token, TOKEN_KEY)]);
    requestPersistentStorage();
  },
  removeToken: () => commitWrites('credentials', (store) => [store.delete(TOKEN_KEY)]),
};
