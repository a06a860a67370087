import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../device/system';
import { throwUnknownError } from './deviceErrors';

const database = createAsyncStorage('hereabouts');

export const storage: KeyValueStorage = {
  getItem: key => database.getItem(key).catch(throwUnknownError),
  setItem: (key, value) =>
    database.setItem(key, value).catch(throwUnknownError),
  removeItem: key => database.removeItem(key).catch(throwUnknownError),
};

/**
 * The iOS keychain outlives an uninstall and `storage` does not. A secret
 * without a marker in `storage` therefore belongs to an earlier installation.
 */
function getMarkerKey(key: string): string {
  return `secureStorage.v1.${key}`;
}

async function removeSecret(key: string): Promise<void> {
  await storage.removeItem(getMarkerKey(key));
  await resetGenericPassword({ service: key }).catch(throwUnknownError);
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if ((await storage.getItem(getMarkerKey(key))) === null) {
      await removeSecret(key);
      return null;
    }
    // Android can lose a keystore key for good. Rejecting would then block every
    // launch, whereas a missing secret is replaced at the next sign-in.
    const credentials = await getGenericPassword({ service: key }).catch(
      () => null,
    );
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }).catch(throwUnknownError);
    await storage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: removeSecret,
};
