import { currentPlan, tripLimit } from '#core/plans.js';
import { HttpError } from '../../errors.js';

export function createPlanService({ clock, adapters: { billing }, services }) {
  async function describe(business) {
    const plan = currentPlan(business, clock.now());
    return {
      plan,
      expiresAt: plan === 'pro' ? business.planExpiresAt : null,
      tripsStarted: await services.trips.startedThisMonth(business),
      limit: tripLimit(plan),
      canPurchase: Boolean(billing),
    };
  }

  /** Only the billing adapter's word changes a plan, never the client's. */
  async function settle(business, ask) {
    if (!billing) throw new HttpError(403, 'billing_unavailable');
    const { plan, expiresAt } = await ask();
    return describe(
      await services.business.update(business.id, { plan, planExpiresAt: expiresAt }),
    );
  }

  return {
    describe,
    purchase: (business, plan) =>
      settle(business, () => billing.purchase({ business, plan, now: clock.now() })),
    restore: (business) => settle(business, () => billing.restore({ business })),
  };
}
