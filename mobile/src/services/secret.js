import * as SecureStore from 'expo-secure-store';

// The default cannot be read while an iPhone is locked, which is when most positions are sent.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `read` resolves to null when nothing is stored, and rejects when the keychain cannot be read. */
export const secret = (key) => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(key, OPTIONS),
});
