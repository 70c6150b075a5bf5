import * as z from 'zod';
import { idParams, line } from '#core/schemas/fields.js';
import { instant, NO_CONTENT, toInstant } from '../../http/responses.js';
import { jobResponse } from '../jobs/responses.js';

const lastJob = jobResponse.pick({
  addressText: true,
  placeId: true,
  lat: true,
  lng: true,
  approximate: true,
  unit: true,
  accessNotes: true,
  whatsappOptIn: true,
});

const customer = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  lastJob: lastJob.nullable(),
});

const erasureRequests = z.object({
  customers: z.array(customer.omit({ lastJob: true }).extend({ askedAt: instant })),
});

export async function ownerRoutes(app, { services: { customers } }) {
  app.get(
    '/customers',
    {
      schema: {
        summary: 'Find customers by name or phone',
        querystring: z.object({ q: line(200).default('') }),
        response: { 200: z.object({ customers: z.array(customer) }) },
      },
    },
    async ({ business, query }) => ({ customers: await customers.search(business, query.q) }),
  );

  app.get(
    '/erasure-requests',
    { schema: { summary: 'Customers who asked to be erased', response: { 200: erasureRequests } } },
    async ({ business }) => {
      const askers = await customers.erasureRequests(business);
      return {
        customers: askers.map((asker) => ({ ...asker, askedAt: toInstant(asker.erasureAskedAt) })),
      };
    },
  );

  function deletion(url, summary, remove) {
    app.delete(
      url,
      { schema: { summary, params: idParams, response: NO_CONTENT } },
      async ({ business, params }, reply) => {
        await remove(business, params.id);
        return reply.code(204).send();
      },
    );
  }

  deletion('/customers/:id', 'Erase a customer, with their jobs and photos', customers.erase);
  deletion(
    '/erasure-requests/:id',
    "Dismiss a customer's request to be erased",
    customers.dismissErasure,
  );
}
