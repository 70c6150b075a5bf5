import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { isLoopbackLink } from '@core/loopback';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Notice from '@/components/ui/Notice';
import Text from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useQrCode } from '@/hooks/useQrCode';
import { copyLink, shareFormLink } from '@/services/outreach';
import { saveFile } from '@/services/save-file';

export default function FormLinkCard({ business }) {
  const { t } = useTranslation();
  const { formUrl, formSlug } = business;
  const qrCode = useQrCode(formUrl);
  const saveQrCode = useAction(() =>
    saveFile({ name: `${formSlug}.svg`, mimeType: 'image/svg+xml', content: qrCode }),
  );

  return (
    <Card title={t('settings:form.link')}>
      <Text
        selectable
        variant="detail"
        tone="ink"
        dir="ltr"
        className="rounded-2xl bg-soft px-4 py-3"
      >
        {formUrl}
      </Text>
      {isLoopbackLink(formUrl) && <Notice tone="warning">{t('common:loopback')}</Notice>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon={Copy}
          label={t('common:copy')}
          className="grow"
          onPress={() => copyLink(formUrl)}
        />
        <Button
          variant="outline"
          icon={Share}
          label={t('common:share')}
          className="grow"
          onPress={() => shareFormLink(business)}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('settings:form.qr')}
        className="h-52 w-52 self-center"
      >
        {qrCode ? <SvgXml xml={qrCode} width="100%" height="100%" /> : null}
      </View>
      <Text variant="detail" className="text-center">
        {t('settings:form.qrHint')}
      </Text>
      <Button
        variant="secondary"
        label={t('settings:form.saveQr')}
        disabled={!qrCode}
        onPress={() => saveQrCode.mutate()}
      />
    </Card>
  );
}
