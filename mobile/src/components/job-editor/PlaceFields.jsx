import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AddressField from '@/components/address/AddressField';
import FormField from '@/components/ui/FormField';
import { setValues } from './set-values';

const NO_PLACE = { text: '', placeId: null, lat: null, lng: null, approximate: false };

export default function PlaceFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const {
    field: { ref, value: text },
    fieldState,
  } = useController({ control, name: 'addressText' });
  const [lat, approximate] = useWatch({ control, name: ['lat', 'approximate'] });

  function change(place) {
    const { text: addressText, ...position } = place ?? NO_PLACE;
    setValues(form, { addressText, ...position });
  }

  return (
    <>
      <AddressField
        ref={ref}
        allowTyped
        label={t('jobs:editor.address')}
        value={{ text, lat, approximate }}
        error={fieldState.error?.message}
        onChange={change}
      />
      <FormField control={control} name="unit" label={t('jobs:editor.unit')} />
      <FormField
        control={control}
        name="accessNotes"
        label={t('jobs:editor.accessNotes')}
        multiline
      />
    </>
  );
}
