import { useTranslation } from 'react-i18next';
import { BUSINESS_LIMITS, businessChanges } from '@core/schemas/business';
import { BUTTON_LIMIT } from '@core/whatsapp';
import FormLinkCard from '@/components/settings/FormLinkCard';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useBusiness } from '@/hooks/useBusiness';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormWording } from '@/hooks/useFormWording';
import { toast } from '@/services/toast';

const { minValue: min, maxValue: max } = businessChanges.shape.formDaysAhead.unwrap();

export default function FormSettingsScreen() {
  const { t } = useTranslation();
  const business = useBusiness();
  const { form, submit, isDirty, isSaving } = useFormWording(business);
  const field = (name) => ({ control: form.control, name, counter: BUSINESS_LIMITS[name] });
  useDiscardGuard(isDirty);

  async function save() {
    if (await submit()) toast.success(t('common:saved'));
  }

  return (
    <Screen
      title={t('settings:form.title')}
      footer={isDirty && <Button label={t('common:save')} busy={isSaving} onPress={save} />}
    >
      <Card title={t('settings:form.wording')}>
        <Text variant="detail">{t('settings:form.wordingHint')}</Text>
        <FormField
          {...field('formIntro')}
          label={t('settings:form.intro')}
          placeholder={t('form:intro')}
          multiline
        />
        <FormField
          {...field('formButtonLabel')}
          label={t('settings:form.button')}
          placeholder={t('form:button')}
          hint={t('settings:form.buttonHint', { limit: BUTTON_LIMIT })}
        />
        <FormField {...field('formHint')} label={t('settings:form.hint')} />
        <FormField
          {...field('formDaysAhead')}
          label={t('settings:form.days')}
          hint={t('settings:form.daysHint', { min, max })}
          inputMode="numeric"
        />
      </Card>
      <FormLinkCard business={business} />
    </Screen>
  );
}
