import { SECOND } from '#core/calendar-days.js';
import { tooOften } from '../../errors.js';
import { keyedHash } from '../../secrets.js';
import { countUse, deleteExpiredCounts, findCount } from './store.js';

/** Limits that hold across restarts and processes. A rule is `{name, limit, windowMs}`. */
export function createLimitsService({ db, clock, keys }) {
  // Hashed, so that no address of either kind is stored.
  const keyOf = (rule, who) => keyedHash(keys, `${rule.name}:${who}`);

  /** Refuses if the allowance is used up, and counts nothing. */
  async function check(executor, rule, who) {
    const now = clock.now();
    const used = await findCount(executor, keyOf(rule, who), now);
    if (used?.count >= rule.limit) throw tooOften(Math.ceil((used.expiresAt - now) / SECOND));
  }

  /** Counts one use, or refuses. In a transaction, a rollback gives the use back. */
  async function spend(executor, rule, who) {
    const now = clock.now();
    const use = { key: keyOf(rule, who), limit: rule.limit, now, expiresAt: now + rule.windowMs };
    if (await countUse(executor, use)) return;
    await check(executor, rule, who);
    throw tooOften();
  }

  return { check, spend, sweep: () => deleteExpiredCounts(db, clock.now()) };
}
