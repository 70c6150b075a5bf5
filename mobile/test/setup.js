import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { AppState, Linking, Share } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { endSession } from '@/services/session';
import { reportConnection } from '@/stores/connection';
import { useDialogs } from '@/stores/dialogs';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

setUpTests();

// Screens wait for a real server, and load their modules on first use.
configure({ asyncUtilTimeout: 30_000 });

// Real answers arrive when they arrive, so updates outside act() are expected.
const printError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message))
    printError(message, ...rest);
};

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.openURL.mockResolvedValue(true);
  Linking.addEventListener.mockReturnValue({ remove() {} });
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
});

// Each test starts on a phone with nothing stored.
afterEach(async () => {
  jest.useRealTimers();
  cleanup();
  await endSession();
  for (const store of [useSession, useDialogs, usePreferences]) {
    store.setState(store.getInitialState());
  }
  reportConnection({ hasNetwork: true, serverAnswers: true });
  await AsyncStorage.clear();
});
