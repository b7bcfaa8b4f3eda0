import * as SecureStore from 'expo-secure-store';
import { log } from '../utils/log';

const KEY = 'refreshToken';
// iOS looks for notices while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const RETRIES = 2;
const RETRY_AFTER_MS = 200;

/** Android's keystore fails now and then when it is busy, and on some phones for good. */
async function retried<Result>(task: () => Promise<Result>, retries = RETRIES): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (retries === 0) throw error;
    await new Promise(resolve => setTimeout(resolve, RETRY_AFTER_MS));
    return retried(task, retries - 1);
  }
}

let unsaved: string | undefined;

/** Never rejects. A token that cannot be stored lasts until the app closes, and one that cannot be read means signing in again. */
export const refreshTokenVault = {
  usesCookie: false,
  read: async (): Promise<string | undefined> =>
    unsaved ?? (await retried(() => SecureStore.getItemAsync(KEY)).catch(log.warn)) ?? undefined,
  async write(token: string): Promise<void> {
    unsaved = token;
    try {
      // A sign-out may come between two attempts.
      await retried(async () => unsaved === token && SecureStore.setItemAsync(KEY, token, OPTIONS));
      if (unsaved === token) unsaved = undefined;
    } catch (error) {
      log.warn(error);
    }
  },
  async clear(): Promise<void> {
    unsaved = undefined;
    await retried(() => SecureStore.deleteItemAsync(KEY)).catch(log.warn);
  },
};
