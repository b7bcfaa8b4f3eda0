import { consoleTransport, logger } from 'react-native-logs';

/** Never give it a token, a code or a whole phone number. */
export const log = logger.createLogger({ severity: __DEV__ ? 'debug' : 'warn', transport: consoleTransport });
