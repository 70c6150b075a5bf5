import { deletionConfirmation } from '#core/schemas/account.js';
import { NO_CONTENT } from '../../http/responses.js';

const schema = {
  summary: 'Delete the account and all its data',
  body: deletionConfirmation,
  response: NO_CONTENT,
};

export async function ownerRoutes(app, { services: { account } }) {
  app.delete(
    '/account',
    { config: { beforeSetup: true }, schema },
    async ({ userId, business }, reply) => {
      await account.remove(userId, business);
      return reply.code(204).send();
    },
  );
}
