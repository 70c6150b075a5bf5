import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import Group from '@/components/ui/Group';
import SwitchRow from '@/components/ui/SwitchRow';
import { useBusinessSetting } from '@/hooks/useBusinessSetting';
import { push } from '@/services/push';
import { toast } from '@/services/toast';
import { usePreferences } from '@/stores/preferences';

export default function AlertsGroup() {
  const { t } = useTranslation();
  const onDevice = usePreferences((preferences) => preferences.requestAlerts);
  const [byEmail, setByEmail] = useBusinessSetting('emailAlerts');

  async function setOnDevice(requestAlerts) {
    usePreferences.setState({ requestAlerts });
    if (requestAlerts && !(await push.register())) toast.info(t('settings:alerts.blocked'));
  }

  return (
    <Group title={t('settings:alerts.title')}>
      <SwitchRow
        icon={Bell}
        label={t('settings:alerts.device')}
        detail={t('settings:alerts.deviceDetail')}
        value={onDevice}
        onChange={setOnDevice}
      />
      <SwitchRow
        icon={Mail}
        label={t('settings:alerts.email')}
        value={byEmail}
        onChange={setByEmail}
      />
    </Group>
  );
}
