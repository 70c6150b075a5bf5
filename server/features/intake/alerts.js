import { MINUTE } from '#core/calendar-days.js';
import { formatDay } from '#core/format.js';
import { localeOf } from '#core/languages.js';
import { formatPhone } from '#core/phone.js';
import { createBackground } from '../../background.js';
import { translator } from '../../i18n.js';
import { findJob } from '../jobs/store.js';
import { claimDueAlerts, deleteAlert } from './store.js';

const RETRY_MS = 10 * MINUTE;
const MAX_TRIES = 144;

function requestEmail(business, job, links) {
  const t = translator(business.language);
  const locale = localeOf(business.language, business.country);
  const days = new Intl.ListFormat(locale).format(
    job.preferredDays.map((day) => formatDay(day, locale)),
  );
  const paragraphs = [
    [
      job.customer.name,
      formatPhone(job.customer.phone, business.country),
      job.unit,
      job.addressText,
    ],
    [job.request],
    [t('email:request.days', { days })],
    [t('email:request.open'), links.to('/app/inbox')],
  ];
  return {
    subject: t('email:request.subject', { name: job.customer.name }),
    text: paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n'),
  };
}

/** Emails the owner about new requests, since nothing else reaches a closed app. Tries for a day. */
export function createAlerts({ db, clock, links, log, services }) {
  const background = createBackground(log);

  async function send({ businessId, jobId, tries }) {
    const business = await services.business.byId(businessId);
    const job = await findJob(db, businessId, jobId);
    if (job?.status === 'new' && tries <= MAX_TRIES) {
      await services.auth.emailUser(business.ownerUserId, requestEmail(business, job, links));
    }
    await deleteAlert(db, jobId);
  }

  async function sendDue() {
    const now = clock.now();
    for (const alert of await claimDueAlerts(db, now, now + RETRY_MS)) {
      background.run('Emailing a request', () => send(alert));
    }
  }

  return {
    sendSoon: () => background.run('Finding due alerts', sendDue),
    sweep: sendDue,
    close: background.settled,
  };
}
