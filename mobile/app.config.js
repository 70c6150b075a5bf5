const { version } = require('./package.json');

const NIGHT = '#181818';
const appId = process.env.APP_ID ?? 'org.example.techniciantracker';
const serverUrl = process.env.SERVER_URL;
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY;
const whyLocation =
  'During a trip, the customer you are driving to sees your position and arrival time.';

module.exports = {
  name: 'Technician Tracker',
  slug: 'service-technician-tracker',
  scheme: 'techniciantracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Connects to your server when it runs on this network.',
    },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './src/assets/mark.png', backgroundColor: NIGHT },
    // Without RECEIVE_BOOT_COMPLETED, the first background fix crashes expo-task-manager.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
  },
  web: { output: 'single', favicon: './src/assets/icon.png', themeColor: NIGHT },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: whyLocation,
        locationAlwaysAndWhenInUsePermission: whyLocation,
        locationAlwaysPermission: whyLocation,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose the logo that your customers see.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: !serverUrl?.startsWith('https:'),
          // Notifee ships its Android library inside its npm package. The path is from android/app.
          extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
    // Its supportsRTL option would undo, at each start, a direction that was chosen in Settings.
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './src/assets/mark.png', imageWidth: 200, backgroundColor: NIGHT },
    ],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    serverUrl,
    googleMaps: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) },
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};
