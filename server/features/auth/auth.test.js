import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { DAY, MINUTE } from '#core/calendar-days.js';
import { fromAnotherClient, httpClient, ok } from '../../../test/client.js';
import { signInCodeFor } from '../../../test/outbox.js';
import { startTestServer } from '../../../test/server.js';
import { useServer } from '../../../test/use-server.js';

const server = useServer({ now: '2027-03-10T09:00:00Z' });

const requestCode = (email) =>
  server.public.post('/auth/request-code', { email }, fromAnotherClient());

async function codeFor(email = `${randomUUID()}@example.com`) {
  ok(await requestCode(email));
  const code = await signInCodeFor(server.dataDir, email);
  const attempt = (typed) => server.public.post('/auth/verify-code', { email, code: typed });
  return { email, code, attempt, wrong: code === '000000' ? '000001' : '000000' };
}

test('a code works once, even when sent twice at the same moment', async () => {
  const { code, attempt } = await codeFor();
  const answers = await Promise.all([attempt(code), attempt(code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('email case, stray spaces and spaced digits do not matter', async () => {
  const first = await server.signIn('sam@example.com');
  ok(await requestCode('  Sam@Example.COM '));
  const code = await signInCodeFor(server.dataDir, 'sam@example.com');
  const again = await server.public.post('/auth/verify-code', {
    email: 'SAM@example.com\n',
    code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
  });
  expect(again.body.userId).toBe(first.userId);
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const { code, wrong, attempt } = await codeFor();
  await Promise.all(Array.from({ length: tries }, () => attempt(wrong)));
  expect((await attempt(code)).status).toBe(status);
});

test('a code lasts 10 minutes', async () => {
  const { code, attempt } = await codeFor();
  server.clock.advance(10 * MINUTE);
  expect((await attempt(code)).body.error).toMatchObject({
    code: 'wrong_code',
    fields: { code: expect.stringContaining('expired') },
  });
});

test('the answer is the same with and without an account, and is limited', async () => {
  const { email } = await server.signIn();
  const [known, unknown] = [await requestCode(email), await requestCode('nobody@example.com')];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);

  const more = await Promise.all(
    Array.from({ length: 6 }, () => requestCode('nobody@example.com')),
  );
  expect(more.filter(({ status }) => status === 200)).toHaveLength(4);
  expect(more.find(({ status }) => status === 429).headers.get('retry-after')).toBe('900');
});

test('neither codes nor tokens are stored or logged', async () => {
  const { token } = await server.signIn();
  const { code } = await codeFor();
  const rows = await Promise.all(
    ['sessions', 'signInCodes'].map((table) => server.db.selectFrom(table).selectAll().execute()),
  );
  const kept = JSON.stringify([rows, server.logLines]);
  expect(kept).not.toContain(token);
  expect(kept).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('signing out revokes this session, or all of them', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const laptop = await server.signIn(phone.email);
  const statuses = async () =>
    (await Promise.all([phone, tablet, laptop].map((device) => device.get('/me')))).map(
      ({ status }) => status,
    );

  await phone.post('/auth/sign-out');
  expect(await statuses()).toEqual([401, 200, 200]);
  await tablet.post('/auth/sign-out', { everywhere: true });
  expect(await statuses()).toEqual([401, 401, 401]);
});

test('a session lasts while it is used, and lapses after 90 idle days', async () => {
  const owner = await server.signIn();
  for (const [days, status] of [
    [80, 200],
    [80, 200],
    [90, 401],
  ]) {
    server.clock.advance(days * DAY);
    expect((await owner.get('/me')).status).toBe(status);
  }
});

test('with SMTP_URL the code is mailed, and an outage is reported', async () => {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) =>
      simpleParser(stream).then((mail) => done(null, void received.push(mail))),
  });
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  const mailing = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
  });
  onTestFinished(() => mailing.close());
  const ask = () =>
    httpClient(mailing.url).post('/auth/request-code', { email: 'sam@example.com' });

  ok(await ask());
  expect(received.map(({ to, subject }) => [to.text, subject])).toEqual([
    ['sam@example.com', expect.stringMatching(/^\d{6} is your/)],
  ]);

  await new Promise((closed) => smtp.close(closed));
  expect(await ask()).toMatchObject({ status: 503, body: { error: { code: 'mail_failed' } } });
});
