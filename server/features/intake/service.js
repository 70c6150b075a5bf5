import { HOUR } from '#core/calendar-days.js';
import { applyEdit, blankJob } from '#core/job-writes.js';
import { uuid } from '#core/schemas/fields.js';
import { customerRequest } from '#core/schemas/request.js';
import { check, issueAt } from '#core/validation.js';
import { conflict, invalid } from '../../errors.js';
import { customerIdFor } from '../customers/store.js';
import { addJob, isJobIdTaken, isWriteApplied } from '../jobs/store.js';
import { createAlerts } from './alerts.js';
import { addAlert } from './store.js';

const REQUESTS_PER_CLIENT = { name: 'requests by client', limit: 5, windowMs: HOUR };

export function createIntakeService(context) {
  const { db, clock, adapters, services } = context;
  const alerts = createAlerts(context);

  /** The job that the answers describe. The address comes from our own index, never from the sender. */
  async function readRequest(business, answers, language) {
    const now = clock.now();
    const { data, error } = check(customerRequest(business, now), answers);
    const place = answers.placeId && (await adapters.geo.places.resolve(answers.placeId));
    const issues = [
      ...(place ? [] : [issueAt('placeId', 'pickAddress')]),
      ...(error?.issues ?? []),
    ];
    if (issues.length) throw invalid(issues);

    const { id, name, phone, ...details } = data;
    return applyEdit(
      blankJob(id, now),
      {
        ...details,
        businessId: business.id,
        customer: { name, phone },
        language,
        addressText: place.text,
        lat: place.lat,
        lng: place.lng,
        approximate: Boolean(place.approximate),
      },
      now,
    );
  }

  /** Makes one job however often the same id is sent. Only an accepted request uses up the client's five. */
  async function submit(business, { answers, uploads, language, client }) {
    const writeId = uuid.safeParse(answers.id).data;
    if (writeId && (await isWriteApplied(db, business.id, writeId))) return;
    const job = await readRequest(business, answers, language);
    await services.limits.check(db, REQUESTS_PER_CLIENT, client);

    await services.photos.storeFor(job, uploads, (attachPhotos) =>
      services.jobs.write({ business, writeId }, async (trx, afterCommit) => {
        if (await isJobIdTaken(trx, job.id)) throw conflict();
        await services.limits.spend(trx, REQUESTS_PER_CLIENT, client);
        const { customer, whatsappOptIn } = job;
        const now = clock.now();
        const customerId = await customerIdFor(trx, {
          businessId: business.id,
          ...customer,
          whatsappOptIn,
          now,
          overwrite: false,
        });
        await addJob(trx, { ...job, customerId });
        if (business.emailAlerts) await addAlert(trx, job, now);
        await attachPhotos(trx);
        afterCommit(() =>
          adapters.bus.publish(`business:${business.id}`, {
            type: 'request',
            jobId: job.id,
            name: customer.name,
          }),
        );
        afterCommit(alerts.sendSoon);
      }),
    );
  }

  return { submit, sweep: alerts.sweep, close: alerts.close };
}
