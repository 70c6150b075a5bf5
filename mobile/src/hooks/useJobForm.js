import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isOpen } from '@core/job-status';
import { isRescheduled, scheduleIssues } from '@core/job-writes';
import { formatPhone } from '@core/phone';
import { jobForm } from '@core/schemas/job';
import { toast } from '@/services/toast';
import { formResolver } from '@/utils/forms';
import { formValues } from '@/utils/job-form-values';
import { useBusiness } from './useBusiness';
import { useCustomerMessage } from './useCustomerMessage';
import { useDiscardGuard } from './useDiscardGuard';
import { useJobWrites } from './useJobWrites';

const schemaFor = (country, wasBooked) =>
  jobForm(country).superRefine((values, context) =>
    scheduleIssues(values, { wasBooked }).forEach((issue) => context.addIssue(issue)),
  );

/**
 * The editor's form, filled in from `start`. It changes `editedJob` or resends a `refused` write
 * if there is one, and adds a job otherwise.
 */
export function useJobForm({ start, editedJob, refused }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useBusiness();
  const { saveJob, editJob, discardRefused } = useJobWrites();
  const { offerMessage } = useCustomerMessage();
  // Only what differs from the job as it was opened is sent, so other changes to it survive.
  const [asOpened] = useState(editedJob);
  const [jobId] = useState(() => editedJob?.id ?? refused?.jobId ?? randomUUID());
  const wasBooked = Boolean((asOpened ?? refused?.job)?.scheduledDate);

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
    if (!(await (asOpened ? editJob(asOpened, values) : saveJob(jobId, values)))) return;
    leave(showJob);
    if (refused) discardRefused(refused.id);
    if (asOpened && isOpen(asOpened.status) && isRescheduled(asOpened, values)) {
      offerMessage(asOpened.scheduledDate ? 'moved' : 'scheduled', { ...asOpened, ...values });
    }
  }

  // The field at fault may be scrolled out of sight.
  const refuse = () => toast.error(t('common:notSaved'), t('errors:code.invalid'));

  return { form, jobId, wasBooked, submit: form.handleSubmit(save, refuse) };
}
