import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { codeRequest } from '@core/schemas/account';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import { useSaveForm } from '@/hooks/useSaveForm';
import { requestCode } from '@/services/account';
import StepHeading from './StepHeading';

export default function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const { form, submit, isSaving } = useSaveForm({
    schema: codeRequest,
    defaultValues: { email },
    errorField: 'email',
    save: (values) => requestCode(values.email).then(() => onSent(values.email)),
  });

  return (
    <>
      <StepHeading icon={Mail} title={t('auth:emailTitle')} body={t('auth:emailBody')} />
      <FormField
        control={form.control}
        name="email"
        label={t('auth:email')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button size="large" label={t('auth:sendCode')} busy={isSaving} onPress={submit} />
    </>
  );
}
