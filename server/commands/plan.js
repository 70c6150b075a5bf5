import { DAY } from '#core/calendar-days.js';
import { email } from '#core/schemas/account.js';
import { day } from '#core/schemas/fields.js';
import { openDatabase } from '../db/open.js';
import { OperatorError } from '../errors.js';
import { findUserByEmail } from '../features/auth/store.js';
import { findBusinessBy, updateBusiness } from '../features/business/store.js';

export async function run({ args: [typedEmail, typedPlan, lastDay], config }) {
  const plan = typedPlan.toLowerCase();
  if (plan !== 'free' && plan !== 'pro') throw new OperatorError('The plan must be free or pro.');
  if (lastDay && !day.safeParse(lastDay).success)
    throw new OperatorError('The last day must be like 2027-12-31.');

  const db = await openDatabase(config);
  try {
    const user = await findUserByEmail(db, email.safeParse(typedEmail).data ?? '');
    const business = user && (await findBusinessBy(db, 'ownerUserId', user.id));
    if (!business)
      throw new OperatorError(
        `No business here belongs to ${typedEmail}. Check the address and DATA_DIR.`,
      );
    const lapses = plan === 'pro' && lastDay;
    await updateBusiness(db, business.id, {
      plan,
      planExpiresAt: lapses ? Date.parse(lastDay) + DAY : null,
    });
    console.log(
      `${business.name} is on ${plan}${lapses ? ` until the end of ${lastDay}, UTC` : ''}.`,
    );
  } finally {
    await db.destroy();
  }
}
