import * as z from 'zod';
import { currentPlan } from '#core/plans.js';
import { businessChanges } from '#core/schemas/business.js';
import { idParams } from '#core/schemas/fields.js';
import { issueAt } from '#core/validation.js';
import { invalid } from '../../errors.js';
import { FOR_A_YEAR, instant, toInstant } from '../../http/responses.js';

const text = z.string();

const response = {
  200: z.object({
    id: text,
    name: text,
    trade: text.nullable(),
    logoUrl: text.nullable(),
    primaryColor: text,
    accentColor: text,
    language: text,
    timeZone: text,
    country: text.nullable(),
    phone: text.nullable(),
    homeArea: z.object({ text, lat: z.number(), lng: z.number() }).nullable(),
    formSlug: text,
    formUrl: text,
    formIntro: text,
    formButtonLabel: text,
    formHint: text,
    formDaysAhead: z.int(),
    linkChannel: text,
    emailAlerts: z.boolean(),
    plan: z.enum(['free', 'pro']),
    planExpiresAt: instant.nullable(),
    createdAt: instant,
  }),
};

export async function ownerRoutes(app, { services, links, clock }) {
  const present = (business) => ({
    ...business,
    formUrl: links.form(business),
    plan: currentPlan(business, clock.now()),
    planExpiresAt: toInstant(business.planExpiresAt),
    createdAt: toInstant(business.createdAt),
  });

  app.get('/business', { schema: { summary: 'The business', response } }, async ({ business }) =>
    present(business),
  );

  app.put(
    '/business',
    {
      config: { beforeSetup: true },
      schema: { summary: 'Set up or change the business', body: businessChanges, response },
    },
    async ({ userId, business, body }) =>
      present(await services.business.save(userId, business, body)),
  );

  app.put(
    '/business/logo',
    { schema: { summary: 'Upload the logo, as the multipart field `logo`', response } },
    (request) =>
      services.uploads.receive(request, { field: 'logo', maxFiles: 1 }, async ([logo]) => {
        if (!logo) throw invalid([issueAt('logo', 'required')]);
        return present(await services.business.setLogo(request.business, logo));
      }),
  );

  app.delete(
    '/business/logo',
    { schema: { summary: 'Remove the logo', response } },
    async ({ business }) => present(await services.business.setLogo(business, null)),
  );
}

export async function publicRoutes(app, { services }) {
  app.get(
    '/logos/:id',
    { schema: { summary: "A business's logo", params: idParams } },
    async ({ params }, reply) => {
      const logo = await services.business.readLogo(params.id);
      return reply.type('image/png').header('cache-control', FOR_A_YEAR).send(logo);
    },
  );
}
