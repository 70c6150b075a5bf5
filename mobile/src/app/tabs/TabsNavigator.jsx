import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import TabBar from '@/components/navigation/TabBar';
import TodayScreen from './TodayScreen';

const Tabs = createBottomTabNavigator();

export default function TabsNavigator() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />}>
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: t('common:tabs.today') }}
      />
      <Tabs.Screen
        name="Inbox"
        getComponent={() => require('./InboxScreen').default}
        options={{ title: t('common:tabs.inbox') }}
      />
      <Tabs.Screen
        name="Calendar"
        getComponent={() => require('./CalendarScreen').default}
        options={{ title: t('common:tabs.calendar') }}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => require('./SettingsScreen').default}
        options={{ title: t('common:tabs.settings') }}
      />
    </Tabs.Navigator>
  );
}
