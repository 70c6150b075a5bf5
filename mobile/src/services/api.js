import axios, { AxiosError } from 'axios';
import { reportConnection } from '@/stores/connection';
import { i18n } from './i18n';
import { isUnreachable } from './request-errors';
import { serverUrl } from './server-address';
import { expireSession } from './session';
import { readToken } from './token-store';

export { serverUrl };
export * from './request-errors';

const SLOW_AFTER_MS = 5000;
const TIMEOUT_MS = 20_000;

/** Requests carry the session token, unless their config says `anonymous: true`. */
export const api = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });

export const socketUrl = (path) => serverUrl.replace(/^http/, 'ws') + path;

async function requireToken() {
  const token = await readToken().catch(() => {
    throw new AxiosError('The session token cannot be read just now', 'ERR_TOKEN_UNREADABLE');
  });
  if (token) return token;
  await expireSession();
  throw new AxiosError('Nobody is signed in', 'ERR_SIGNED_OUT');
}

// A late 401 for an earlier session must not end the present one.
async function expireIfCurrent(config) {
  const token = await readToken().catch(() => null);
  if (config.headers.Authorization === `Bearer ${token}`) await expireSession();
}

api.interceptors.request.use(async (config) => {
  config.headers['Accept-Language'] = i18n.language;
  if (!config.anonymous) config.headers.Authorization = `Bearer ${await requireToken()}`;
  // A request that asks for more time, such as an upload, is expected to be slow.
  if (config.timeout <= TIMEOUT_MS) {
    config.slowTimer = setTimeout(() => reportConnection({ serverAnswers: false }), SLOW_AFTER_MS);
  }
  return config;
});

api.interceptors.response.use(
  (response) => {
    clearTimeout(response.config.slowTimer);
    reportConnection({ serverAnswers: true });
    return response;
  },
  async (error) => {
    const { config, response } = error;
    clearTimeout(config?.slowTimer);
    if (config && !axios.isCancel(error))
      reportConnection({ serverAnswers: !isUnreachable(error) });
    if (response?.status === 401) await expireIfCurrent(config);
    throw error;
  },
);
