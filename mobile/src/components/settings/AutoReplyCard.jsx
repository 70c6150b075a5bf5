import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AUTO_REPLY_LIMIT, BUTTON_LIMIT, buttonLabel } from '@core/whatsapp';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import { useBusiness } from '@/hooks/useBusiness';
import { translatorFor } from '@/services/i18n';

export default function AutoReplyCard({ control }) {
  const { t } = useTranslation();
  const { name, language, formButtonLabel } = useBusiness();
  const { field: enabled } = useController({ control, name: 'enabled' });
  const toCustomer = translatorFor(language);
  const label = buttonLabel(formButtonLabel || toCustomer('whatsapp:formButton'));

  return (
    <Card title={t('settings:whatsapp.autoReply')}>
      <SwitchRow
        bare
        label={t('settings:whatsapp.enabled')}
        value={enabled.value}
        onChange={enabled.onChange}
      />
      <FormField
        control={control}
        name="autoReplyText"
        label={t('settings:whatsapp.message')}
        placeholder={toCustomer('whatsapp:autoReply', { business: name })}
        hint={t('settings:whatsapp.button', { label })}
        counter={AUTO_REPLY_LIMIT}
        multiline
      />
      <Text variant="detail">{t('settings:form.buttonHint', { limit: BUTTON_LIMIT })}</Text>
    </Card>
  );
}
