import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, openSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { book, makePhoto } from './booking.js';
import { ok } from './client.js';
import { useServer } from './use-server.js';

const server = useServer({ onDisk: true });
const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };

test.skipIf(process.env.TEST_DATABASE_URL)(
  'with the database full a write is refused whole, reads go on, and its retry works later',
  async () => {
    const owner = await server.newOwner();
    const job = await owner.addJob();
    const key = { 'idempotency-key': randomUUID() };
    const edit = () => owner.patch(`/jobs/${job.id}`, { notes: '🔧'.repeat(5000) }, key);
    // SQLite reports this limit exactly as it does a full disk.
    await sql`pragma max_page_count = 1`.execute(server.db);
    expect(await edit()).toMatchObject(UNAVAILABLE);
    expect(server.logLines.at(-1)).toContain('disk is full');
    expect(ok(await owner.get(`/jobs/${job.id}`))).toEqual(job);

    await sql`pragma max_page_count = 1000000`.execute(server.db);
    expect(ok(await edit()).notes).toHaveLength(10_000);
  },
);

test('a request whose photo cannot be stored is refused whole, and its retry works later', async () => {
  const owner = await server.newOwner();
  const answers = { id: randomUUID(), photos: [await makePhoto('leak.jpg')] };
  const inTheWay = join(server.dataDir, 'files');
  await writeFile(inTheWay, '');
  expect(await book(server, owner.business, answers)).toMatchObject(UNAVAILABLE);
  expect((await owner.get(`/jobs/${answers.id}`)).status).toBe(404);

  await rm(inTheWay);
  ok(await book(server, owner.business, answers));
  expect(ok(await owner.get(`/jobs/${answers.id}`)).photos).toHaveLength(1);
});

test.runIf(existsSync('/dev/full'))('a log that cannot be written stops nothing', () => {
  const script = `
    import { createLog } from '${new URL('../server/log.js', import.meta.url)}';
    const log = createLog();
    for (let count = 0; count < 20_000; count += 1) log.info('x'.repeat(100));`;
  const stdio = ['ignore', openSync('/dev/full', 'w'), 'pipe'];
  expect(() =>
    execFileSync(process.execPath, ['--input-type=module', '-e', script], { stdio }),
  ).not.toThrow();
});
