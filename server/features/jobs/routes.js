import * as z from 'zod';
import { addDays } from '#core/calendar-days.js';
import { STATUSES } from '#core/job-status.js';
import { day, idParams, line, uuid } from '#core/schemas/fields.js';
import { dayOrder, jobAction, jobChanges, jobInput } from '#core/schemas/job.js';
import { NO_CONTENT } from '../../http/responses.js';
import { calendarResponse, jobList, jobResponse, todayResponse } from './responses.js';

const MAX_CALENDAR_DAYS = 400;

const jobFilter = z
  .object({ date: day, status: z.enum(STATUSES), customerId: uuid, q: line(200) })
  .partial();

const dayRange = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => to <= addDays(from, MAX_CALENDAR_DAYS), {
    path: ['to'],
    when: ({ issues }) => issues.length === 0,
  });

const headers = z.looseObject({ 'idempotency-key': uuid.optional() });

const writerOf = (request) => ({
  business: request.business,
  writeId: request.headers['idempotency-key'],
});

export async function ownerRoutes(app, { services: { jobs, agenda } }) {
  app.get(
    '/jobs',
    {
      schema: {
        summary: 'Jobs of a day, a status, a customer or a search',
        querystring: jobFilter,
        response: { 200: jobList },
      },
    },
    async ({ business, query }) => ({ jobs: await agenda.list(business, query) }),
  );

  app.get(
    '/today',
    { schema: { summary: 'All that Today shows', response: { 200: todayResponse } } },
    ({ business }) => agenda.today(business),
  );

  app.get(
    '/calendar',
    {
      schema: {
        summary: 'The load of each day in a range',
        querystring: dayRange,
        response: { 200: calendarResponse },
      },
    },
    async ({ business, query }) => ({ days: await agenda.calendar(business, query) }),
  );

  app.get(
    '/jobs/:id',
    { schema: { summary: 'One job', params: idParams, response: { 200: jobResponse } } },
    ({ business, params }) => agenda.job(business, params.id),
  );

  /** A route that changes one job and answers with it. */
  function changeJob(method, url, summary, body, change) {
    app.route({
      method,
      url,
      schema: { summary, params: idParams, headers, body, response: { 200: jobResponse } },
      async handler(request) {
        await change(writerOf(request), request.params.id, request.body);
        return agenda.job(request.business, request.params.id);
      },
    });
  }

  changeJob('PUT', '/jobs/:id', 'Add or replace a job', jobInput, (writer, id, body) =>
    jobs.edit(writer, id, body, { mayCreate: true }),
  );
  changeJob('PATCH', '/jobs/:id', 'Change some fields of a job', jobChanges, (writer, id, body) =>
    jobs.edit(writer, id, body, { mayCreate: false }),
  );
  changeJob('POST', '/jobs/:id/actions', "Move a job's status on", jobAction, (writer, id, body) =>
    jobs.act(writer, id, body.action),
  );

  app.delete(
    '/jobs/:id',
    {
      schema: {
        summary: 'Delete a job. Gives it, or nothing on a repeat',
        params: idParams,
        headers,
        response: { 200: jobResponse, ...NO_CONTENT },
      },
    },
    async (request, reply) =>
      (await jobs.remove(writerOf(request), request.params.id)) ?? reply.code(204).send(),
  );

  app.put(
    '/days/:date/order',
    {
      schema: {
        summary: "Order a day's jobs",
        params: z.object({ date: day }),
        headers,
        body: dayOrder,
        response: { 200: jobList },
      },
    },
    async (request) => {
      await jobs.reorder(writerOf(request), request.params.date, request.body.jobIds);
      return { jobs: await agenda.list(request.business, request.params) };
    },
  );
}
