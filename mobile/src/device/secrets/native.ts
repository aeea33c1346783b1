import * as SecureStore from 'expo-secure-store';
import type { SecretsAdapter } from './types';

export const nativeSecrets: SecretsAdapter = {
  read: (key) => SecureStore.getItemAsync(key),

  async write(key, value) {
    // Overwriting would keep the old item's accessibility.
    await SecureStore.deleteItemAsync(key);
    // Hazard warnings need the token while the phone is locked.
    await SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  remove: (key) => SecureStore.deleteItemAsync(key),
};
