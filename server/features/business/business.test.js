import sharp from 'sharp';
import { expect, test } from 'vitest';
import { makePhoto } from '../../../test/booking.js';
import { ok } from '../../../test/client.js';
import { useServer } from '../../../test/use-server.js';

const server = useServer();

function logoForm(buffer, name = 'logo.jpg') {
  const form = new FormData();
  form.append('logo', new Blob([buffer]), name);
  return form;
}

test('a new account has no business until it is named', async () => {
  const owner = await server.signIn();
  expect((await owner.get('/today')).body.error.code).toBe('no_business');
  expect((await owner.put('/business', { trade: 'Plumber' })).body.error.fields).toEqual({
    name: 'Fill this in.',
  });
  expect(ok(await owner.put('/business', { name: ' Müller  & Söhne ' }))).toMatchObject({
    name: 'Müller & Söhne',
    plan: 'free',
    formDaysAhead: 14,
    formSlug: expect.stringMatching(/^muller-sohne-\w{8}$/),
  });
});

test('changes are read as typed, keep other fields, and cannot set the plan', async () => {
  const owner = await server.newOwner({ trade: 'Plumber' });
  const changes = {
    name: 'Marlow & Co',
    primaryColor: ' 0af',
    phone: '020 7946 0123',
    plan: 'pro',
    formSlug: 'mine',
  };
  expect(ok(await owner.put('/business', changes))).toMatchObject({
    trade: 'Plumber',
    primaryColor: '#00AAFF',
    phone: '+442079460123',
    plan: 'free',
    formSlug: owner.business.formSlug,
  });
});

test('each wrong field gets its own message', async () => {
  const owner = await server.newOwner();
  const { status, body } = await owner.put('/business', {
    name: 'x'.repeat(61),
    accentColor: 'red',
    timeZone: 'Mars/Base',
    formDaysAhead: 31,
  });
  expect([status, body.error.fields]).toEqual([
    422,
    {
      name: 'Too long. The limit is 60 characters.',
      accentColor: 'Enter a colour like #1D4ED8.',
      timeZone: 'Choose a time zone from the list.',
      formDaysAhead: 'Enter 30 or less.',
    },
  ]);
});

test('a logo is shrunk and public, and a new one replaces it', async () => {
  const owner = await server.newOwner();
  const upload = async () =>
    ok(await owner.put('/business/logo', logoForm((await makePhoto('logo.jpg')).buffer))).logoUrl;
  const first = await upload();
  expect(await sharp((await server.public.get(first)).bytes).metadata()).toMatchObject({
    format: 'png',
    width: 256,
  });

  expect(await upload()).not.toBe(first);
  expect((await server.public.get(first)).status).toBe(404);
  expect(ok(await owner.delete('/business/logo')).logoUrl).toBeNull();
});

test('a logo that could carry script is refused', async () => {
  const owner = await server.newOwner();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  expect(
    (await owner.put('/business/logo', logoForm(svg, 'a.png'))).body.error.fields.logo,
  ).toMatch(/^a\.png could not be read/);
});

test("countries are named in the reader's language", async () => {
  const { countries, timeZones } = ok(
    await server.public.get('/choices', undefined, { 'accept-language': 'de-AT' }),
  );
  expect(countries).toContainEqual({ code: 'AT', name: 'Österreich' });
  expect(timeZones).toContain('Europe/Vienna');
});
