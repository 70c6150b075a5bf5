import formbody from '@fastify/formbody';
import * as z from 'zod';
import { isolate } from '#core/format.js';
import { codeAttempt, codeRequest, deletionConfirmation } from '#core/schemas/account.js';
import { formSlug } from '#core/schemas/business.js';
import { phoneIn, required, typedPhone } from '#core/schemas/fields.js';
import { fieldErrors } from '#core/validation.js';
import { HttpError, orNotFound, parseOrRefuse } from '../../errors.js';
import { clientOf } from '../../http/client.js';
import { readerOf } from '../shared/render.js';

const querystring = z.object({ form: formSlug.catch('') });
const body = z.record(z.string(), z.string());

/** What is kept, and how to have it deleted. Plain forms, with no script. */
export async function publicRoutes(app, { config, pages, services }) {
  await app.register(formbody);

  app.addHook('preHandler', async (request) => {
    request.business = await services.business.bySlug(request.query.form);
  });

  const sendPage = ({ business, t, body: typed = {} }, reply, state) =>
    pages.send(reply, 'privacy', {
      business,
      title: t('privacy:title'),
      view: {
        typed,
        errors: {},
        usesGoogle: Boolean(config.googleMapsApiKey),
        named: { business: isolate(business?.name) },
        ...state,
      },
    });

  /** A form's route: `next` is the step after success; a refusal stays on `step`, beside `field` if it names none. */
  function addStep(path, summary, { step, next, field }, act) {
    app.post(
      `/privacy/${path}`,
      { schema: { summary, querystring, body } },
      async (request, reply) => {
        try {
          await act(request);
          return sendPage(request, reply, { step: next });
        } catch (error) {
          if (!(error instanceof HttpError)) throw error;
          const errors = error.issues
            ? fieldErrors(error.issues, request.t)
            : { [field]: request.t(`errors:code.${error.code}`) };
          return sendPage(request, reply.code(error.statusCode), { step, errors });
        }
      },
    );
  }

  app.get('/privacy', { schema: { summary: 'The privacy page', querystring } }, sendPage);

  addStep(
    'erase',
    'A customer asks to be erased',
    { next: 'asked', field: 'phone' },
    async (request) => {
      const business = orNotFound(request.business);
      const { phone } = parseOrRefuse(
        z.object({ phone: phoneIn(business.country, required(typedPhone)) }),
        request.body,
      );
      await services.customers.askForErasure(business, phone, clientOf(request));
    },
  );

  addStep(
    'code',
    'An owner asks for a code, to delete their account',
    { next: 'confirm', field: 'email' },
    (request) => {
      const { email } = parseOrRefuse(codeRequest, request.body);
      return services.auth.requestCode({
        email,
        language: readerOf(request, request.business).language,
        client: clientOf(request),
      });
    },
  );

  addStep(
    'delete',
    'An owner deletes their account',
    { step: 'confirm', next: 'deleted', field: 'code' },
    async (request) => {
      const attempt = parseOrRefuse(codeAttempt.extend(deletionConfirmation.shape), request.body);
      const { session, business } = await services.auth.ownerOf(
        (await services.auth.verifyCode(attempt)).token,
      );
      await services.account.remove(session.userId, business);
    },
  );
}
