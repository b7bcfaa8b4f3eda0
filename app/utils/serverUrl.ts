/** The server that this build talks to, set when the app is bundled. */
export const serverUrl = (path = ''): string => (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/$/, '') + path;
