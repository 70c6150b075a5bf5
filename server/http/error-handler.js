import { fieldErrors } from '#core/validation.js';
import { HttpError, invalid, notFound, tooLarge, tooOften, unavailable } from '../errors.js';
import { languageOf, translator } from '../i18n.js';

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

const isFromBrowser = ({ headers }) =>
  headers.accept?.includes('text/html') && !headers.authorization;

export function handleError(error, request, reply) {
  const { statusCode, code, issues, retryAfterSeconds, cause } = asRefusal(error, request);
  // The route's pattern, since the address itself can hold a token.
  if (statusCode >= 500) request.log.error({ err: cause, route: request.routeOptions.url }, code);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  // The route may have begun to describe a file.
  reply.code(statusCode).removeHeader('content-disposition').header('cache-control', 'no-store');

  const t = translator(languageOf(request, request.business?.language));
  const message = t(`errors:code.${code}`);
  if (isFromBrowser(request)) {
    const heading = t(code === 'not_found' ? 'form:goneTitle' : 'common:failed');
    return request.server.context.pages.sendError(reply, heading, message);
  }
  const fields = issues && fieldErrors(issues, t);
  return reply.type('application/json').send({ error: { code, message, fields } });
}

/** For an address that no route has, or that cannot be decoded. The second kind meets no hook. */
export const handleUnknownAddress = (request, reply) =>
  handleError(notFound(), request, reply.header('x-content-type-options', 'nosniff'));
