import { readFileSync } from 'node:fs';
import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

const refusal = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .describe('A refusal, in the language of Accept-Language');

const NOT_JSON = { 200: z.undefined().describe('Not JSON: see the summary') };

async function describeApi(routes) {
  const { default: swagger } = await import('@fastify/swagger');
  const { name, version, description } = JSON.parse(
    readFileSync(new URL('../../package.json', import.meta.url)),
  );
  // A copy of the routes that never serves, so that the real app pays nothing for being described.
  const copy = Fastify({ exposeHeadRoutes: false });
  copy.setValidatorCompiler(() => () => true).setSerializerCompiler(() => String);
  await copy.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: name, version, description },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  for (const { method, url, schema, needsSession } of routes) {
    if (!schema?.summary) continue;
    const security = needsSession ? [{ session: [] }] : [];
    const response = { ...(schema.response ?? NOT_JSON), default: refusal };
    copy.route({ method, url, schema: { ...schema, security, response }, handler() {} });
  }
  await copy.ready();
  return JSON.stringify(copy.swagger());
}

/** The description of every route that has a summary, made when it is first asked for. */
export async function openApiRoutes(app) {
  let described;
  app.get('/openapi.json', async (request, reply) =>
    reply.type('application/json').send(await (described ??= describeApi(app.routeList))),
  );
}
