import { consoleTransport, logger } from 'react-native-logs';

const { warn, error } = logger.createLogger({ severity: 'warn', transport: consoleTransport });

/** Never give it a token, a code or a whole phone number. The library's own methods return true, which `.catch(log.warn)` would pass on. */
export const log = {
  warn: (...details: unknown[]): undefined => void warn(...details),
  error: (...details: unknown[]): undefined => void error(...details),
};
