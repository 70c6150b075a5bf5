import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolate } from '@core/format';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';

function LinkNotice({ link: { status, lastError, templateStatus } }) {
  const { t } = useTranslation();
  if (status === 'error' && lastError === 'unreachable') {
    return <Notice tone="danger">{t('errors:code.whatsapp_unreachable')}</Notice>;
  }
  if (status === 'error') {
    return <Notice tone="danger">{t('settings:whatsapp.errorBody', { reason: lastError })}</Notice>;
  }
  if (templateStatus === 'approved') {
    return <Notice tone="success">{t('settings:whatsapp.templateApproved')}</Notice>;
  }
  if (templateStatus === 'pending')
    return <Notice>{t('settings:whatsapp.templatePending')}</Notice>;
  return <Notice tone="warning">{t('settings:whatsapp.templateRefused')}</Notice>;
}

export default function WhatsAppStatusCard({ link, onReconnect, disconnect }) {
  const { t } = useTranslation();
  if (link.status === 'disconnected') {
    return (
      <Card>
        <Chip label={t('settings:whatsapp.disconnected')} />
        <Text tone="muted">{t('settings:whatsapp.about')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      {link.status === 'error' ? (
        <Chip tone="danger" label={t('settings:whatsapp.error')} />
      ) : (
        <Chip tone="success" label={t('settings:whatsapp.connected')} />
      )}
      {link.displayNumber ? <Text variant="title">{isolate(link.displayNumber)}</Text> : null}
      <LinkNotice link={link} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t('settings:whatsapp.reconnect')}
          className="grow"
          onPress={onReconnect}
        />
        <Button
          variant="danger"
          label={t('settings:whatsapp.disconnect')}
          className="grow"
          busy={disconnect.isPending}
          onPress={() => disconnect.mutate()}
        />
      </View>
    </Card>
  );
}
