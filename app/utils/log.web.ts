/* eslint-disable no-console -- react-native-logs would add 3 KB to the first download, to write to the same console. */
export const log = {
  warn: (...details: unknown[]): undefined => void console.warn(...details),
  error: (...details: unknown[]): undefined => void console.error(...details),
};
