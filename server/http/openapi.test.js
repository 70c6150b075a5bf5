import { readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { ok } from '../../test/client.js';
import { useServer } from '../../test/use-server.js';
import { catalogue } from '../i18n.js';

const server = useServer();
const page = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');
let api;

beforeAll(async () => {
  api = ok(await server.public.get('/openapi.json'));
});

test('the description has the schemas that the routes check with', () => {
  const start = api.paths['/trips/{id}'].put;
  expect(start.security).toEqual([{ session: [] }]);
  expect(start.requestBody.content['application/json'].schema.required).toEqual(['jobId']);
  expect(start.responses[200].content['application/json'].schema.properties).toHaveProperty('url');
  expect(api.paths['/t/{token}/state'].get.security).toEqual([]);
});

test('docs/api.md lists exactly the described routes', () => {
  const described = Object.entries(api.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, { summary, security }]) =>
        `| \`${method.toUpperCase()} ${path}\` | ${security.length ? 'Owner' : 'Public'} | ${summary} |`,
    ),
  );
  const rows = page.replace(/ +/g, ' ').match(/^\| `[A-Z]+ \/.*/gm);
  expect(rows.sort()).toEqual(described.sort());
});

test('docs/api.md lists every error code', () => {
  const codes = Object.keys(catalogue('en', 'errors').code);
  expect(codes.filter((code) => !page.includes(`\`${code}\``))).toEqual([]);
});
