import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@core/phone';
import FormField from '@/components/ui/FormField';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import SwitchRow from '@/components/ui/SwitchRow';
import { useBusiness } from '@/hooks/useBusiness';
import { useFormat } from '@/hooks/useFormat';
import { useRepeatCustomers } from '@/hooks/useRepeatCustomers';
import { placeValues } from '@/utils/job-form-values';
import { shortAddress } from '@/utils/short-address';
import { setValues } from './set-values';

// Right-to-left text would reverse the groups of digits.
const PHONE_ORDER = { writingDirection: 'ltr' };

function RepeatCustomers({ control, name, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const customers = useRepeatCustomers(useWatch({ control, name }));
  if (customers.length === 0) return null;
  return (
    <Group title={t('jobs:editor.repeat')}>
      {customers.map((customer) => (
        <Row
          key={customer.id}
          icon={UserCheck}
          label={customer.name}
          detail={[format.phone(customer.phone), customer.lastJob && shortAddress(customer.lastJob)]
            .filter(Boolean)
            .join('\n')}
          onPress={() => onPick(customer)}
        />
      ))}
    </Group>
  );
}

/** Name and phone. With `findsRepeats`, typing either offers earlier customers to fill in from. */
export default function CustomerFields({ form, findsRepeats }) {
  const { t } = useTranslation();
  const { country } = useBusiness();
  const { control } = form;
  const [searchedField, setSearchedField] = useState(null);

  function fillIn({ name, phone, lastJob }) {
    setSearchedField(null);
    // An address that the owner has already entered is the one they mean.
    const hasAddress = Boolean(form.getValues('addressText'));
    setValues(form, {
      'customer.name': name,
      'customer.phone': formatPhone(phone, country),
      ...(lastJob &&
        (hasAddress ? { whatsappOptIn: lastJob.whatsappOptIn } : placeValues(lastJob))),
    });
  }

  const field = (name, props) => (
    <>
      <FormField
        control={control}
        name={name}
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => setSearchedField(name)}
        {...props}
      />
      {findsRepeats && searchedField === name && (
        <RepeatCustomers control={control} name={name} onPick={fillIn} />
      )}
    </>
  );

  return (
    <>
      {field('customer.name', {
        label: t('jobs:editor.name'),
        autoCapitalize: 'words',
        enterKeyHint: 'next',
        onSubmitEditing: () => form.setFocus('customer.phone'),
      })}
      {field('customer.phone', {
        label: t('jobs:editor.phone'),
        inputMode: 'tel',
        style: PHONE_ORDER,
      })}
      <Controller
        control={control}
        name="whatsappOptIn"
        render={({ field: { value, onChange } }) => (
          <SwitchRow bare label={t('jobs:editor.optIn')} value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
