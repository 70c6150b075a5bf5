import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';

export default function WhatsAppCredentialsCard({ control, hasSecrets }) {
  const { t } = useTranslation();
  const exact = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
    dir: 'ltr',
  };
  const id = { ...exact, inputMode: 'numeric' };
  const secret = {
    ...exact,
    secureTextEntry: true,
    hint: hasSecrets ? t('settings:whatsapp.keepSecrets') : undefined,
  };
  return (
    <Card title={t('settings:whatsapp.credentials')}>
      <FormField {...id} name="phoneNumberId" label={t('settings:whatsapp.phoneNumberId')} />
      <FormField {...id} name="wabaId" label={t('settings:whatsapp.wabaId')} />
      <FormField {...secret} name="accessToken" label={t('settings:whatsapp.accessToken')} />
      <FormField {...secret} name="appSecret" label={t('settings:whatsapp.appSecret')} />
    </Card>
  );
}
