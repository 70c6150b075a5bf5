import { expect, test } from 'vitest';
import { book } from './booking.js';
import { ok } from './client.js';
import { startDrive } from './drive.js';
import { useServer } from './use-server.js';

const server = useServer();
const MARKUP = `"'></script><zz>\r\nBcc: z`;
const allSetTo = (value, ...fields) => Object.fromEntries(fields.map((field) => [field, value]));

function expectText(html) {
  expect(html).not.toContain('<zz>');
  expect(html).toMatch(/&lt;zz&gt;/);
}

test('markup, quotes and line breaks in every field stay text in pages, emails and the feed', async () => {
  const owner = await server.newOwner({
    ...allSetTo(MARKUP, 'name', 'trade', 'formIntro', 'formButtonLabel', 'formHint'),
    homeArea: { text: MARKUP, lat: 51.5, lng: -0.1 },
  });
  const { business } = owner;
  const typed = allSetTo(MARKUP, 'unit', 'accessNotes', 'request');
  const job = await owner.addJob({
    ...typed,
    addressText: MARKUP,
    notes: MARKUP,
    customer: { name: MARKUP, phone: '+12025550143' },
  });
  const { trip } = await startDrive(server, { owner, job });
  const query = new URLSearchParams(allSetTo(MARKUP, 'phone', 'via'));

  for (const path of [
    `/t/${trip.token}`,
    `/f/${business.formSlug}?${query}`,
    `/privacy?form=${business.formSlug}`,
  ])
    expectText(ok(await server.public.get(path)));

  const asPage = { accept: 'text/html' };
  const refused = await book(
    server,
    business,
    {
      ...typed,
      ...allSetTo(MARKUP, 'id', 'name', 'phone', 'address', 'placeId', 'preferredDays'),
      photos: [{ name: MARKUP, buffer: Buffer.from('x') }],
    },
    asPage,
  );
  expect(refused.status).toBe(422);
  expectText(refused.body);
  for (const step of ['erase', 'code', 'delete']) {
    const body = new URLSearchParams(allSetTo(MARKUP, 'phone', 'email', 'code', 'confirm'));
    const page = await fetch(`${server.url}/privacy/${step}?form=${business.formSlug}`, {
      method: 'POST',
      body,
    });
    expectText(await page.text());
  }

  expectText(ok(await book(server, business, { ...typed, name: MARKUP }, asPage)));
  await expect.poll(() => server.emailsTo(owner.email)).toHaveLength(2);
  const email = (await server.emailsTo(owner.email)).at(-1);
  expect(email).toMatchObject({ html: false, text: expect.stringContaining('<zz>\nBcc: z') });
  expect(email.headers.has('bcc')).toBe(false);

  const feed = ok(await server.public.get(ok(await owner.post('/calendar-feed')).url));
  expect(feed).toContain('<zz>');
  expect(feed).not.toMatch(/^Bcc/m);
});
