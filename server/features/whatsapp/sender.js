import { randomUUID } from 'node:crypto';
import { GraphError } from '../../adapters/whatsapp.js';
import * as store from './store.js';

const TEMPLATE_UNAVAILABLE = 132001;

/** Failures of one message or one recipient. They say nothing about the connection. */
const ONE_MESSAGE = [
  130429,
  130472,
  131021,
  131026,
  131030,
  131047,
  131049,
  131050,
  131056,
  132000,
  TEMPLATE_UNAVAILABLE,
];

/** Sends messages, logs each, and keeps the link's status true to what Meta reports. */
export function createSender({ db, clock, log, adapters, services }) {
  async function noteFailure(link, graphCode) {
    log.warn({ businessId: link.businessId, graphCode }, 'WhatsApp send failed');
    if (graphCode === TEMPLATE_UNAVAILABLE)
      await store.updateLiveLink(db, link, { templateStatus: 'failed' });
    if (ONE_MESSAGE.includes(graphCode)) return;
    await store.updateLiveLink(db, link, {
      status: 'error',
      lastError: String(graphCode ?? 'unreachable'),
    });
  }

  /** Gives null if Meta accepted the message, else the GraphError. */
  async function send(link, message, { kind, tripId = null }) {
    const record = {
      id: randomUUID(),
      businessId: link.businessId,
      kind,
      tripId,
      createdAt: clock.now(),
    };
    let messageId;
    try {
      messageId = await adapters.whatsapp.send(link, message);
    } catch (error) {
      if (!(error instanceof GraphError)) throw error;
      await store.addSend(db, { ...record, status: 'failed', errorCode: error.graphCode });
      await noteFailure(link, error.graphCode);
      return error;
    }
    await store.addSend(db, { ...record, status: 'accepted', messageId });
    log.info({ businessId: link.businessId, kind }, 'WhatsApp message sent');
    if (link.status === 'error')
      await store.updateLiveLink(db, link, { status: 'connected', lastError: null });
    return null;
  }

  /** Takes a webhook's report on an earlier send. */
  async function noteStatus(link, { id, status, errors }) {
    const errorCode = errors?.[0]?.code ?? null;
    const send = await store.updateSend(db, link.businessId, id, { status, errorCode });
    if (!send || status !== 'failed') return;
    await noteFailure(link, errorCode);
    if (send.tripId) await services.trips.markUndelivered(send.tripId);
  }

  return { send, noteStatus };
}
