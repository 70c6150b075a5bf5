import { HOUR } from '#core/calendar-days.js';
import { formatPhone } from '#core/phone.js';
import { spellingsOf } from '#core/whatsapp.js';
import { createBackground } from '../../background.js';
import { scrubDeleted } from '../../db/scrub.js';
import { orNotFound } from '../../errors.js';
import { translator } from '../../i18n.js';
import { findUsualJob, listCustomerJobs } from '../jobs/store.js';
import * as store from './store.js';

const ERASURE_REQUESTS = { name: 'erasure requests by client', limit: 5, windowMs: HOUR };

export function createCustomersService({ db, clock, adapters, log, services }) {
  const background = createBackground(log);

  const withLastJob = async (customer) => ({
    ...customer,
    lastJob: await findUsualJob(db, customer),
  });

  /** Removes a customer with their jobs, photos, trips and WhatsApp history. */
  async function erase(business, id) {
    await services.jobs.write({ business }, async (trx, afterCommit) => {
      const { phone } = orNotFound(await store.findCustomer(trx, business.id, id));
      let jobs;
      // The customer's own row goes with their last job.
      while ((jobs = await listCustomerJobs(trx, business.id, id)).length) {
        for (const job of jobs) await services.jobs.erase(trx, afterCommit, job);
      }
      await services.whatsapp.forget(trx, business.id, phone);
    });
    // Emails kept on disk quote customers' requests.
    await adapters.mail.forget(await services.auth.emailOf(business.ownerUserId));
    await scrubDeleted(db);
  }

  async function takeErasureRequest(business, phone) {
    const customer = await store.findCustomerByPhone(db, business.id, spellingsOf(phone));
    // Of someone who only ever wrote by WhatsApp there is just the number, and nothing to decide.
    if (!customer) return services.whatsapp.forget(db, business.id, phone);
    if (customer.erasureAskedAt) return;
    await store.setErasureAskedAt(db, customer.id, clock.now());
    services.jobs.announce(business.id);
    const t = translator(business.language);
    const values = { name: customer.name, phone: formatPhone(phone, business.country) };
    background.run('Emailing an erasure request', () =>
      services.auth.emailUser(business.ownerUserId, {
        subject: t('email:erasure.subject'),
        text: t('email:erasure.body', values),
      }),
    );
  }

  /** Anyone can type a number, so the owner decides; and the asker never learns whether it is known. */
  async function askForErasure(business, phone, client) {
    await services.limits.spend(db, ERASURE_REQUESTS, client);
    await takeErasureRequest(business, phone);
  }

  async function dismissErasure(business, id) {
    orNotFound(await store.findCustomer(db, business.id, id));
    await store.setErasureAskedAt(db, id, null);
    services.jobs.announce(business.id);
  }

  return {
    erase,
    askForErasure,
    dismissErasure,
    erasureRequests: (business) => store.listErasureRequests(db, business.id),
    search: async (business, typed) =>
      Promise.all((await store.searchCustomers(db, business.id, typed)).map(withLastJob)),
    close: background.settled,
  };
}
