import Globe from 'lucide-react-native/icons/globe';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@core/languages';
import Group from '@/components/ui/Group';
import OptionSheet from '@/components/ui/OptionSheet';
import Row from '@/components/ui/Row';
import { useBusinessSetting } from '@/hooks/useBusinessSetting';
import LanguageSheet from './LanguageSheet';

export default function PreferencesGroup() {
  const { t, i18n } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const [channel, setChannel] = useBusinessSetting('linkChannel');
  const channels = [
    { value: 'share', label: t('settings:links.share') },
    { value: 'sms', label: t('settings:links.sms') },
    { value: 'whatsapp', label: t('settings:whatsapp.title') },
  ];
  const close = () => setSheet(null);

  return (
    <>
      <Group title={t('settings:preferences')}>
        <Row
          icon={Globe}
          label={t('settings:language.title')}
          detail={LANGUAGES[i18n.language]}
          onPress={() => setSheet('language')}
        />
        <Row
          icon={Send}
          label={t('settings:links.title')}
          detail={channels.find(({ value }) => value === channel).label}
          onPress={() => setSheet('links')}
        />
      </Group>
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'links' && (
        <OptionSheet
          title={t('settings:links.title')}
          options={channels}
          value={channel}
          onChange={setChannel}
          onClose={close}
        />
      )}
    </>
  );
}
