// Tokens that this phone has signed out of, kept only until the server has revoked them.
import { createTurns } from '@/utils/turns';
import { api } from './api';
import { secret } from './secret';

const TIMEOUT_MS = 4000;
// Some keychains refuse a value over 2 KB.
const MOST_KEPT = 10;

const stored = secret('tokens-to-revoke');
const inTurn = createTurns();

const readWaiting = async () => JSON.parse(await stored.read()) ?? [];

const change = (update) =>
  inTurn(async () => {
    const tokens = update(await readWaiting()).slice(-MOST_KEPT);
    await (tokens.length > 0 ? stored.write(JSON.stringify(tokens)) : stored.remove());
  });

async function revoke(token) {
  const headers = { Authorization: `Bearer ${token}` };
  try {
    await api.post('/auth/sign-out', {}, { anonymous: true, headers, timeout: TIMEOUT_MS });
  } catch (error) {
    if (error.response?.status !== 401) throw error;
  }
  await change((tokens) => tokens.filter((each) => each !== token));
}

export const queueRevocation = (token) => change((tokens) => [...tokens, token]);

/** It never rejects: what cannot be sent now waits for the next call. */
export const sendRevocations = () =>
  inTurn(readWaiting)
    .then((tokens) => Promise.all(tokens.map(revoke)))
    .catch(() => {});
