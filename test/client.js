import { randomInt, randomUUID } from 'node:crypto';
import { signInCodeFor } from './outbox.js';

/** `get`, `put`, `post`, `patch` and `delete`, each `(path, body?, headers?)` → `{status, headers, body}`. */
export function httpClient(url, commonHeaders = {}) {
  const call = (method) => async (path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...commonHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonAnswer = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJsonAnswer ? JSON.parse(bytes) : bytes.toString(),
    };
  };
  return {
    get: call('GET'),
    put: call('PUT'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of an answer that had to succeed. */
export function ok({ status, body }) {
  if (status >= 300) throw new Error(`Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The header with which a local proxy names a client; each call is a new one, in a range kept for documentation. */
export const fromAnotherClient = () => ({
  'x-forwarded-for': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
});

export const MARLOW = {
  name: 'Marlow Plumbing',
  primaryColor: '#0F4C81',
  accentColor: '#C2410C',
  language: 'en',
  timeZone: 'Europe/London',
  country: 'GB',
};

/** Signs in through the real routes and the outbox. Gives a client that sends the token. */
export async function signIn({ url, dataDir }, email = `${randomUUID()}@example.com`) {
  const anonymous = httpClient(url, fromAnotherClient());
  ok(await anonymous.post('/auth/request-code', { email }));
  const code = await signInCodeFor(dataDir, email);
  const { token, userId } = ok(await anonymous.post('/auth/verify-code', { email, code }));
  return { ...httpClient(url, { authorization: `Bearer ${token}` }), email, token, userId };
}
