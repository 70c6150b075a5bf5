import pino from 'pino';

// A driver's error can carry the row that it refused, so only these parts are logged.
const describeError = ({ name, message, code, stack, cause }) => ({
  name,
  message,
  code,
  stack,
  cause: cause && describeError(cause),
});

export const createLog = (destination) =>
  pino(
    { base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
