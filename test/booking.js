import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { offeredDays } from '#core/schemas/request.js';
import { fromAnotherClient } from './client.js';

/** A plain photo, as `{name, buffer, mimeType}`: the shape that Playwright's file inputs take too. */
export const makePhoto = async (
  name,
  { width = 900, height = 600, background = '#3B82F6' } = {},
) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer(),
});

/** A JPEG that lacks its second half. Noise keeps its header a small part of it. */
export async function makeCutPhoto(name) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const whole = await sharp({ create: { width: 800, height: 800, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer: whole.subarray(0, whole.length / 2) };
}

/** Posts the order form with valid answers, but for `answers`. Each call is a new client unless `headers` say otherwise. */
export async function book(
  server,
  business,
  { photos = [], ...answers } = {},
  headers = fromAnotherClient(),
) {
  const [place] = await server.adapters.geo.places.sample(1, 7);
  const fields = {
    id: randomUUID(),
    name: 'Teo Brandt',
    phone: '+12025550143',
    placeId: place.placeId,
    request: 'The boiler makes a banging noise',
    preferredDays: offeredDays(business, server.clock.now()).slice(1, 3),
    ...answers,
  };
  const body = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) body.append(name, value);
  }
  for (const { name, buffer, mimeType } of photos)
    body.append('photos', new Blob([buffer], { type: mimeType }), name);
  return {
    id: fields.id,
    ...(await server.public.post(`/f/${business.formSlug}`, body, {
      accept: 'application/json',
      ...headers,
    })),
  };
}

/** Fills the English form in a browser, as a customer would. `days` are plain dates. */
export async function fillForm(
  page,
  {
    name = 'Teo Brandt',
    phone = '020 7946 0123',
    address = '12a tansy',
    request = 'The boiler makes a banging noise',
    days,
    photos = [],
  },
) {
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('combobox', { name: 'Address' }).fill(address);
  await page.getByRole('option').first().click();
  await page.getByLabel('What do you need?').fill(request);
  for (const day of days) await page.locator(`[name=preferredDays][value="${day}"]`).check();
  if (photos.length) await page.getByLabel('Photos').setInputFiles(photos);
}

export async function sendForm(page) {
  await page.locator('#send').click();
  await page.getByRole('heading', { name: 'Thank you' }).waitFor();
}
