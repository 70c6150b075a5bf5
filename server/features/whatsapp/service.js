import { createHmac } from 'node:crypto';
import { MINUTE } from '#core/calendar-days.js';
import { isLoopbackLink } from '#core/loopback.js';
import { invalid, signedOut } from '../../errors.js';
import { isSameSecret } from '../../secrets.js';
import { createAutoReply, REPLY_WINDOW_MS, SILENCE_MS } from './auto-reply.js';
import { createConnection, templateStatusOf } from './connection.js';
import { eventsFor } from './events.js';
import { addressOf, trackingMessage, trackingTemplateMessage } from './messages.js';
import { createSender } from './sender.js';
import * as store from './store.js';

// Meta's clock decides, so the last minutes of the window are not trusted.
const WINDOW_MARGIN_MS = 5 * MINUTE;

const signatureOf = (bytes, secret) =>
  `sha256=${createHmac('sha256', secret).update(bytes).digest('hex')}`;

function parseJson(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    throw invalid([]);
  }
}

export function createWhatsAppService(context) {
  const { db, clock, log, services } = context;
  const { open, ...connection } = createConnection(context);
  const sender = createSender(context);
  const answer = createAutoReply(context, sender);

  /** Takes a webhook's raw body, once its signature proves that it is from this business's Meta app. */
  async function receive(businessId, bytes, signature) {
    const link = await open(businessId);
    if (!link.appSecret || !isSameSecret(signature, signatureOf(bytes, link.appSecret)))
      throw signedOut();
    const business = await services.business.byId(businessId);
    const { messages, statuses, templateVerdicts } = eventsFor(link, parseJson(bytes));

    for (const verdict of templateVerdicts)
      await store.updateLiveLink(db, link, { templateStatus: templateStatusOf(verdict) });
    for (const status of statuses) await sender.noteStatus(link, status);
    await Promise.all(messages.map((message) => answer(business, link, message)));
  }

  async function deliverLink({ business, job, trip }) {
    if (!job.whatsappOptIn || isLoopbackLink(trip.url)) return 'manual';
    const link = await open(business.id);
    if (link.status !== 'connected') return 'manual';

    const contact = await store.findContact(db, business.id, { phone: job.customer.phone });
    const isInWindow =
      contact && clock.now() - contact.lastMessageAt < REPLY_WINDOW_MS - WINDOW_MARGIN_MS;
    if (!isInWindow && link.templateStatus !== 'approved') return 'manual';
    const message = {
      ...(contact ? addressOf(contact) : { to: job.customer.phone }),
      ...(isInWindow
        ? trackingMessage(business, job, trip)
        : trackingTemplateMessage(business, link, trip)),
    };
    return (await sender.send(link, message, { kind: 'trackingLink', tripId: trip.id }))
      ? 'failed'
      : 'whatsapp';
  }

  /** Gives the trip's `delivery`. The trip has begun by now, so no fault here may fail its Start. */
  const sendTrackingLink = (details) =>
    deliverLink(details).catch((err) => {
      log.error({ err }, 'Sending a tracking link failed');
      return 'failed';
    });

  return {
    ...connection,
    receive,
    sendTrackingLink,
    forget: store.deleteContacts,
    sweep: () => store.deleteHistoryBefore(db, clock.now() - SILENCE_MS - REPLY_WINDOW_MS),
  };
}
