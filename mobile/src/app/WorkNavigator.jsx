import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import Navigation from '@/components/navigation/Navigation';
import { useDataSync } from '@/hooks/useDataSync';
import { useRequestAlerts } from '@/hooks/useRequestAlerts';
import { onAlertPress } from '@/services/alert-display';
import { navigationRef, openTab } from '@/services/navigation';
// It wipes its drafts on sign-out, which must not wait for Job Detail to be loaded.
import '@/services/note-drafts';
import { startTripSync } from '@/services/trip/sync';
import TabsNavigator from './tabs/TabsNavigator';

const Stack = createNativeStackNavigator();

// Each screen is loaded when it is first opened, which keeps it off the path to Today.
const PUSHED = {
  JobDetail: { path: 'jobs/:jobId', load: () => require('./JobDetailScreen') },
  JobEditor: { path: 'edit-job', load: () => require('./JobEditorScreen') },
  MovePin: { path: 'jobs/:jobId/pin', load: () => require('./MovePinScreen') },
  Search: { path: 'search', load: () => require('./SearchScreen') },
  LiveTrip: { path: 'trip', load: () => require('./LiveTripScreen') },
  BusinessDetails: { path: 'settings/business', load: () => require('./BusinessDetailsScreen') },
  FormSettings: { path: 'settings/form', load: () => require('./FormSettingsScreen') },
  WhatsAppSettings: { path: 'settings/whatsapp', load: () => require('./WhatsAppSettingsScreen') },
  Plan: { path: 'settings/plan', load: () => require('./PlanScreen') },
};

const PATHS = {
  path: 'app',
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Today: 'today', Inbox: 'inbox', Calendar: 'calendar', Settings: 'settings' },
    },
    ...Object.fromEntries(Object.entries(PUSHED).map(([name, { path }]) => [name, path])),
  },
};

const LINKING = { prefixes: ['techniciantracker://'], config: PATHS };

function BackgroundWork() {
  useDataSync();
  useEffect(() => startTripSync(), []);
  useRequestAlerts();
  return null;
}

/** Everything that an owner with a business sees. */
export default function WorkNavigator() {
  const [isReady, setReady] = useState(false);
  useEffect(() => (isReady ? onAlertPress(() => openTab('Inbox')) : undefined), [isReady]);

  return (
    <Navigation ref={navigationRef} linking={LINKING} onReady={() => setReady(true)}>
      <BackgroundWork />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsNavigator} />
        {Object.entries(PUSHED).map(([name, { load }]) => (
          <Stack.Screen key={name} name={name} getComponent={() => load().default} />
        ))}
      </Stack.Navigator>
    </Navigation>
  );
}
