// A stand-in for Meta's Graph API, which enforces the documented limits of the calls we make.
import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';

const refusal = (code) => ({ error: { message: 'Refused', type: 'OAuthException', code } });
const parameterCount = (text) => text.match(/{{\d+}}/g)?.length ?? 0;

function isValidTemplate({ name, category, components, message_send_ttl_seconds: ttl }) {
  const body = components.find(({ type }) => type === 'BODY');
  const [button] = components.find(({ type }) => type === 'BUTTONS').buttons;
  return (
    /^[a-z0-9_]{1,512}$/.test(name) &&
    category === 'UTILITY' &&
    ttl >= 30 &&
    ttl <= 43_200 &&
    !/^{{|}}\W*$/.test(body.text) &&
    body.example.body_text[0].length === parameterCount(body.text) &&
    button.text.length <= 25 &&
    button.url.endsWith('{{1}}') &&
    button.example.length === 1
  );
}

/** Meta's error code for a message, or null if it would be accepted. */
function faultIn(message, { templates }) {
  if (
    message.messaging_product !== 'whatsapp' ||
    !(message.recipient || /^\+\d+$/.test(message.to))
  )
    return 100;
  if (message.type === 'interactive') {
    const { body, action } = message.interactive;
    return body.text.length > 1024 || action.parameters.display_text.length > 20 ? 131009 : null;
  }
  const { name, language, components } = message.template;
  const template = templates.find(
    (known) => known.name === name && known.language === language.code,
  );
  if (template?.status !== 'APPROVED') return 132001;
  return components[0].parameters.length === parameterCount(template.components[0].text)
    ? null
    : 132000;
}

export async function startGraphApi() {
  const app = Fastify();
  const accounts = new Map();

  app.decorateRequest('account', null);
  app.addHook('preHandler', async (request, reply) => {
    request.account = accounts.get(request.headers.authorization?.replace('Bearer ', ''));
    if (!request.account) return reply.code(401).send(refusal(190));
    const { wabaId, phoneNumberId, failing } = request.account;
    if (![wabaId, phoneNumberId].includes(request.params.id))
      return reply.code(400).send(refusal(100));
    const code = failing[request.routeOptions.url.replace('/:id/', '')];
    if (code) return reply.code(code === 'down' ? 503 : 400).send(refusal(code));
  });

  app.get('/:id/phone_numbers', async ({ account }) => ({
    data: [{ id: account.phoneNumberId, display_phone_number: '+44 20 7946 0999' }],
  }));
  app.post('/:id/subscribed_apps', async ({ account }) => ({
    success: (account.isSubscribed = true),
  }));
  app.get('/:id/message_templates', async ({ account, query }) => ({
    data: account.templates.filter(({ name }) => name === query.name),
  }));
  app.post('/:id/message_templates', async ({ account, body }, reply) => {
    if (!isValidTemplate(body)) return reply.code(400).send(refusal(100));
    account.templates.push({ ...body, status: 'PENDING' });
    return { id: randomUUID(), status: 'PENDING', category: body.category };
  });
  app.post('/:id/messages', async ({ account, body }, reply) => {
    const code = faultIn(body, account);
    if (code) return reply.code(400).send(refusal(code));
    const id = `wamid.${randomUUID()}`;
    account.sent.push({ id, ...body });
    return { messaging_product: 'whatsapp', messages: [{ id }] };
  });

  /** A Meta account. `failing` maps a path's last part to an error code, or to 'down'. */
  function addAccount() {
    const number = accounts.size;
    const credentials = {
      phoneNumberId: `100${number}`,
      wabaId: `200${number}`,
      accessToken: `token-${randomUUID()}`,
      appSecret: `secret-${randomUUID()}`,
    };
    const account = { ...credentials, credentials, templates: [], sent: [], failing: {} };
    accounts.set(account.accessToken, account);
    return account;
  }

  return {
    url: await app.listen({ port: 0, host: '127.0.0.1' }),
    addAccount,
    close: () => app.close(),
  };
}
