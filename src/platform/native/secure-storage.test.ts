import '../../../test/native/mock-libraries';

import { fakeFileSystem } from '../../../test/native/fake-file-system';
import {
  fakeKeychain,
  keychainEntries,
} from '../../../test/native/fake-keychain';
import { createSecureStorage } from './secure-storage';

test('keeps an entry across launches', async () => {
  await createSecureStorage().setItem('tokens', 'secret');

  expect(await createSecureStorage().getItem('tokens')).toBe('secret');
});

test('removes an entry', async () => {
  const storage = createSecureStorage();
  await storage.setItem('tokens', 'secret');

  await storage.removeItem('tokens');

  expect(await storage.getItem('tokens')).toBeNull();
});

test('discards the entries of an earlier installation', async () => {
  keychainEntries.set('tokens', 'previous owner');

  expect(await createSecureStorage().getItem('tokens')).toBeNull();
});

test('excludes the private directory from backups', async () => {
  await createSecureStorage().getItem('tokens');

  expect(fakeFileSystem.mkdir).toHaveBeenCalledWith('/documents/private', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('stores entries so that a background fetch can read them', async () => {
  await createSecureStorage().setItem('tokens', 'secret');

  expect(fakeKeychain.setGenericPassword).toHaveBeenCalledWith(
    'tokens',
    'secret',
    {
      service: 'tokens',
      accessible: 'afterFirstUnlock',
      storage: 'aesGcmWithoutPrompt',
    },
  );
});

test('rejects when the keychain does not store the entry', async () => {
  fakeKeychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(
    createSecureStorage().setItem('tokens', 'secret'),
  ).rejects.toThrow('did not store');
});
