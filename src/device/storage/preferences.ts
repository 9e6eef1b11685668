import { Directory, Paths } from 'expo-file-system';
import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { uint8ArrayToBase64 } from 'uint8array-extras';
import { KEYCHAIN_OPTIONS } from './keychain';
import { getRandomValues } from '../random';
import type { Preferences } from '../types';

const KEY_NAME = 'preferencesKey';
const CIPHER = 'AES-256';

let opened: MMKV | undefined;
/** An empty store's key stays in memory, so that a phone that is signed out holds none. */
let unsavedKey: string | null = null;

function storedKey(): string | null {
  try {
    return getItem(KEY_NAME, KEYCHAIN_OPTIONS);
  } catch {
    // Settings can be made again, whereas an app that cannot start strands its unsent changes.
    return null;
  }
}

function newKey(): string {
  // 24 bytes are 32 characters, where MMKV would silently cut a longer key.
  unsavedKey = uint8ArrayToBase64(getRandomValues(new Uint8Array(24)));
  return unsavedKey;
}

function open(): MMKV {
  const key = storedKey();
  const store = createMMKV({
    id: 'preferences',
    // Without a path, iOS would put the file in the share extension's folder.
    path: decodeURIComponent(new URL(new Directory(Paths.document, 'mmkv').uri).pathname),
    encryptionKey: key ?? newKey(),
    encryptionType: CIPHER,
    recoveryStrategy: 'recover-on-error',
  });
  // What another key wrote reads as noise.
  if (key === null) store.clearAll();
  return store;
}

const store = () => (opened ??= open());

export const preferences: Preferences = {
  get: (name) => store().getString(name) ?? null,
  set(name, value) {
    store().set(name, value);
    if (unsavedKey) setItem(KEY_NAME, unsavedKey, KEYCHAIN_OPTIONS);
    unsavedKey = null;
  },
  remove: (name) => void store().remove(name),
  async clear() {
    await deleteItemAsync(KEY_NAME, KEYCHAIN_OPTIONS);
    store().clearAll();
    // A new key makes whatever is left on the disk unreadable. Deleting the file would free it under MMKV's own listeners.
    store().encrypt(newKey(), CIPHER);
  },
};
