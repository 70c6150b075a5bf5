import * as z from 'zod';
import { line } from '#core/schemas/fields.js';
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
}
