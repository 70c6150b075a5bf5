import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { addDays, dayIn } from '@core/calendar-days';
import { serverClient, someAddress } from './owner';

/** The business's day, `count` days from today. */
export const dayAhead = ({ business }, count) =>
  addDays(dayIn(Date.now(), business.timeZone), count);

/** The job as the server has it. */
export const storedJob = async (owner, id) => (await owner.api.get(`/jobs/${id}`)).data;

/** Sends the order form as a customer who reads `language`, and resolves to the new job. */
export async function sendRequest(owner, { language = 'en', ...answers } = {}) {
  const fields = {
    id: randomUUID(),
    name: 'Teo Brandt',
    phone: '+442079460123',
    placeId: (await someAddress()).placeId,
    request: 'The boiler bangs',
    preferredDays: [dayAhead(owner, 3), dayAhead(owner, 5)],
    ...answers,
  };
  const parts = Object.entries(fields).flatMap(([name, values]) =>
    [values]
      .flat()
      .map(
        (value) => `--part\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
      ),
  );
  await serverClient({
    accept: 'application/json',
    'accept-language': language,
    'content-type': 'multipart/form-data; boundary=part',
  }).post(`/f/${owner.business.formSlug}`, `${parts.join('')}--part--\r\n`);
  return (await owner.api.get('/jobs', { params: { status: 'new' } })).data.jobs[0];
}

/** Waits until the server's job has these fields. */
export const untilStored = (owner, id, fields) =>
  waitFor(async () => expect(await storedJob(owner, id)).toMatchObject(fields));
