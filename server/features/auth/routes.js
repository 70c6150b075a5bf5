import * as z from 'zod';
import { codeAttempt, codeRequest } from '#core/schemas/account.js';
import { clientOf } from '../../http/client.js';
import { NO_CONTENT } from '../../http/responses.js';
import { languageOf } from '../../i18n.js';

const signedIn = z.object({ token: z.string(), userId: z.string(), hasBusiness: z.boolean() });

export async function publicRoutes(app, { services: { auth } }) {
  app.post(
    '/auth/request-code',
    {
      schema: {
        summary: 'Email a sign-in code',
        body: codeRequest,
        response: { 200: z.object({}) },
      },
    },
    async (request) => {
      const { email, language = languageOf(request) } = request.body;
      await auth.requestCode({ email, language, client: clientOf(request) });
      return {};
    },
  );

  app.post(
    '/auth/verify-code',
    {
      schema: {
        summary: 'Trade the code for a session token',
        body: codeAttempt,
        response: { 200: signedIn },
      },
    },
    (request) => auth.verifyCode(request.body),
  );
}

export async function ownerRoutes(app, { services: { auth, trips } }) {
  const config = { beforeSetup: true };

  app.get(
    '/me',
    {
      config,
      schema: {
        summary: 'Who is signed in',
        response: { 200: z.object({ userId: z.string(), email: z.string() }) },
      },
    },
    async ({ userId }) => ({ userId, email: await auth.emailOf(userId) }),
  );

  app.post(
    '/auth/sign-out',
    {
      config,
      schema: {
        summary: 'Revoke this session, or all',
        body: z.object({ everywhere: z.boolean().optional() }),
        response: NO_CONTENT,
      },
    },
    async ({ session, business, body }, reply) => {
      const sessionId = body.everywhere ? null : session.id;
      if (business) await trips.endForSignOut(business.id, sessionId);
      await auth.signOut(session.userId, sessionId);
      return reply.code(204).send();
    },
  );
}
