import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig;

// Without SERVER_URL, a development build looks for the server on the computer that runs Metro.
const metroHost = hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverUrl = (extra.serverUrl ?? `http://${metroHost}:3000`).replace(/\/+$/, '');
