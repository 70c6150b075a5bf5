import { useTranslation } from 'react-i18next';
import AutoReplyCard from '@/components/settings/AutoReplyCard';
import CopyableText from '@/components/settings/CopyableText';
import WhatsAppCredentialsCard from '@/components/settings/WhatsAppCredentialsCard';
import WhatsAppStatusCard from '@/components/settings/WhatsAppStatusCard';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Loaded from '@/components/ui/Loaded';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useWhatsAppForm, useWhatsAppLink } from '@/hooks/useWhatsApp';

function LinkEditor({ link, onRefresh }) {
  const { t } = useTranslation();
  const { form, submit, isDirty, isSaving, asksCredentials, reconnect, disconnect } =
    useWhatsAppForm(link);
  const saveLabel = asksCredentials ? t('settings:whatsapp.connect') : t('common:save');
  useDiscardGuard(isDirty);

  return (
    <Screen
      title={t('settings:whatsapp.title')}
      onRefresh={onRefresh}
      footer={
        (asksCredentials || isDirty) && (
          <Button label={saveLabel} busy={isSaving} onPress={submit} />
        )
      }
    >
      <WhatsAppStatusCard link={link} onReconnect={reconnect} disconnect={disconnect} />
      {asksCredentials && (
        <WhatsAppCredentialsCard
          control={form.control}
          hasSecrets={link.status !== 'disconnected'}
        />
      )}
      <AutoReplyCard control={form.control} />
      <Card title={t('settings:whatsapp.webhook')}>
        <Text variant="detail">{t('settings:whatsapp.webhookHint')}</Text>
        <CopyableText label={t('settings:whatsapp.webhookUrl')} text={link.webhookUrl} />
        <CopyableText label={t('settings:whatsapp.verifyToken')} text={link.verifyToken} />
      </Card>
    </Screen>
  );
}

export default function WhatsAppSettingsScreen() {
  const { t } = useTranslation();
  const link = useWhatsAppLink();
  if (link.data) return <LinkEditor link={link.data} onRefresh={link.refetch} />;
  return (
    <Screen title={t('settings:whatsapp.title')}>
      <Loaded query={link} />
    </Screen>
  );
}
