import { api } from './api';
import { i18n } from './i18n';
import { queueRevocation, sendRevocations } from './revocations';
import { beginSession, endSession } from './session';
import { readToken } from './token-store';

export const requestCode = (email) =>
  api.post('/auth/request-code', { email, language: i18n.language }, { anonymous: true });

export async function verifyCode({ email, code }) {
  const { data } = await api.post('/auth/verify-code', { email, code }, { anonymous: true });
  await beginSession({ token: data.token, userId: data.userId, email });
}

/** Works with no signal too. The server ends this phone's trip when it revokes the token. */
export async function signOutHere() {
  await queueRevocation(await readToken());
  await endSession();
  await sendRevocations();
}

export async function signOutEverywhere() {
  await api.post('/auth/sign-out', { everywhere: true });
  await endSession();
}

export async function deleteAccount(confirm) {
  await api.delete('/account', { data: { confirm } });
  await endSession();
}
