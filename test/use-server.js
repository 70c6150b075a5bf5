import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './server.js';

/** One test server for a file. The object fills in before the first test; `options` may be a function. */
export function useServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.setPrototypeOf(
      server,
      await startTestServer(typeof options === 'function' ? await options() : options),
    );
  });
  afterAll(() => server.close());
  return server;
}
