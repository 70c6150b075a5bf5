import { mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { createInstallation } from '../../test/installation.js';
import { migrate, versionOf } from './migrate.js';
import { maintain, openDatabase, using } from './open.js';
import { transact } from './transact.js';

let config;

beforeEach(async () => {
  const installation = await createInstallation();
  config = installation.config;
  await mkdir(config.dataDir);
  return installation.remove;
});

test('processes that start together migrate once', async () => {
  const opened = await Promise.all(Array.from({ length: 3 }, () => openDatabase(config)));
  const versions = await Promise.all(opened.map((db) => using(db, versionOf)));
  expect(new Set(versions).size).toBe(1);
});

test('a migration that fails leaves the database as it was', () =>
  maintain(config, async (db) => {
    await migrate(db, '001-accounts');
    await sql`create table "usage" (taken integer)`.execute(db);
    await expect(migrate(db)).rejects.toThrow(/already exists/);
    expect(await versionOf(db)).toBe('001-accounts');
    expect((await db.introspection.getTables()).map(({ name }) => name)).not.toContain('jobs');
  }));

test('a database from a newer release is refused', async () => {
  await using(await openDatabase(config), (db) =>
    sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(db),
  );
  await expect(openDatabase(config)).rejects.toThrow(/written by a newer release/);
});

test.runIf(process.env.TEST_DATABASE_URL)('both sides of a deadlock succeed, once each', async () =>
  using(await openDatabase(config), async (db) => {
    await db
      .insertInto('rateCounts')
      .values(['a', 'b'].map((key) => ({ key, count: 0, expiresAt: 0 })))
      .execute();
    const add = (trx, key) =>
      sql`update "rateCounts" set count = count + 1 where key = ${key}`.execute(trx);
    const held = new Set();
    const effects = [];
    const addBoth = (one, other) =>
      transact(db, async (trx, afterCommit) => {
        afterCommit(() => effects.push(one));
        await add(trx, one);
        held.add(one);
        await expect.poll(() => held.size).toBe(2);
        await add(trx, other);
      });
    await Promise.all([addBoth('a', 'b'), addBoth('b', 'a')]);
    expect(await db.selectFrom('rateCounts').select('count').execute()).toEqual([
      { count: 2 },
      { count: 2 },
    ]);
    expect(effects.sort()).toEqual(['a', 'b']);
  }),
);
