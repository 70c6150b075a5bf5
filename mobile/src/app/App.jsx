import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import ErrorBoundary from '@/components/ErrorBoundary';
import DialogHost from '@/components/ui/DialogHost';
import ToastHost from '@/components/ui/ToastHost';
import { useAppStage } from '@/hooks/useAppStage';
import { useIsRightToLeft } from '@/hooks/useIsRightToLeft';
import { persistOptions, queryClient } from '@/services/query-client';
import EntryNavigator from './auth/EntryNavigator';
import WorkNavigator from './WorkNavigator';

SplashScreen.preventAutoHideAsync();

function Stage() {
  const stage = useAppStage();
  const isStarting = stage === 'starting';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (isStarting) return null;
  return stage === 'working' ? <WorkNavigator /> : <EntryNavigator stage={stage} />;
}

export default function App() {
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <View dir={direction} role="main" className="flex-1 overflow-hidden bg-night">
            <StatusBar style="light" />
            <ErrorBoundary>
              <Stage />
            </ErrorBoundary>
            <DialogHost />
            <ToastHost />
          </View>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
