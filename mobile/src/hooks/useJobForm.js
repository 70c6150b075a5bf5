import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { isRescheduled, scheduleIssues } from '@core/job-writes';
import { formatPhone } from '@core/phone';
import { jobForm } from '@core/schemas/job';
import { saveJob, editJob, discardRefused } from '@/services/jobs/job-writes';
import { formResolver } from '@/utils/forms';
import { formValues } from '@/utils/job-form-values';
import { useBusiness } from './useBusiness';
import { useCustomerMessage } from './useCustomerMessage';
import { useDiscardGuard } from './useDiscardGuard';

const schemaFor = (country, wasBooked) =>
  jobForm(country).superRefine((values, context) =>
    scheduleIssues(values, { wasBooked }).forEach((issue) => context.addIssue(issue)),
  );

/**
 * The editor's form, filled in from `start`. It changes `editedJob` or resends a `refused` write
 * if there is one, and adds a job otherwise.
 */
export function useJobForm({ start, editedJob, refused }) {
  const navigation = useNavigation();
  const { country } = useBusiness();
  const { offerMessage } = useCustomerMessage();
  const [jobId] = useState(() => editedJob?.id ?? refused?.jobId ?? randomUUID());
  const wasBooked = Boolean((editedJob ?? refused?.job)?.scheduledDate);

  const form = useForm({
    defaultValues: formValues(start, (phone) => formatPhone(phone, country)),
    resolver: formResolver(schemaFor(country, wasBooked)),
  });
  const leave = useDiscardGuard(form.formState.isDirty);

  const { setError, getValues } = form;
  useEffect(() => {
    for (const [path, message] of Object.entries(refused?.error.fields ?? {})) {
      if (get(getValues(), path) !== undefined) setError(path, { type: 'server', message });
    }
  }, [refused, setError, getValues]);

  function showJob() {
    const { name, params } = navigation.getState().routes.at(-2);
    if (name === 'JobDetail' && params.jobId === jobId) navigation.goBack();
    else navigation.replace('JobDetail', { jobId });
  }

  async function save(values) {
    // The form has no field for notes, which a refused write may hold.
    const storing = editedJob
      ? editJob(editedJob, values)
      : saveJob(jobId, { ...values, notes: refused?.job.notes });
    if (!(await storing)) return;
    leave(showJob);
    if (refused) discardRefused(refused.id);
    if (editedJob && isRescheduled(editedJob, values)) {
      offerMessage(editedJob.scheduledDate ? 'moved' : 'scheduled', { ...editedJob, ...values });
    }
  }

  return { form, jobId, wasBooked, submit: (onInvalid) => form.handleSubmit(save, onInvalid)() };
}
