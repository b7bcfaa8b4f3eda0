import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

export const refreshTokenVault = {
  usesCookie: false,
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
