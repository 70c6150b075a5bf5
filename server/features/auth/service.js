import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '#core/calendar-days.js';
import { issueAt } from '#core/validation.js';
import { transact } from '../../db/transact.js';
import { invalid, unavailable } from '../../errors.js';
import { translator } from '../../i18n.js';
import { hashToken, isSameSecret, keyedHash, randomToken } from '../../secrets.js';
import { toBusiness } from '../business/store.js';
import * as store from './store.js';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const SESSION_IDLE_MS = 90 * DAY;

const CODES_PER_CLIENT = { name: 'codes by client', limit: 100, windowMs: HOUR };
const CODES_PER_EMAIL = [
  { name: 'codes by email', limit: 5, windowMs: 15 * MINUTE },
  { name: 'daily codes by email', limit: 20, windowMs: DAY },
];

const wrongCode = () => invalid([issueAt('code', 'wrongCode')], 'wrong_code');

export function createAuthService({ db, clock, keys, adapters, services }) {
  const hashesOf = (email, code) => ({
    emailHash: keyedHash(keys, email),
    codeHash: keyedHash(keys, `${email} ${code}`),
  });

  /** Does the same for every address, so that it does not reveal who has an account. */
  async function requestCode({ email, language, client }) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await transact(db, async (trx) => {
      await services.limits.spend(trx, CODES_PER_CLIENT, client);
      for (const rule of CODES_PER_EMAIL) await services.limits.spend(trx, rule, email);
      await store.saveCode(trx, {
        ...hashesOf(email, code),
        tries: 0,
        expiresAt: clock.now() + CODE_MINUTES * MINUTE,
      });
    });

    const t = translator(language);
    await adapters.mail
      .send({
        to: email,
        subject: t('email:signIn.subject', { code }),
        text: t('email:signIn.body', { code }),
      })
      .catch((error) => {
        throw unavailable('mail_failed', error);
      });
  }

  async function verifyCode({ email, code }) {
    const now = clock.now();
    const hashes = hashesOf(email, code);
    const stored = await store.countTry(db, {
      emailHash: hashes.emailHash,
      maxTries: MAX_TRIES,
      now,
    });
    if (!stored || !isSameSecret(stored.codeHash, hashes.codeHash)) throw wrongCode();

    const token = randomToken();
    await transact(db, async (trx) => {
      if (!(await store.useCode(trx, hashes))) throw wrongCode();
      const user = await store.findOrAddUser(trx, email, now);
      await store.addSession(trx, {
        id: hashToken(token),
        userId: user.id,
        expiresAt: now + SESSION_IDLE_MS,
      });
    });
    const { session, business } = await ownerOf(token);
    return { token, userId: session.userId, hasBusiness: Boolean(business) };
  }

  /** `{session:{id, userId}, business|null}`, or null for a token that is not signed in. */
  async function ownerOf(token) {
    const now = clock.now();
    const id = hashToken(token);
    const found = await store.findSessionWithBusiness(db, id, now);
    if (!found) return null;
    const { userId, expiresAt, ...businessRow } = found;
    // Renewed at most daily, so that reads stay reads.
    if (expiresAt < now + SESSION_IDLE_MS - DAY)
      await store.extendSession(db, id, now + SESSION_IDLE_MS);
    return { session: { id, userId }, business: businessRow.id ? toBusiness(businessRow) : null };
  }

  /** With no `sessionId`, signs the user out everywhere. */
  async function signOut(userId, sessionId = null) {
    await store.deleteSessions(db, userId, sessionId);
    adapters.bus.publish(`user:${userId}`, { type: 'signedOut', sessionId });
  }

  const emailOf = async (userId) => (await store.findUser(db, userId))?.email;

  return {
    requestCode,
    verifyCode,
    ownerOf,
    signOut,
    emailOf,
    emailUser: async (userId, message) =>
      adapters.mail.send({ to: await emailOf(userId), ...message }),
    sweep: () => store.deleteExpired(db, clock.now()),
  };
}
