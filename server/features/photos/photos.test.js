import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_PHOTO_BYTES } from '#core/job-limits.js';
import { book, makeCutPhoto, makePhoto } from '../../../test/booking.js';
import { ok } from '../../../test/client.js';
import { sharedFile } from '../../../test/shared-data.js';
import { useServer } from '../../../test/use-server.js';

const server = useServer();
const realPhotos = sharedFile('photos');

/** Books with one photo, and gives it as the owner then gets it. */
async function stored(buffer) {
  const owner = await server.newOwner();
  const booking = await book(server, owner.business, {
    photos: [{ name: 'photo.txt', buffer, mimeType: 'text/plain' }],
  });
  const [photo] = ok(await owner.get(`/jobs/${ok(booking).id}`)).photos;
  const image = sharp((await owner.get(photo.url)).bytes);
  return { owner, photo, image, metadata: await image.metadata() };
}

async function refusal(photos) {
  const owner = await server.newOwner();
  const { status, body } = await book(server, owner.business, { photos });
  expect(ok(await owner.get('/jobs?status=new')).jobs).toEqual([]);
  return [status, body.error.fields.photos];
}

test('field case 18: a sideways JPEG comes out upright, at 1600 px, without EXIF', async () => {
  const { buffer } = await makePhoto('big.jpg', { width: 4032, height: 3024 });
  const tagged = await sharp(buffer)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  const { photo, metadata } = await stored(tagged);
  expect([photo.width, photo.height, metadata.width, metadata.format, metadata.exif]).toEqual([
    1200,
    1600,
    1200,
    'jpeg',
    undefined,
  ]);
});

test('field case 18: a truncated JPEG is refused by name', async () => {
  const cut = await makeCutPhoto('Küche.jpg');
  expect(await refusal([await makePhoto('fine.jpg'), cut])).toEqual([
    422,
    expect.stringMatching(/^Küche\.jpg could not be read/),
  ]);
});

test('a sixth, an oversized and a vast photo are each refused by name', async () => {
  const six = await Promise.all([1, 2, 3, 4, 5, 6].map((number) => makePhoto(`${number}.jpg`)));
  expect(await refusal(six)).toEqual([422, '6.jpg was not added. The limit is 5 photos.']);
  expect(await refusal([{ name: 'huge.jpg', buffer: Buffer.alloc(MAX_PHOTO_BYTES * 2) }])).toEqual([
    413,
    'huge.jpg is larger than 10 MB.',
  ]);
  const vast = await makePhoto('vast.jpg', { width: 9000, height: 8000 });
  expect(await refusal([vast])).toEqual([422, 'vast.jpg has more than 64 megapixels.']);
});

test('a photo of exactly 10 MB is accepted, and only its owner can fetch it', async () => {
  const { owner, photo } = await stored(
    Buffer.concat([(await makePhoto('a.jpg')).buffer], MAX_PHOTO_BYTES),
  );
  const askers = [owner, await server.newOwner(), server.public];
  expect(
    (await Promise.all(askers.map((asker) => asker.get(photo.thumbUrl)))).map(
      ({ status }) => status,
    ),
  ).toEqual([200, 404, 401]);
});

describe.skipIf(!realPhotos)('real photos', () => {
  const storedFile = async (name) => stored(await readFile(`${realPhotos}/${name}`));
  const tiny = ({ image }) => image.resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();

  test.each([
    'iphone11pro.heic',
    'iphone8-gps.heic',
    'iphone4-gps.jpg',
    'cmyk.jpg',
    'alpha-8bit.png',
    'alpha-16bit.png',
  ])('field case 18: %s becomes a viewable JPEG without EXIF', async (name) => {
    const { image, metadata } = await storedFile(name);
    expect([metadata.format, metadata.space, metadata.exif]).toEqual(['jpeg', 'srgb', undefined]);
    expect(Math.max(metadata.width, metadata.height)).toBeLessThanOrEqual(1600);
    expect((await image.stats()).entropy).toBeGreaterThan(1);
  });

  test.each([2, 3, 5, 6, 8])('orientation %i is turned upright', async (orientation) => {
    const [upright, turned] = [
      await tiny(await storedFile('orientation-1.jpg')),
      await tiny(await storedFile(`orientation-${orientation}.jpg`)),
    ];
    expect(
      Math.max(...upright.map((shade, index) => Math.abs(shade - turned[index]))),
    ).toBeLessThan(25);
  });

  test('a truncated HEIC is refused by name', async () => {
    const buffer = (await readFile(`${realPhotos}/iphone8-gps.heic`)).subarray(0, 400_000);
    expect(await refusal([{ name: 'cut.heic', buffer }])).toEqual([
      422,
      expect.stringMatching(/^cut\.heic could not be read/),
    ]);
  });
});
