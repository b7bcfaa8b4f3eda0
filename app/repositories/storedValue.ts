import AsyncStorage from '@react-native-async-storage/async-storage';
import { log } from '../utils/log';

export interface StoredValue<Value> {
  /** Null when nothing is stored, or what is stored cannot be read. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** One JSON value kept on the device, whoever is signed in. */
export function deviceValue<Value>(key: string): StoredValue<Value> {
  return {
    async read() {
      try {
        return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
      } catch (error) {
        log.warn(`Could not read ${key}`, error);
        return null;
      }
    },
    write: value => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}

const PERSONAL_PREFIX = 'my.';

/** The same, but erased at sign-out. */
export const personalValue = <Value>(key: string): StoredValue<Value> => deviceValue(PERSONAL_PREFIX + key);

export async function clearPersonalValues(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter(key => key.startsWith(PERSONAL_PREFIX)).map(key => AsyncStorage.removeItem(key)));
}
