import { exists, mkdir } from '@dr.pogodin/react-native-fs';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage } from '../storage';
import { PRIVATE_DIRECTORY } from './file-system';
import { memoizeSuccess } from './memoize-success';

/** iOS keeps keychain entries when the app is deleted, a signed-in session too. */
async function resetKeychainAfterInstall(): Promise<void> {
  if (await exists(PRIVATE_DIRECTORY)) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
  await mkdir(PRIVATE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export function createSecureStorage(): KeyValueStorage {
  const prepareKeychain = memoizeSuccess(resetKeychainAfterInstall);

  return {
    async getItem(service) {
      await prepareKeychain();
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async setItem(service, value) {
      await prepareKeychain();
      const result = await setGenericPassword(service, value, {
        service,
        // Background fetch reads the entries while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the entry "${service}"`);
      }
    },
    async removeItem(service) {
      await prepareKeychain();
      await resetGenericPassword({ service });
    },
  };
}
