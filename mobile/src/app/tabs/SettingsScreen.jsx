import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gem from 'lucide-react-native/icons/gem';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import AccountGroup from '@/components/settings/AccountGroup';
import AlertsGroup from '@/components/settings/AlertsGroup';
import DataGroup from '@/components/settings/DataGroup';
import PreferencesGroup from '@/components/settings/PreferencesGroup';
import Group from '@/components/ui/Group';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import { useBusiness } from '@/hooks/useBusiness';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, plan } = useBusiness();
  const open = (route) => () => navigation.navigate(route);

  return (
    <Screen title={t('common:tabs.settings')}>
      <Group title={t('settings:business')}>
        <Row
          icon={Store}
          label={t('settings:details')}
          detail={name}
          onPress={open('BusinessDetails')}
        />
        <Row icon={ClipboardList} label={t('settings:form.title')} onPress={open('FormSettings')} />
        <Row
          icon={MessageCircle}
          label={t('settings:whatsapp.title')}
          onPress={open('WhatsAppSettings')}
        />
        <Row
          icon={Gem}
          label={t('settings:plan.title')}
          value={plan === 'pro' ? t('settings:plan.pro') : t('settings:plan.free')}
          onPress={open('Plan')}
        />
      </Group>
      <PreferencesGroup />
      <AlertsGroup />
      <DataGroup />
      <AccountGroup />
    </Screen>
  );
}
