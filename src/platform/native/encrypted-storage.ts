import 'react-native-get-random-values';

import { mkdir } from '@dr.pogodin/react-native-fs';
import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../storage';
import { removeIfPresent, STORAGE_DIRECTORY } from './file-system';
import { memoizeSuccess } from './memoize-success';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const KEYCHAIN_ENTRY = 'storageEncryptionKey';
const KEY_LENGTH = 32;

/** MMKV takes the key as a string of at most 32 bytes, so it is kept to ASCII. */
function generateEncryptionKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
  return String.fromCharCode(...bytes.map(byte => 48 + (byte % 64)));
}

async function openDatabase(secureStorage: KeyValueStorage): Promise<MMKV> {
  // A keychain error propagates: replacing the key would discard the user's data.
  let encryptionKey = await secureStorage.getItem(KEYCHAIN_ENTRY);
  if (encryptionKey === null) {
    // Data left over from a lost key cannot be decrypted.
    await removeIfPresent(STORAGE_DIRECTORY);
    encryptionKey = generateEncryptionKey();
    await secureStorage.setItem(KEYCHAIN_ENTRY, encryptionKey);
  }
  await mkdir(STORAGE_DIRECTORY);
  return createMMKV({
    id: 'gremio',
    path: STORAGE_DIRECTORY,
    encryptionKey,
    encryptionType: 'AES-256',
  });
}

export function createEncryptedStorage(
  secureStorage: KeyValueStorage,
): KeyValueStorage {
  const getDatabase = memoizeSuccess(() => openDatabase(secureStorage));

  return {
    getItem: async key => (await getDatabase()).getString(key) ?? null,
    setItem: async (key, value) => (await getDatabase()).set(key, value),
    async removeItem(key) {
      (await getDatabase()).remove(key);
    },
  };
}
