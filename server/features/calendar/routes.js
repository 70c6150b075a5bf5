import * as z from 'zod';

const response = { 200: z.object({ url: z.string().nullable() }) };

export async function ownerRoutes(app, { services: { calendar } }) {
  const answer =
    (change) =>
    async ({ business }) => ({ url: await change(business) });

  app.get(
    '/calendar-feed',
    { schema: { summary: "The calendar feed's link", response } },
    answer(calendar.linkOf),
  );
  app.post(
    '/calendar-feed',
    { schema: { summary: 'Make a new link, revoking the old', response } },
    answer(calendar.renew),
  );
  app.delete(
    '/calendar-feed',
    { schema: { summary: 'Revoke the link', response } },
    answer(calendar.revoke),
  );
}

export async function publicRoutes(app, { services: { calendar } }) {
  const schema = {
    summary: 'The jobs, as iCalendar',
    params: z.object({ token: z.string().regex(/^[\w-]{32}$/) }),
  };

  app.get('/calendar/:token/jobs.ics', { schema }, async ({ params }, reply) => {
    const feed = await calendar.feed(params.token);
    return reply
      .type('text/calendar; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(feed);
  });
}
