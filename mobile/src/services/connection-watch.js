import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { reportConnection, useConnection } from '@/stores/connection';
import { api } from './api';
import { sendRevocations } from './revocations';

const PROBE_EVERY_MS = 4000;

// Only our own server counts, and it may be on a network with no way to the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

// The api client notes the outcome of every request, this one included.
function probeSilentServer() {
  const { hasNetwork, serverAnswers } = useConnection.getState();
  if (!hasNetwork || serverAnswers) return;
  api.get('/health', { anonymous: true, timeout: PROBE_EVERY_MS }).catch(() => {});
}

/** Keeps the offline flag true to life, and refreshes data on reconnecting or coming to the front. */
export function watchConnection() {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    reportConnection({ hasNetwork: isConnected !== false });
    probeSilentServer();
  });
  const stopStore = useConnection.subscribe(({ offline }) => {
    onlineManager.setOnline(!offline);
    if (!offline) sendRevocations();
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(probeSilentServer, PROBE_EVERY_MS);
  sendRevocations();

  return () => {
    stopNetwork();
    stopStore();
    appState.remove();
    clearInterval(timer);
  };
}
