import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AddressField from '@/components/address/AddressField';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import OptionField from '@/components/ui/OptionField';
import { useChoices } from '@/hooks/useChoices';
import { errorMessage } from '@/services/request-errors';
import { LANGUAGE_OPTIONS } from '@/utils/language-options';

function FormOptionField({ control, name, label, options = [] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <OptionField
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function HomeAreaField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'homeArea' });
  return (
    <AddressField
      label={t('business:homeArea')}
      hint={t('business:homeAreaHint')}
      placeholder={t('common:optional')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error && t('errors:field.pickAddress')}
    />
  );
}

export default function PlaceFields({ control }) {
  const { t } = useTranslation();
  const { data: choices, error, refetch } = useChoices();
  return (
    <>
      {error && !choices ? (
        <Notice tone="danger" action={{ label: t('common:retry'), onPress: () => refetch() }}>
          {errorMessage(error)}
        </Notice>
      ) : null}
      <FormOptionField
        control={control}
        name="country"
        label={t('business:country')}
        options={choices?.countries}
      />
      <HomeAreaField control={control} />
      <FormField
        control={control}
        name="phone"
        label={t('business:phone')}
        hint={t('business:phoneHint')}
        placeholder={t('common:optional')}
        inputMode="tel"
        autoComplete="tel"
        dir="ltr"
      />
      <FormOptionField
        control={control}
        name="timeZone"
        label={t('business:timeZone')}
        options={choices?.timeZones}
      />
      <FormOptionField
        control={control}
        name="language"
        label={t('business:language')}
        options={LANGUAGE_OPTIONS}
      />
    </>
  );
}
