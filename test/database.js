import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(sql) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** With TEST_DATABASE_URL set, a new PostgreSQL database as `{url, drop}`; otherwise null, for SQLite. */
export async function createTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) return null;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
