import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from '@/core/ports';
import { KEYCHAIN_OPTIONS } from './keychain';

/** Android also answers null when its keystore has lost the key, and iOS keeps secrets after an uninstall. */
export const secrets: Secrets = {
  get: (name) => getItemAsync(name, KEYCHAIN_OPTIONS),
  set: (name, value) => setItemAsync(name, value, KEYCHAIN_OPTIONS),
  remove: (name) => deleteItemAsync(name, KEYCHAIN_OPTIONS),
};
