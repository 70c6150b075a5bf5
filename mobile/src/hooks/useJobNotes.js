import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { jobChanges } from '@core/schemas/job';
import { check, fieldErrors } from '@core/validation';
import { editJob } from '@/services/jobs/job-writes';
import { findJob } from '@/services/jobs/sync';
import { dropNoteDraft, keepNoteDraft, useNoteDrafts } from '@/services/note-drafts';

/** A draft that is too long, or that cannot be stored, stays a draft. */
async function saveDraft(jobId) {
  const draft = useNoteDrafts.getState()[jobId];
  const job = findJob(jobId);
  if (draft === undefined) return;
  if (job) {
    const { data } = jobChanges.safeParse({ notes: draft });
    if (!data || !(await editJob(job, data))) return;
  }
  if (useNoteDrafts.getState()[jobId] === draft) dropNoteDraft(jobId);
}

/** A job's notes as they are typed. Each keystroke is kept, and leaving the screen saves them. */
export function useJobNotes({ id, notes }) {
  const { t } = useTranslation();
  const draft = useNoteDrafts((drafts) => drafts[id]);
  const issues = check(jobChanges, { notes: draft }).error?.issues ?? [];

  useEffect(() => () => void saveDraft(id), [id]);

  return {
    text: draft ?? notes ?? '',
    error: fieldErrors(issues, t).notes,
    isUnsaved: draft !== undefined,
    type: (text) => keepNoteDraft(id, text),
    save: () => saveDraft(id),
  };
}
