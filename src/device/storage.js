import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small JSON values by key. A missing key reads as null. */
export const storage = {
  getItem: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
