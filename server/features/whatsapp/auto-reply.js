import { randomUUID } from 'node:crypto';
import { DAY } from '#core/calendar-days.js';
import { spellingsOf } from '#core/whatsapp.js';
import { lockBusiness, transact } from '../../db/transact.js';
import { findCustomerByPhone } from '../customers/store.js';
import { listCustomerJobs } from '../jobs/store.js';
import { addressOf, autoReply } from './messages.js';
import * as store from './store.js';

export const SILENCE_MS = 90 * DAY;

/** How long after a customer's message WhatsApp allows an answer in our own words. */
export const REPLY_WINDOW_MS = DAY;

export function createAutoReply({ db, clock, links }, sender) {
  async function hasRecentJob(trx, businessId, phone, since) {
    const customer = phone && (await findCustomerByPhone(trx, businessId, spellingsOf(phone)));
    const jobs = customer ? await listCustomerJobs(trx, businessId, customer.id) : [];
    return jobs.some((job) => Date.parse(job.updatedAt) > since);
  }

  /**
   * Records the message, and gives its contact if this is the one that earns a reply. Duplicates and
   * albums find the contact already heard from, whichever process they reach.
   */
  const claim = (businessId, { at, ...sender }) =>
    transact(db, async (trx) => {
      if (!(await lockBusiness(trx, businessId))) return null;
      const known = await store.findContact(trx, businessId, sender);
      const contact = {
        id: known?.id ?? randomUUID(),
        businessId,
        phone: sender.phone ?? known?.phone ?? null,
        waId: sender.waId ?? known?.waId ?? null,
        waUserId: sender.waUserId ?? known?.waUserId ?? null,
        lastMessageAt: Math.max(at, known?.lastMessageAt ?? 0),
        isOwedReply: 0,
      };
      await store.saveContact(trx, contact);
      const since = at - SILENCE_MS;
      if (known && known.lastMessageAt > since && !known.isOwedReply) return null;
      return (await hasRecentJob(trx, businessId, contact.phone, since)) ? null : contact;
    });

  return async function answer(business, link, message) {
    const now = clock.now();
    // Meta redelivers for a week, long after a reply is allowed or welcome.
    if (now - message.at > REPLY_WINDOW_MS) return;
    const contact = await claim(business.id, { ...message, at: Math.min(message.at, now) });
    if (!contact || !link.enabled) return;
    const reply = {
      ...addressOf(contact),
      ...autoReply(business, link, links.form(business), contact.phone),
    };
    const failure = await sender.send(link, reply, { kind: 'autoReply' });
    // Their next message tries again.
    if (failure && !failure.mayHaveSucceeded) await store.markOwedReply(db, contact.id);
  };
}
