import '../../../test/native/mock-libraries';

import { createMMKV } from 'react-native-mmkv';

import {
  fakeFileSystem,
  fileSystemEntries,
} from '../../../test/native/fake-file-system';
import {
  fakeKeychain,
  keychainEntries,
} from '../../../test/native/fake-keychain';
import { createEncryptedStorage } from './encrypted-storage';
import { createSecureStorage } from './secure-storage';

const DATA_FILE = '/documents/private/storage/gremio';

function createStorage() {
  return createEncryptedStorage(createSecureStorage());
}

function getUsedKeys() {
  return jest
    .mocked(createMMKV)
    .mock.calls.map(([options]) => options.encryptionKey);
}

async function storeDataInEarlierLaunch() {
  await createStorage().getItem('root');
  await fakeFileSystem.writeFile(DATA_FILE, 'encrypted');
}

test('returns a stored value', async () => {
  const storage = createStorage();

  await storage.setItem('root', '{}');

  expect(await storage.getItem('root')).toBe('{}');
});

test('returns null for a removed value', async () => {
  const storage = createStorage();
  await storage.setItem('root', '{}');

  await storage.removeItem('root');

  expect(await storage.getItem('root')).toBeNull();
});

test('encrypts with a key of 32 ASCII bytes in the private directory', async () => {
  await createStorage().getItem('root');

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'gremio',
    path: '/documents/private/storage',
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[!-~]{32}$/),
  });
});

test('creates one key for concurrent first calls', async () => {
  const storage = createStorage();

  await Promise.all([storage.getItem('a'), storage.getItem('b')]);

  expect(getUsedKeys()).toHaveLength(1);
});

test('keeps the key and the data when the keychain is briefly unavailable', async () => {
  await storeDataInEarlierLaunch();
  const storage = createStorage();
  fakeKeychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(storage.getItem('root')).rejects.toThrow('locked');
  await storage.getItem('root');

  const [firstKey, secondKey] = getUsedKeys();
  expect(secondKey).toBe(firstKey);
  expect(fileSystemEntries.has(DATA_FILE)).toBe(true);
});

test('starts empty with a new key when the key is lost', async () => {
  await storeDataInEarlierLaunch();
  keychainEntries.clear();

  await createStorage().getItem('root');

  const [firstKey, secondKey] = getUsedKeys();
  expect(secondKey).not.toBe(firstKey);
  expect(fileSystemEntries.has(DATA_FILE)).toBe(false);
});
