import { businessChanges } from '@core/schemas/business';
import { toAsciiDigits } from '@core/text';
import { saveBusiness } from '@/services/business';
import { useSaveForm } from './useSaveForm';

const toInput = (values) => ({
  ...values,
  formDaysAhead: Number(toAsciiDigits(values.formDaysAhead)),
});

/** The form with which the owner words the customers' order form. */
export function useFormWording({ formIntro, formButtonLabel, formHint, formDaysAhead }) {
  return useSaveForm({
    schema: businessChanges,
    toInput,
    defaultValues: { formIntro, formButtonLabel, formHint, formDaysAhead: String(formDaysAhead) },
    async save(changes, form) {
      const sent = form.getValues();
      await saveBusiness(changes);
      form.reset(sent, { keepValues: true });
    },
  });
}
