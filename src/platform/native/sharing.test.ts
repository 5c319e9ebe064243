import '../../../test/native/mock-libraries';

import { Share } from 'react-native';
import FileShare from 'react-native-share';

import { fileSystemEntries } from '../../../test/native/fake-file-system';
import { nativeFiles } from './files';
import { nativeSharing } from './sharing';

async function storeAndShare(text) {
  const location = { key: 'resolution', fileName: 'Beschluss BR-1042.pdf' };
  const file = await nativeFiles.writeText(location, text);
  await nativeSharing.shareFile(file, 'application/pdf');
}

test('shares text with the title as the mail subject', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const content = {
    title: 'Labour law I',
    message: 'https://gremio.test/s/BR-1042',
  };

  await nativeSharing.shareText(content);

  expect(Share.share).toHaveBeenCalledWith(content, {
    subject: 'Labour law I',
  });
});

test('shares a file from the cache directory, tolerating a dismissal', async () => {
  await storeAndShare('pdf');

  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///caches/shared/Beschluss%20BR-1042.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shares the current content of a file that was shared before', async () => {
  await storeAndShare('old');

  await storeAndShare('new');

  expect(fileSystemEntries.get('/caches/shared/Beschluss BR-1042.pdf')).toBe(
    'new',
  );
});

test('clearing the files removes the shared copies too', async () => {
  await storeAndShare('pdf');

  await nativeFiles.clear();

  expect([...fileSystemEntries.values()]).not.toContain('pdf');
});
