import type { KeyValueStorage } from '@/services/key-value-storage';
import type { TokenStorage } from '@/services/token-storage';

const TOKEN_KEY = 'sessionToken';

/** Keeps the token unencrypted in `storage`. */
export function createFakeTokenStorage(
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>,
): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
