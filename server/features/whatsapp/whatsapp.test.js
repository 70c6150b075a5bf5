import { afterAll, describe, expect, test } from 'vitest';
import { DAY } from '#core/calendar-days.js';
import { postWebhook } from '../../../scripts/whatsapp-webhook.js';
import { book } from '../../../test/booking.js';
import { ok } from '../../../test/client.js';
import { startTrip } from '../../../test/drive.js';
import { startGraphApi } from '../../../test/graph-api.js';
import { useServer } from '../../../test/use-server.js';
import { connectWhatsApp } from '../../../test/whatsapp.js';

const STRANGER = '442079460123';
const DANA = '12025550143';

const graph = await startGraphApi();
afterAll(() => graph.close());
const server = useServer({
  now: '2027-03-08T10:00:00Z',
  env: { WHATSAPP_API_URL: graph.url, PUBLIC_URL: 'https://track.example' },
});

async function connected(settings, business) {
  const owner = await server.newOwner(business);
  const meta = await connectWhatsApp(server, graph, owner, settings);
  return {
    owner,
    ...meta,
    sent: meta.account.sent,
    state: async () => ok(await owner.get('/whatsapp')),
  };
}

const buttonOf = (message) => message.interactive.action.parameters;
const prefillOf = (message) => new URL(buttonOf(message).url).searchParams.get('phone');

describe('connecting', () => {
  test('subscribes, registers the template, and keeps the secrets to itself', async () => {
    const { account, link, state } = await connected();
    expect(link).toMatchObject({
      status: 'connected',
      displayNumber: '+44 20 7946 0999',
      templateStatus: 'pending',
    });
    expect(account.isSubscribed).toBe(true);
    const kept = JSON.stringify([
      link,
      await server.db.selectFrom('whatsappLinks').selectAll().execute(),
      server.logLines,
    ]);
    expect([kept.includes(account.accessToken), kept.includes(account.appSecret)]).toEqual([
      false,
      false,
    ]);

    account.templates[0].status = 'APPROVED';
    expect((await state()).templateStatus).toBe('approved');
  });

  test('needs a token that owns the number, and a number that is free', async () => {
    const { account: taken } = await connected();
    const owner = await server.newOwner();
    const { credentials } = graph.addAccount();
    const refusedFields = async (changes) =>
      Object.keys((await owner.put('/whatsapp', { ...credentials, ...changes })).body.error.fields);
    expect(await refusedFields({ accessToken: 'wrong' })).toEqual(['accessToken']);
    expect(await refusedFields({ phoneNumberId: taken.phoneNumberId })).toEqual(['phoneNumberId']);
    expect(await refusedFields({ wabaId: taken.wabaId })).toEqual(['wabaId']);
    expect((await owner.put('/whatsapp', taken.credentials)).status).toBe(409);
    expect(ok(await owner.get('/whatsapp')).status).toBe('disconnected');
  });

  test('succeeds without the template, which reconnecting then registers', async () => {
    const owner = await server.newOwner();
    const account = graph.addAccount();
    account.failing.message_templates = 200;
    expect(ok(await owner.put('/whatsapp', account.credentials))).toMatchObject({
      status: 'connected',
      templateStatus: 'failed',
    });
    account.failing = {};
    expect(ok(await owner.put('/whatsapp', { wabaId: account.wabaId })).templateStatus).toBe(
      'pending',
    );
  });

  test('disconnecting stops the webhook and keeps the text', async () => {
    const { owner, write } = await connected({ autoReplyText: 'Book here' });
    expect(ok(await owner.delete('/whatsapp'))).toMatchObject({
      status: 'disconnected',
      phoneNumberId: null,
      autoReplyText: 'Book here',
    });
    expect((await write({ from: STRANGER })).status).toBe(401);
  });
});

describe('the webhook', () => {
  test('answers the handshake only for its token', async () => {
    const { webhook, link } = await connected();
    const shake = (token) =>
      server.public.get(
        `${webhook.webhookUrl}?hub.mode=subscribe&hub.challenge=4711&hub.verify_token=${token}`,
      );
    expect((await shake(link.verifyToken)).body).toBe('4711');
    expect((await shake('wrong')).status).toBe(403);
  });

  test('ignores a wrong signature, another number and what it cannot read', async () => {
    const { webhook, post, sent } = await connected();
    const messages = [{ from: STRANGER, timestamp: String(server.clock.now() / 1000) }];
    expect((await postWebhook({ ...webhook, appSecret: 'wrong' }, { messages })).status).toBe(401);
    expect((await postWebhook({ ...webhook, phoneNumberId: '9' }, { messages })).status).toBe(200);
    expect((await post({ messages: [null, { from: {} }], statuses: 7 })).status).toBe(200);
    expect(sent).toEqual([]);
  });

  test('acceptance check 11: an unknown number gets the form once', async () => {
    const { owner, write, sent } = await connected(
      { autoReplyText: 'Hello! Book below.' },
      { formButtonLabel: 'Request a visit from Marlow' },
    );
    await write({ from: STRANGER });
    await write({ from: STRANGER, text: { body: 'hello?' } });
    expect(sent).toMatchObject([
      {
        to: `+${STRANGER}`,
        interactive: { type: 'cta_url', body: { text: 'Hello! Book below.' } },
      },
    ]);
    expect(buttonOf(sent[0]).display_text).toBe('Request a visit fro…');

    const { pathname, search } = new URL(buttonOf(sent[0]).url);
    const form = ok(await server.public.get(pathname + search));
    expect(form).toContain(`value="+${STRANGER}"`);
    const booking = await book(server, owner.business, {
      via: /name="via" value="(\w+)"/.exec(form)[1],
    });
    expect(ok(await owner.get(`/jobs/${booking.id}`)).source).toBe('whatsapp');
  });

  test('replies again only after 90 silent days', async () => {
    const { write, sent } = await connected();
    for (const [days, replies] of [
      [0, 1],
      [89, 1],
      [89, 1],
      [90, 2],
    ]) {
      server.clock.advance(days * DAY);
      await write({ from: STRANGER });
      expect(sent).toHaveLength(replies);
    }
  });

  test('does not reply when switched off, to a stale message, or to a current customer', async () => {
    const off = await connected({ enabled: false });
    await off.write({ from: STRANGER });
    const { owner, write, sent } = await connected();
    await write({ from: STRANGER, timestamp: String((server.clock.now() - 2 * DAY) / 1000) });
    await owner.addJob();
    await write({ from: DANA });
    expect([off.sent, sent]).toEqual([[], []]);
  });

  test('field case 11: a Brazilian number without its ninth digit is the same person', async () => {
    const { owner, write, sent } = await connected();
    await owner.addJob({ customer: { name: 'Caio Ferraz', phone: '+5541988880123' } });
    await write({ from: '554188880123' });
    await write({ from: '554188880124' });
    expect(sent.map((message) => [message.to, prefillOf(message)])).toEqual([
      ['+554188880124', '+5541988880124'],
    ]);
  });

  test('field case 12: duplicates and an album get one reply, across a restart', async () => {
    const { owner, write, sent } = await connected();
    const image = (id) =>
      write({ id, from: STRANGER, type: 'image', text: undefined, image: { id } });
    const answers = await Promise.all(['m1', 'm1', 'm2', 'm3'].map(image));
    await server.restart();
    answers.push(await image('m1'));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(sent).toHaveLength(1);
    expect(
      await server.db
        .selectFrom('whatsappContacts')
        .selectAll()
        .where('businessId', '=', owner.business.id)
        .execute(),
    ).toHaveLength(1);
  });

  test('field case 14: a sender with no number is answered by id, with no prefill', async () => {
    const { write, sent } = await connected();
    const sender = { from_user_id: 'GB.900000000000000001' };
    await write(sender);
    await write(sender);
    expect(sent.map((message) => [message.recipient, message.to, prefillOf(message)])).toEqual([
      [sender.from_user_id, undefined, null],
    ]);
  });

  test.each([
    [190, 'error'],
    ['down', 'error'],
    [131026, 'connected'],
  ])('a send that fails with %s leaves the status %s, and is tried again', async (code, status) => {
    const { account, write, sent, state } = await connected();
    account.failing.messages = code;
    expect((await write({ from: STRANGER })).status).toBe(200);
    expect((await state()).status).toBe(status);

    account.failing = {};
    await write({ from: STRANGER });
    expect([sent.length, (await state()).status]).toEqual([1, 'connected']);
  });
});

describe('Start', () => {
  const start = async (owner, whatsappOptIn = true) =>
    startTrip(owner, await owner.addJob({ whatsappOptIn }));

  test('leaves the link to the owner without consent, or before the template is approved', async () => {
    const waiting = await connected();
    const approved = await connected();
    await approved.approveTemplate();
    expect([
      (await start(waiting.owner)).delivery,
      (await start(approved.owner, false)).delivery,
    ]).toEqual(['manual', 'manual']);
    expect([waiting.sent, approved.sent]).toEqual([[], []]);
  });

  test('sends a plain message within 24 hours of the customer writing', async () => {
    const { owner, write, sent } = await connected({ enabled: false });
    await write({ from: DANA });
    const trip = await start(owner);
    expect([trip.delivery, sent.map((message) => buttonOf(message).url)]).toEqual([
      'whatsapp',
      [trip.url],
    ]);
  });

  test('field case 13: later it uses the template, and a failed delivery reaches the owner', async () => {
    const { owner, write, post, approveTemplate, sent, state } = await connected({
      enabled: false,
    });
    await approveTemplate();
    await write({ from: DANA });
    server.clock.advance(3 * DAY);
    const trip = await start(owner);
    expect(sent).toMatchObject([
      { type: 'template', template: { components: [{}, { parameters: [{ text: trip.token }] }] } },
    ]);

    await post({ statuses: [{ id: sent[0].id, status: 'failed', errors: [{ code: 131047 }] }] });
    expect([ok(await owner.get('/trips/active')).trip.delivery, (await state()).status]).toEqual([
      'failed',
      'connected',
    ]);
  });

  test('still starts when WhatsApp is down', async () => {
    const { owner, account, approveTemplate } = await connected();
    await approveTemplate();
    account.failing.messages = 'down';
    expect((await start(owner)).delivery).toBe('failed');
  });
});
