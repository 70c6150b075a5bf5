// Stand-ins for the phone's own services. Import the package in a test to steer or inspect one.

// A real socket. Unlike Node's, a phone's does not throw an error that nobody listens for.
globalThis.WebSocket = class extends require('ws') {
  constructor(...address) {
    super(...address);
    this.on('error', () => {});
  }
};

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      version: '0.0.0',
      extra: {
        serverUrl: JSON.parse(process.env.TEST_SERVER).url,
        googleMaps: { android: false, ios: false },
        bugsnag: {},
      },
    },
  },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@notifee/react-native', () => {
  const notifee = require('@notifee/react-native/jest-mock');
  notifee.default.getInitialNotification.mockResolvedValue(null);
  return notifee;
});

jest.mock('react-native-safe-area-context', () => ({
  __esModule: true,
  ...require('react-native-safe-area-context/jest/mock').default,
}));

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-clipboard', () => {
  let text = '';
  return {
    getStringAsync: async () => text,
    setStringAsync: jest.fn(async (value) => {
      text = value;
      return true;
    }),
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London', firstWeekday: 2 }]),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-location', () => {
  const granted = async () => ({ granted: true, status: 'granted', canAskAgain: true });
  let isTracking = false;
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(granted),
    requestForegroundPermissionsAsync: jest.fn(granted),
    getBackgroundPermissionsAsync: jest.fn(granted),
    requestBackgroundPermissionsAsync: jest.fn(granted),
    hasServicesEnabledAsync: jest.fn(async () => true),
    getLastKnownPositionAsync: jest.fn(async () => null),
    startLocationUpdatesAsync: jest.fn(async () => void (isTracking = true)),
    stopLocationUpdatesAsync: jest.fn(async () => void (isTracking = false)),
    hasStartedLocationUpdatesAsync: jest.fn(async () => isTracking),
  };
});

// Nothing is laid out in Jest, and FlashList draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
