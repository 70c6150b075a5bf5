import { fieldErrors } from '#core/validation.js';
import { HttpError, invalid, notFound, tooLarge, tooOften, unavailable } from '../errors.js';

/** Anything that is not the client's fault is reported without its details. */
function asRefusal(error, request) {
  // No such address can exist, unless the request was to make it.
  if (error.validationContext === 'params' && request.method !== 'PUT') return notFound();
  if (error instanceof HttpError) return error;
  if (error.statusCode === 404 || error.statusCode === 403) return notFound();
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode === 429) return tooOften();
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid([]);
  return unavailable(undefined, error);
}

export function handleError(error, request, reply) {
  const { statusCode, code, issues, retryAfterSeconds, cause } = asRefusal(error, request);
  // The route's pattern, since the address itself can hold a token.
  if (statusCode >= 500) request.log.error({ err: cause, route: request.routeOptions.url }, code);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);

  const { t } = request;
  const fields = issues && fieldErrors(issues, t);
  return reply
    .code(statusCode)
    .type('application/json')
    .send({ error: { code, message: t(`errors:code.${code}`), fields } });
}
