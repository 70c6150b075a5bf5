import { api } from './api';
import { i18n } from './i18n';
import { beginSession, endSession } from './session';

const REVOKE_TIMEOUT_MS = 4000;

export const requestCode = (email) =>
  api.post('/auth/request-code', { email, language: i18n.language }, { anonymous: true });

export async function verifyCode({ email, code }) {
  const { data } = await api.post('/auth/verify-code', { email, code }, { anonymous: true });
  await beginSession({ token: data.token, userId: data.userId, email });
}

/** Works with no signal too: the phone forgets the token even if the server cannot be told. */
export async function signOutHere() {
  await api.post('/auth/sign-out', {}, { timeout: REVOKE_TIMEOUT_MS }).catch(() => {});
  await endSession();
}

export async function signOutEverywhere() {
  await api.post('/auth/sign-out', { everywhere: true });
  await endSession();
}

export async function deleteAccount(confirm) {
  await api.delete('/account', { data: { confirm } });
  await endSession();
}
