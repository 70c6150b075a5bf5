import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '@/stores/session';
import { forgetServerData } from './query-client';
import { deleteToken, writeToken } from './token-store';

// Who is signed in is stored apart from the token, so that a locked keychain signs nobody out.
const KEY = 'session';
const NOBODY = { status: 'signedOut', userId: null, email: null };

const cleanUps = new Set();
let countWaiting = () => 0;

/** Registers what to wipe when the owner signs out, or another account signs in. */
export function onSignOut(cleanUp) {
  cleanUps.add(cleanUp);
}

/** Lets the outbox say how many edits a sign-out would lose. */
export function reportWaitingWrites(count) {
  countWaiting = count;
}

export const waitingWrites = () => countWaiting();

async function storedSession() {
  return JSON.parse(await AsyncStorage.getItem(KEY)) ?? NOBODY;
}

async function saveSession(session) {
  useSession.setState(session);
  await AsyncStorage.setItem(KEY, JSON.stringify(session));
}

async function wipeAccountData() {
  await Promise.allSettled([...cleanUps].map(async (cleanUp) => cleanUp()));
  await forgetServerData();
}

export async function restoreSession() {
  useSession.setState(await storedSession().catch(() => NOBODY));
}

export async function beginSession({ token, userId, email }) {
  const previous = useSession.getState().userId;
  if (previous && previous !== userId) await wipeAccountData();
  await writeToken(token);
  await saveSession({ status: 'signedIn', userId, email });
}

/** The server no longer accepts the token: back to Welcome, keeping the edits that still wait. */
export async function expireSession() {
  if (useSession.getState().status === 'signedOut') return;
  const { userId, email } = await storedSession();
  await saveSession({ status: 'signedOut', userId, email });
  await Promise.all([deleteToken(), forgetServerData()]);
}

/** Leaves nothing of the account on this phone. */
export async function endSession() {
  await saveSession(NOBODY);
  await wipeAccountData();
  await deleteToken();
}
