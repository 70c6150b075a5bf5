import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// The default cannot be read while an iPhone is locked, which is when most positions are sent.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Resolves to null when there is no token, and rejects when the keychain cannot be read. */
export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const deleteToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
