/** The server keeps the token in an HttpOnly cookie, out of any script's reach. */
export const refreshTokenVault = {
  usesCookie: true,
  read: async (): Promise<string | undefined> => undefined,
  write: async (_token: string): Promise<void> => {},
  clear: async (): Promise<void> => {},
};
