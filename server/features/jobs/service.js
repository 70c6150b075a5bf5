import { DAY } from '#core/calendar-days.js';
import { isAlreadyDone, isOpen } from '#core/job-status.js';
import {
  applyAction,
  applyEdit,
  blankJob,
  isRescheduled,
  orderDay,
  placeInDay,
  scheduleIssues,
} from '#core/job-writes.js';
import { lockBusiness, transact } from '../../db/transact.js';
import { conflict, invalid, notFound, orNotFound } from '../../errors.js';
import { customerIdFor, deleteCustomerIfUnused } from '../customers/store.js';
import { photoFolder } from '../photos/paths.js';
import * as store from './store.js';
import { readChanges } from './typed-changes.js';

const REMEMBER_WRITES_MS = 90 * DAY;

const differIn = (fields, a, b) => fields.some((field) => a[field] !== b[field]);

async function savePositions(trx, before, after) {
  for (const job of after.filter((job) => !before.includes(job))) await store.setPosition(trx, job);
}

/** Changes jobs. Each write may carry a `writeId`, and is then applied once however often it is sent. */
export function createJobsService({ db, clock, adapters, services }) {
  const announce = (businessId) => adapters.bus.publish(`business:${businessId}`, { type: 'jobs' });

  /** Runs `work(trx, afterCommit)` with the business locked, unless `writeId` was seen before. */
  const write = ({ business, writeId }, work) =>
    transact(db, async (trx, afterCommit) => {
      orNotFound(await lockBusiness(trx, business.id));
      const claim = { businessId: business.id, id: writeId, appliedAt: clock.now() };
      if (writeId && !(await store.claimWrite(trx, claim))) return;
      const result = await work(trx, afterCommit);
      afterCommit(() => announce(business.id));
      return result;
    });

  function customerIdOf(trx, before, job) {
    const { businessId, customer, whatsappOptIn } = job;
    const isSame =
      before.customer &&
      !differIn(['name', 'phone'], before.customer, customer) &&
      before.whatsappOptIn === whatsappOptIn;
    // Scheduling a stranger's request must not put its name on a stored customer.
    if (isSame) return job.customerId;
    return customerIdFor(trx, {
      businessId,
      ...customer,
      whatsappOptIn,
      now: clock.now(),
      overwrite: true,
    });
  }

  async function takePosition(trx, job) {
    const day = await store.listDay(trx, job.businessId, job.scheduledDate);
    const placed = placeInDay(day, job);
    await savePositions(trx, day, placed);
    return placed.find(({ id }) => id === job.id).position;
  }

  async function storeEdit(trx, afterCommit, before, changes) {
    const job = applyEdit(before, changes, clock.now());
    if (isRescheduled(before, job)) {
      if (!isOpen(before.status)) throw conflict();
      const issues = scheduleIssues(job, { wasBooked: before.status !== 'new' });
      if (issues.length) throw invalid(issues);
      job.position = await takePosition(trx, job);
    }
    job.customerId = await customerIdOf(trx, before, job);
    if (!before.customerId) return store.addJob(trx, job);

    await store.updateJob(trx, job);
    if (job.customerId !== before.customerId) await deleteCustomerIfUnused(trx, before.customerId);
    if (before.status !== 'en_route') return;
    if (job.status !== 'en_route')
      await services.trips.endForJob(trx, afterCommit, job, 'cancelled');
    else if (differIn(['lat', 'lng', 'approximate'], before, job))
      await services.trips.retarget(trx, afterCommit, job);
  }

  async function edit(writer, id, typed, { mayCreate }) {
    const { business } = writer;
    const changes = await readChanges(typed, {
      country: business.country,
      places: adapters.geo.places,
    });
    await write(writer, async (trx, afterCommit) => {
      const stored = await store.findJob(trx, business.id, id);
      if (!stored && (!mayCreate || (await store.isJobIdTaken(trx, id)))) throw notFound();
      await storeEdit(
        trx,
        afterCommit,
        stored ?? { ...blankJob(id, clock.now()), businessId: business.id },
        changes,
      );
    });
  }

  /** Applies an action of the transition table, inside a transaction that has locked the business. */
  async function move(trx, afterCommit, job, action) {
    const moved = applyAction(job, action, clock.now());
    if (!moved) throw conflict();
    await store.updateJob(trx, moved);
    afterCommit(() => announce(job.businessId));
    return moved;
  }

  const act = (writer, id, action) =>
    write(writer, async (trx, afterCommit) => {
      const job = orNotFound(await store.findJob(trx, writer.business.id, id));
      if (isAlreadyDone(job.status, action)) return;
      const moved = await move(trx, afterCommit, job, action);
      if (job.status !== 'en_route') return;
      await services.trips.endForJob(
        trx,
        afterCommit,
        moved,
        action === 'arrive' ? 'arrived' : 'cancelled',
      );
    });

  /** Removes a job with its trips and photos, inside a transaction that has locked the business. */
  async function erase(trx, afterCommit, job) {
    await services.trips.endForJob(trx, afterCommit, job, 'cancelled');
    await store.deleteJob(trx, job.id);
    await deleteCustomerIfUnused(trx, job.customerId);
    afterCommit(() => adapters.files.remove(photoFolder(job)));
  }

  const remove = (writer, id) =>
    write(writer, async (trx, afterCommit) => {
      const job = orNotFound(await store.findJob(trx, writer.business.id, id));
      await erase(trx, afterCommit, job);
      return job;
    });

  const reorder = (writer, date, jobIds) =>
    write(writer, async (trx) => {
      const day = await store.listDay(trx, writer.business.id, date);
      await savePositions(trx, day, orderDay(day, jobIds));
    });

  return {
    edit,
    act,
    remove,
    reorder,
    move,
    erase,
    write,
    announce,
    sweep: () => store.deleteWritesBefore(db, clock.now() - REMEMBER_WRITES_MS),
  };
}
