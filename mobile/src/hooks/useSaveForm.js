import { useForm } from 'react-hook-form';
import { errorMessage } from '@/services/request-errors';
import { formResolver, showServerErrors } from '@/utils/forms';

/**
 * A form that is checked by one of core's schemas and then sent with `save(values, form)`.
 * `submit` resolves to whether that worked; a refusal is shown, and what was typed stays.
 * A form of one field names it as `errorField`, and every failure is shown there.
 */
export function useSaveForm({ schema, toInput, defaultValues, errorField, save }) {
  const form = useForm({ resolver: formResolver(schema, toInput), defaultValues });
  const { isDirty, isSubmitting } = form.formState;

  function showFailure(error) {
    if (errorField) form.setError(errorField, { type: 'server', message: errorMessage(error) });
    else showServerErrors(form, error);
  }

  async function submit() {
    if (isSubmitting) return false;
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      try {
        await save(values, form);
        isSaved = true;
      } catch (error) {
        showFailure(error);
      }
    })();
    return isSaved;
  }

  return { form, submit, isDirty, isSaving: isSubmitting };
}
