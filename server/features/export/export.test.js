import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/use-server.js';

const server = useServer({ now: '2027-03-10T09:00:00Z' });

const rowsOf = async (owner, table) =>
  parse((await owner.get(`/export/${table}.csv`)).bytes, { bom: true, columns: true });

test("users' text comes out whole, and never as a formula", async () => {
  const owner = await server.newOwner();
  const job = await owner.addJob({
    customer: { name: '=HYPERLINK("x")', phone: '+12025550143' },
    request: 'Zoë said "now",\nplease; =1+1',
    notes: '@SUM(A1)',
  });
  expect((await owner.get('/export/jobs.csv')).bytes.subarray(0, 3)).toEqual(Buffer.from('\ufeff'));
  expect(await rowsOf(owner, 'jobs')).toMatchObject([
    {
      name: `'=HYPERLINK("x")`,
      phone: "'+12025550143",
      request: job.request,
      notes: "'@SUM(A1)",
      unit: '',
    },
  ]);
  expect(await rowsOf(owner, 'customers')).toMatchObject([
    { name: `'=HYPERLINK("x")`, addressText: job.addressText, createdOn: '2027-03-10' },
  ]);
});

test('every job is there once, even when many share one instant', async () => {
  const owner = await server.newOwner();
  const ids = [];
  while (ids.length < 205)
    ids.push((await owner.addJob({ scheduledDate: null, windowStart: null, windowEnd: null })).id);
  expect((await rowsOf(owner, 'jobs')).map(({ id }) => id)).toEqual(ids.sort());
});

test('an empty business gets its header alone', async () => {
  expect((await (await server.newOwner()).get('/export/customers.csv')).body).toMatch(
    /^\ufeff"name","phone".*\r\n$/,
  );
});
