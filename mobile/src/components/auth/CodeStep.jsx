import MailCheck from 'lucide-react-native/icons/mail-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { codeAttempt, signInCode } from '@core/schemas/account';
import Button from '@/components/ui/Button';
import FieldFrame from '@/components/ui/FieldFrame';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useSaveForm } from '@/hooks/useSaveForm';
import { requestCode, verifyCode } from '@/services/account';
import { toast } from '@/services/toast';
import StepHeading from './StepHeading';

export default function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const { form, submit, isSaving } = useSaveForm({
    schema: codeAttempt,
    defaultValues: { email, code: '' },
    errorField: 'code',
    save: verifyCode,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { ref, value, onChange } = field;
  const error = fieldState.error?.message;

  const resend = useAction(async () => {
    await requestCode(email);
    form.reset();
    toast.success(t('auth:resent'));
  });

  function type(code) {
    onChange(code);
    if (signInCode.safeParse(code).success) submit();
  }

  return (
    <>
      <StepHeading icon={MailCheck} title={t('auth:codeTitle')} body={t('auth:codeBody')}>
        <Text variant="row" weight="semibold" className="max-w-full text-center">
          {email}
        </Text>
      </StepHeading>
      <FieldFrame label={t('auth:code')} error={error}>
        <TextInput
          ref={ref}
          value={value}
          onChangeText={type}
          onSubmitEditing={submit}
          aria-label={t('auth:code')}
          aria-invalid={Boolean(error)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.2}
          className={`h-20 rounded-full border-2 px-4 text-[36px] font-bold tracking-[10px] text-ink ${error ? 'border-danger' : 'border-outline'}`}
          style={{ textAlign: 'center' }}
        />
      </FieldFrame>
      <Button size="large" label={t('auth:continue')} busy={isSaving} onPress={submit} />
      <View>
        <Button
          variant="ghost"
          size="small"
          label={t('auth:resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="ghost" size="small" label={t('auth:otherEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
