import * as z from 'zod';
import { MAX_PHOTOS } from '#core/job-limits.js';
import { formSlug } from '#core/schemas/business.js';
import { phoneIn, typedPhone } from '#core/schemas/fields.js';
import { fieldErrors } from '#core/validation.js';
import { HttpError, orNotFound, parseOrRefuse } from '../../errors.js';
import { clientOf } from '../../http/client.js';
import { NO_CONTENT } from '../../http/responses.js';
import { readerOf } from '../shared/render.js';
import { blankAnswers, readAnswers } from './answers.js';
import { sendForm } from './view.js';

const params = z.object({ slug: formSlug.catch('') });
const querystring = z.object({ phone: z.string().max(40).catch(''), via: z.string().catch('') });

const wantsHtml = (request) => request.headers.accept?.includes('text/html');

export async function publicRoutes(app, context) {
  const { services, pages, adapters } = context;

  const sendGone = (reply) =>
    pages.sendError(
      reply.code(404),
      reply.request.t('form:goneTitle'),
      reply.request.t('form:goneBody'),
    );

  /** Without script, a refusal is the form again, with its answers and the addresses to pick from. */
  async function sendRefusal(reply, business, answers, error) {
    const { t } = readerOf(reply.request, business);
    const suggestions = await adapters.geo.places.suggest(answers.address.slice(0, 200), {
      near: business.homeArea,
    });
    const errors = { ...fieldErrors(error.issues ?? [], t), form: t(`errors:code.${error.code}`) };
    return sendForm(context, reply.code(error.statusCode), business, {
      answers,
      errors,
      suggestions,
    });
  }

  app.get(
    '/f/:slug',
    { schema: { summary: 'The order form', params, querystring } },
    async (request, reply) => {
      const business = await services.business.bySlug(request.params.slug);
      return business
        ? sendForm(context, reply, business, { answers: blankAnswers(request.query) })
        : sendGone(reply);
    },
  );

  app.post(
    '/f/:slug/phone',
    {
      schema: {
        summary: "Check that a phone can be read in the business's country",
        params,
        body: z.object({ phone: typedPhone }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      request.business = orNotFound(await services.business.bySlug(request.params.slug));
      parseOrRefuse(z.object({ phone: phoneIn(request.business.country) }), request.body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/f/:slug',
    {
      config: { rateLimit: { max: 120 } },
      schema: { summary: 'Send a request, as multipart', params, querystring },
    },
    async (request, reply) => {
      const business = await services.business.bySlug(request.params.slug);
      if (!business && wantsHtml(request)) return sendGone(reply);
      // From here, errors fall back to the business's language.
      request.business = orNotFound(business);

      const fields = new URLSearchParams();
      try {
        const id = await services.uploads.receive(
          request,
          { field: 'photos', maxFiles: MAX_PHOTOS, fields },
          async (uploads) => {
            const answers = readAnswers(fields, request.query);
            const { language } = readerOf(request, business);
            await services.intake.submit(business, {
              answers,
              uploads,
              language,
              client: clientOf(request),
            });
            return answers.id;
          },
        );
        reply.code(201);
        return wantsHtml(request) ? sendForm(context, reply, business, { isSent: true }) : { id };
      } catch (error) {
        if (!wantsHtml(request) || !(error instanceof HttpError)) throw error;
        return sendRefusal(reply, business, readAnswers(fields, request.query), error);
      }
    },
  );
}
