import * as z from 'zod';
import { instant, toInstant } from '../../http/responses.js';

const planName = z.enum(['free', 'pro']);

const response = {
  200: z.object({
    plan: planName,
    expiresAt: instant.nullable(),
    tripsStarted: z.int(),
    limit: z.int().nullable(),
    canPurchase: z.boolean(),
  }),
};

const present = (plan) => ({ ...plan, expiresAt: toInstant(plan.expiresAt) });

export async function ownerRoutes(app, { services: { plan } }) {
  app.get(
    '/plan',
    { schema: { summary: "The plan, and this month's trips", response } },
    ({ business }) => plan.describe(business).then(present),
  );

  app.post(
    '/plan/purchase',
    {
      schema: {
        summary: 'Buy a plan, where billing is on',
        body: z.object({ plan: planName }),
        response,
      },
    },
    ({ business, body }) => plan.purchase(business, body.plan).then(present),
  );

  app.post(
    '/plan/restore',
    { schema: { summary: 'Restore a purchase', response } },
    ({ business }) => plan.restore(business).then(present),
  );
}
