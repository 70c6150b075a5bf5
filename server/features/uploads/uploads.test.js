import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MINUTE } from '#core/calendar-days.js';
import { book, makeCutPhoto, makePhoto } from '../../../test/booking.js';
import { useServer } from '../../../test/use-server.js';

const server = useServer();
const waiting = () => readdir(join(server.dataDir, 'uploads'));

test('neither an accepted nor a refused upload is kept', async () => {
  const { business } = await server.newOwner();
  const send = async (photo) => (await book(server, business, { photos: [await photo] })).status;
  expect([await send(makePhoto('a.jpg')), await send(makeCutPhoto('b.jpg'))]).toEqual([201, 422]);
  expect(await waiting()).toEqual([]);
});

test('what a killed server left behind is removed once no request can be using it', async () => {
  const folder = join(server.dataDir, 'uploads', `${server.clock.now()}-abcdef`);
  await mkdir(folder);
  await writeFile(join(folder, '0'), 'photo');
  server.clock.advance(30 * MINUTE);
  await server.sweep();
  expect(await waiting()).toHaveLength(1);
  server.clock.advance(31 * MINUTE);
  await server.sweep();
  expect(await waiting()).toEqual([]);
});
