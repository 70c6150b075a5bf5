// Each write resolves to true once it is stored, or to false after saying that it could not be.
import { randomUUID } from 'expo-crypto';
import { nextStatus } from '@core/job-status';
import { i18n } from '../i18n';
import { log } from '../log';
import { applyWrite } from '../outbox/writes';
import { toast } from '../toast';
import { changedFields } from './changed-fields';
import { engine, findJob } from './sync';

async function orSayNotSaved(storing) {
  try {
    await storing;
    return true;
  } catch (error) {
    log.error('The outbox could not be stored', error.message);
    toast.error(i18n.t('common:notSaved'), i18n.t('today:outbox.storageFailed'));
    return false;
  }
}

const enqueue = (writes, options) => orSayNotSaved(engine.outbox.add(writes, options));

const newWrite = (fields) => ({ id: randomUUID(), at: Date.now(), ...fields });

function jobWrite(kind, jobId, body, asOpened) {
  const write = newWrite({ kind, jobId, body });
  const before = findJob(jobId) ?? asOpened;
  return { ...write, job: applyWrite(before ? { [jobId]: before } : {}, write)[jobId] ?? before };
}

export const saveJob = (id, body) => enqueue([jobWrite('save', id, body)]);

export async function editJob(job, changes) {
  const body = changedFields(job, changes);
  return Object.keys(body).length === 0 || enqueue([jobWrite('edit', job.id, body, job)]);
}

/** Complete can be undone for a moment, and arrives first where the owner never did. */
export function act(job, action) {
  const isComplete = action === 'complete';
  const actions = isComplete && nextStatus(job.status, 'arrive') ? ['arrive', action] : [action];
  const writes = actions.map((each) => jobWrite('act', job.id, { action: each }, job));
  return enqueue(writes, { undoable: isComplete });
}

export const deleteJob = (job) => enqueue([jobWrite('delete', job.id, undefined, job)]);

export const reorderDay = (date, jobIds) =>
  enqueue([newWrite({ kind: 'reorder', date, body: { jobIds } })]);

export const undoComplete = () => orSayNotSaved(engine.outbox.undo());

export const discardRefused = (writeId) => orSayNotSaved(engine.outbox.discard(writeId));
