import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { fillForm, makeCutPhoto, makePhoto, sendForm } from '../test/booking.js';
import { accessibilityFaults, launchBrowser, openPhonePage } from '../test/browser.js';
import { fromAnotherClient, ok } from '../test/client.js';
import { useServer } from '../test/use-server.js';

const server = useServer({ now: '2027-03-10T09:00:00Z' });
const browser = await launchBrowser();
afterAll(() => browser.close());

const days = ['2027-03-11', '2027-03-12'];

async function openForm({ business, ...options } = {}) {
  const owner = await server.newOwner(business);
  const page = await openPhonePage(browser, { extraHTTPHeaders: fromAnotherClient(), ...options });
  await page.goto(owner.business.formUrl);
  return {
    owner,
    page,
    inbox: async () => ok(await owner.get('/jobs?status=new')).jobs,
    errorAt: (name) => page.locator(`#${name}-error`).textContent(),
  };
}

test('acceptance check 2: an address that was typed but not picked gets an inline error', async () => {
  const { page, inbox, errorAt } = await openForm();
  await fillForm(page, { days });
  const address = page.getByRole('combobox', { name: 'Address' });
  await address.fill('12 Tansy Row');
  await page.locator('#send').click();

  await expect.poll(() => errorAt('address')).toBe('Pick your address from the suggestions.');
  expect(
    await address.evaluate((input) => [input === document.activeElement, input.ariaInvalid]),
  ).toEqual([true, 'true']);
  expect(await inbox()).toEqual([]);
  await page.getByRole('option').first().waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('a phone with digits missing is pointed out at once, and nothing is uploaded for it', async () => {
  const { page, inbox, errorAt } = await openForm();
  const uploads = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && uploads.push(request));
  await fillForm(page, { days });
  await page.locator('#phone').fill('020 7946 01');
  await page.locator('#request').focus();
  await expect.poll(() => errorAt('phone')).not.toBe('');

  await page.locator('#send').click();
  await expect.poll(() => errorAt('form')).not.toBe('');
  expect(await errorAt('phone')).not.toBe('');
  expect(uploads).toEqual([]);

  await page.locator('#phone').fill('020 7946 0123');
  await sendForm(page);
  expect(await inbox()).toMatchObject([{ customer: { phone: '+442079460123' } }]);
  expect(uploads).toHaveLength(1);
});

test('it can be filled in by keyboard alone', async () => {
  const { page, inbox } = await openForm();
  const { keyboard } = page;
  for (const text of ['Teo Brandt', '020 7946 0123', '20-22 tansy']) {
    await keyboard.press('Tab');
    await keyboard.insertText(text);
  }
  await page.getByRole('option').first().waitFor();
  for (const key of ['ArrowDown', 'Enter', 'Tab', 'Tab', 'x', 'Tab', 'Space', 'Enter'])
    await keyboard.press(key);
  await page.getByRole('heading', { name: 'Thank you' }).waitFor();
  expect(await inbox()).toMatchObject([
    {
      addressText: expect.stringMatching(/^20-22 Tansy Row/),
      preferredDays: ['2027-03-10'],
      whatsappOptIn: false,
    },
  ]);
  expect(await page.locator('#recap li').allTextContents()).toEqual([
    expect.stringMatching(/^20-22 Tansy Row/),
    '020 7946 0123',
    'Wed 10 Mar',
  ]);
});

test('a draft survives a reload, with its address and photos', async () => {
  const { page, inbox } = await openForm();
  await fillForm(page, {
    days,
    photos: [await makePhoto('a.jpg', { width: 4000, height: 3000 }), await makePhoto('b.jpg')],
  });
  await page.getByRole('img', { name: 'b.jpg' }).waitFor();
  await page.getByText('Add a flat number').click();
  await page.getByLabel('Flat or unit').fill('Flat 3');
  await page.getByLabel('may send me updates').check();
  await page.reload();
  await sendForm(page);
  expect(await inbox()).toMatchObject([
    {
      customer: { name: 'Teo Brandt' },
      unit: 'Flat 3',
      whatsappOptIn: true,
      preferredDays: days,
      photos: [{ width: 1600 }, { width: 900 }],
    },
  ]);

  await page.reload();
  expect(await page.getByLabel('Your name').inputValue()).toBe('');
});

test('field case 18: a broken or sixth photo is named, and the rest is kept', async () => {
  const { page, inbox, errorAt } = await openForm();
  await fillForm(page, {
    days,
    photos: [
      await makeCutPhoto('cut.jpg'),
      ...(await Promise.all([2, 3, 4, 5, 6].map((number) => makePhoto(`${number}.jpg`)))),
    ],
  });
  await expect.poll(() => errorAt('photos')).toBe('6.jpg was not added. The limit is 5 photos.');

  await page.locator('#send').click();
  await expect.poll(() => errorAt('photos')).toMatch(/^cut\.jpg could not be read/);
  await page.getByRole('button', { name: 'Remove cut.jpg' }).click();
  await sendForm(page);
  expect((await inbox())[0].photos).toHaveLength(4);
});

test('sending again after a lost answer makes one job', async () => {
  const { page, inbox, errorAt } = await openForm();
  await fillForm(page, { days });
  await page.route('**/f/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.locator('#send').dblclick();
  await expect.poll(() => errorAt('form')).toMatch(/Nothing is lost/);
  await sendForm(page);
  expect(await inbox()).toHaveLength(1);
});

test('when the search fails, it asks the customer to retry', async () => {
  const { page } = await openForm();
  await page.route('**/places/suggest*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await page.getByRole('combobox', { name: 'Address' }).fill('12a tansy');
  await page.getByRole('button', { name: 'Try again' }).click();
  expect(await page.getByRole('option').first().textContent()).toMatch(/^12A Tansy Row/);
});

test('it works without script, offering addresses as radio buttons', async () => {
  const { page, inbox } = await openForm({ javaScriptEnabled: false });
  for (const [name, text] of Object.entries({
    name: 'Teo',
    phone: '020 7946 0123',
    address: '12a tansy',
    request: 'Leak',
  })) {
    await page.locator(`#${name}`).fill(text);
  }
  await page.locator(`[value="${days[0]}"]`).check();
  await page.locator('#send').click();
  await page.getByRole('radio', { name: '12A Tansy Row' }).check();
  await sendForm(page);
  expect(await inbox()).toMatchObject([{ request: 'Leak', preferredDays: [days[0]] }]);
});

test("the owner's words stay text, and a yellow brand stays readable", async () => {
  const words = '</script><img src=x>"\'{{a}}';
  const business = {
    name: words,
    formIntro: words,
    formHint: words,
    formButtonLabel: words,
    primaryColor: '#FFEB3B',
    accentColor: '#FFFFFF',
  };
  const { page } = await openForm({ business });
  for (const place of ['h1', '.intro', '#request-hint', '#send'])
    expect(await page.locator(place).textContent()).toBe(words);
  expect(await page.locator('img').count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.getByRole('link', { name: 'Privacy and deletion' }).click();
  await page.getByRole('heading', { name: 'What is kept' }).waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('the page and its script are at most 38 KB gzipped', async () => {
  const { business } = await server.newOwner();
  const html = await server.public.get(business.formUrl);
  const script = await server.public.get(/src="(\/assets\/.+?)"/.exec(html.body)[1]);
  expect(gzipSync(html.bytes).length + gzipSync(script.bytes).length).toBeLessThanOrEqual(38_000);
});
