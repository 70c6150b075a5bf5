import { randomInt, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import axios from 'axios';
import { dayIn } from '@core/calendar-days';
import { beginSession } from '@/services/session';

export const { url: serverUrl, dataDir } = JSON.parse(process.env.TEST_SERVER);

const MARLOW = {
  name: 'Marlow Plumbing',
  primaryColor: '#0F4C81',
  language: 'en',
  timeZone: 'Europe/London',
  country: 'GB',
};

/** An axios client apart from the app's. Each counts as a new visitor against the rate limits. */
export const serverClient = (headers) =>
  axios.create({
    baseURL: serverUrl,
    headers: { 'x-forwarded-for': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`, ...headers },
  });

export const newEmail = () => `${randomUUID()}@example.com`;

/** The newest code that the server wrote to its outbox for an address. */
export function signInCodeFor(email) {
  const folder = path.join(dataDir, 'outbox');
  return readdirSync(folder)
    .filter((name) => name.endsWith('.eml'))
    .sort()
    .map((name) => readFileSync(path.join(folder, name), 'utf8'))
    .findLast((mail) => mail.includes(email) && /^Subject: \d{6}/m.test(mail))
    .match(/^Subject: (\d{6})/m)[1];
}

/** A session with no business yet. `api` calls the server as this user, as a second phone would. */
export async function newAccount(email = newEmail()) {
  const visitor = serverClient();
  await visitor.post('/auth/request-code', { email });
  const { data } = await visitor.post('/auth/verify-code', { email, code: signInCodeFor(email) });
  return { ...data, email, api: serverClient({ authorization: `Bearer ${data.token}` }) };
}

/** A real address in the demo town. */
export async function someAddress(houseNumber = 1) {
  const { data } = await serverClient().get('/places/suggest', {
    params: { q: `${houseNumber} road` },
  });
  return data.find((place) => !place.approximate);
}

/** An account with a business, and `addJob(fields)`, which books today at a real address. */
export async function newOwner(details) {
  const account = await newAccount();
  const { data: business } = await account.api.put('/business', { ...MARLOW, ...details });
  let jobCount = 0;

  async function addJob(fields) {
    const { text, placeId, lat, lng } = await someAddress((jobCount += 1));
    const { data } = await account.api.put(`/jobs/${randomUUID()}`, {
      customer: { name: 'Dana Whitlock', phone: '+12025550143' },
      addressText: text,
      placeId,
      lat,
      lng,
      request: 'Kitchen tap drips',
      scheduledDate: dayIn(Date.now(), business.timeZone),
      windowStart: '09:00',
      windowEnd: '11:00',
      ...fields,
    });
    return data;
  }

  return { ...account, business, addJob };
}

/** Signs the app's own services in, without rendering anything. */
export const signInAs = (owner) => beginSession(owner);
