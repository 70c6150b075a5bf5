import { get, set } from 'react-hook-form';
import { check, fieldErrors } from '@core/validation';
import { errorMessage } from '@/services/request-errors';
import { i18n } from '@/services/i18n';
import { toast } from '@/services/toast';

/**
 * A react-hook-form resolver over one of core's schemas, so that a form refuses what the server
 * would, in the same words. `toInput` turns the form's values into what the schema reads.
 */
export function formResolver(schema, toInput = (values) => values) {
  return (values) => {
    const result = check(schema, toInput(values));
    if (result.success) return { values: result.data, errors: {} };

    const errors = {};
    for (const [path, message] of Object.entries(fieldErrors(result.error.issues, i18n.t))) {
      set(errors, path, { type: 'invalid', message });
    }
    return { values: {}, errors };
  };
}

/** Puts a refusal beside the fields that it names, or in a toast when it names none of them. */
export function showServerErrors(form, error) {
  const fields = Object.entries(error.response?.data?.error?.fields ?? {});
  const shown = fields.filter(([path]) => get(form.getValues(), path) !== undefined);
  for (const [index, [path, message]] of shown.entries()) {
    form.setError(path, { type: 'server', message }, { shouldFocus: index === 0 });
  }
  if (shown.length === 0)
    toast.error(i18n.t('common:notSaved'), fields[0]?.[1] ?? errorMessage(error));
}
