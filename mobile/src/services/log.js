import { consoleTransport, logger } from 'react-native-logs';

/** Never pass it a token, a phone number or a position. */
export const log = logger.createLogger({
  severity: __DEV__ ? 'debug' : 'warn',
  transport: consoleTransport,
  transportOptions: { mapLevels: { warn: 'warn', error: 'error' } },
});
