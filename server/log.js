import pino from 'pino';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;
/** Libraries quote the request's address in some of their warnings. */
const TOKEN_IN_ADDRESS = /(\/(?:t|calendar)\/)[\w%-]{32,}/g;

// A driver's error can carry the row that it refused, so only these parts are logged.
const describeError = ({ name, message, code, stack, cause } = {}) => ({
  name,
  message,
  code,
  stack,
  cause: cause && describeError(cause),
});

/** A log that cannot be written, as on a full disk, must not stop the server. */
const standardOutput = () =>
  pino.destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => {});

export const createLog = (destination = standardOutput()) =>
  pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
      hooks: { streamWrite: (line) => line.replace(TOKEN_IN_ADDRESS, '$1:token') },
    },
    destination,
  );
