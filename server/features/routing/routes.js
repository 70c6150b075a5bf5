import * as z from 'zod';
import { point } from '#core/schemas/fields.js';

// A day of 60 jobs, and where it starts.
const MOST_POINTS = 61;

const seconds = z.int().nonnegative();

export async function ownerRoutes(app, { services: { routing } }) {
  app.post(
    '/eta',
    {
      schema: {
        summary: 'The drive time between two points',
        body: z.object({ from: point, to: point }),
        response: { 200: z.object({ etaSeconds: seconds }) },
      },
    },
    async ({ body }) => ({ etaSeconds: await routing.etaSeconds(body.from, body.to) }),
  );

  app.post(
    '/drive-times',
    {
      schema: {
        summary: 'The drive time from each point to each other; null where there is no route',
        body: z.object({ points: z.array(point).max(MOST_POINTS) }),
        response: { 200: z.object({ seconds: z.array(z.array(seconds.nullable())) }) },
      },
    },
    async ({ business, body }) => ({ seconds: await routing.driveTimes(business, body.points) }),
  );
}
