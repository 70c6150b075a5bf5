import { readFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { createInstallation } from '../test/installation.js';
import { readConfig, SETTING_NAMES } from './config.js';

const installation = await createInstallation({ onSqlite: true });
afterAll(installation.remove);

test('each wrong setting is named', () => {
  const env = { PORT: '70000', PUBLIC_URL: 'https://example.com/x', TRUST_PROXY: 'all' };
  expect(() => readConfig(env)).toThrow(/^PORT must.*\nPUBLIC_URL must.*\nTRUST_PROXY must/);
});

test('docs/settings.md describes every setting', async () => {
  const page = await readFile(new URL('../docs/settings.md', import.meta.url), 'utf8');
  expect(SETTING_NAMES.filter((name) => !page.includes(`| \`${name}\``))).toEqual([]);
});

test('a wrong command gets the usage', async () => {
  expect(await installation.run(['backup'])).toEqual({
    status: 1,
    output: expect.stringMatching(/^Usage/),
  });
});

test('the server explains a port or a database that it cannot use, and stops cleanly', async () => {
  const server = await installation.serve();
  const { port } = new URL(server.url);
  expect(await installation.run(['serve'], { PORT: port })).toEqual({
    status: 1,
    output: expect.stringMatching(/^Cannot listen on .*EADDRINUSE.*\n$/),
  });
  expect(await server.stop()).toBe(0);

  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${port}/tracker`;
  const { status, output } = await installation.run(['serve'], { DATABASE_URL });
  expect([status, output]).toEqual([
    1,
    expect.stringMatching(/^The database of DATABASE_URL.*\n$/),
  ]);
  expect(output).not.toContain('hunter2');
});
