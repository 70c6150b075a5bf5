import AsyncStorage from '@react-native-async-storage/async-storage';

export const secret = (key) => ({
  read: () => AsyncStorage.getItem(key),
  write: (value) => AsyncStorage.setItem(key, value),
  remove: () => AsyncStorage.removeItem(key),
});
