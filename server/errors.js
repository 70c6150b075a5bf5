import { check } from '#core/validation.js';

/** A refusal for the client. `code` names its message in the `errors:code` catalogue. */
export class HttpError extends Error {
  constructor(statusCode, code, { issues, retryAfterSeconds, cause } = {}) {
    super(code, { cause });
    Object.assign(this, { statusCode, code, issues, retryAfterSeconds });
  }
}

/** A fault that the operator can mend. The command line prints its message with no stack. */
export class OperatorError extends Error {}

export const signedOut = () => new HttpError(401, 'signed_out');
export const planLimit = () => new HttpError(402, 'plan_limit');
export const notFound = (code = 'not_found') => new HttpError(404, code);
export const conflict = (code = 'wrong_state') => new HttpError(409, code);
export const tooLarge = (issues) => new HttpError(413, 'too_large', { issues });
/** `issues` are zod's, or made by core's `issueAt`. */
export const invalid = (issues, code = 'invalid') => new HttpError(422, code, { issues });
export const tooOften = (retryAfterSeconds) =>
  new HttpError(429, 'too_often', { retryAfterSeconds });
export const unavailable = (code = 'unavailable', cause) => new HttpError(503, code, { cause });

export function parseOrRefuse(schema, input) {
  const { data, error } = check(schema, input);
  if (error) throw invalid(error.issues);
  return data;
}

export function orNotFound(value) {
  if (!value) throw notFound();
  return value;
}
