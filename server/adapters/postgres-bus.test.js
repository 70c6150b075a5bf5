import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/database.js';
import { startProxy } from '../../test/tcp-proxy.js';
import { createLog } from '../log.js';
import { createPostgresBus } from './postgres-bus.js';

/** Two buses. Each keeps what it hears on `news`, and the first can be cut off. */
async function twoBuses() {
  const database = await createTestDatabase();
  const proxy = await startProxy(database.url);
  async function open(url) {
    const logged = [];
    const bus = await createPostgresBus(url, createLog({ write: (line) => logged.push(line) }));
    const end = { bus, logged, heard: [], resumes: 0 };
    bus.subscribe('news', (message) => end.heard.push(message));
    bus.onResume(() => (end.resumes += 1));
    return end;
  }
  const [near, far] = [await open(proxy.url), await open(database.url)];
  onTestFinished(async () => {
    await Promise.all([near.bus.close(), far.bus.close()]);
    proxy.close();
    await database.drop();
  });
  return { near, far, proxy };
}

describe.runIf(process.env.TEST_DATABASE_URL)('the bus on PostgreSQL', () => {
  test('each process hears a burst once and in order, equal messages included', async () => {
    const { near, far } = await twoBuses();
    const burst = [
      ...Array.from({ length: 500 }, (_, n) => ({ n, text: '水"\n'.repeat(n % 90) })),
      ...Array(4).fill({ text: 'x'.repeat(7000) }),
    ];
    burst.forEach((message) => near.bus.publish('news', message));
    expect(near.heard).toEqual(burst);
    await expect.poll(() => far.heard.length).toBe(burst.length);
    expect(far.heard).toEqual(burst);

    far.bus.publish('news', 'last');
    await expect.poll(() => near.heard.slice(burst.length)).toEqual(['last']);
    expect([near.resumes, far.resumes]).toEqual([0, 0]);
  });

  test('a message too large to carry makes the others catch up', async () => {
    const { near, far } = await twoBuses();
    for (const message of ['x'.repeat(9000), 'next']) near.bus.publish('news', message);
    await expect.poll(() => far).toMatchObject({ heard: ['next'], resumes: 1 });
  });

  test('after an outage both sides catch up, and messages flow again', async () => {
    const { near, far, proxy } = await twoBuses();
    proxy.cut();
    await expect.poll(() => near.logged.join()).toContain('lost its connection');
    near.bus.publish('news', 'lost');
    proxy.mend();
    await expect.poll(() => [near.resumes, far.resumes]).toEqual([1, 1]);
    near.bus.publish('news', 'back');
    await expect.poll(() => far.heard).toEqual(['back']);
  });

  test('closing sends what is waiting, and a listener that throws stops nothing', async () => {
    const { near, far } = await twoBuses();
    far.bus.subscribe('other', () => JSON.parse('{'));
    near.bus.publish('other', 1);
    near.bus.publish('news', 'goodbye');
    await near.bus.close();
    await expect.poll(() => far.heard).toEqual(['goodbye']);
  });
});
