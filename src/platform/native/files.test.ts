import '../../../test/native/mock-libraries';

import {
  fakeFileSystem,
  fileSystemEntries,
} from '../../../test/native/fake-file-system';
import { toFilePath } from './file-system';
import { nativeFiles } from './files';

const request = {
  url: 'https://gremio.test/media/1',
  headers: { Authorization: 'Bearer token' },
  key: 'media-1',
  fileName: 'Flipchart 1.pdf',
};

function mockDownload(content, getResult = async () => ({ statusCode: 200 })) {
  fakeFileSystem.downloadFile.mockImplementationOnce(({ toFile }) => ({
    promise: fakeFileSystem.writeFile(toFile, content).then(getResult),
  }));
}

function listFileContents() {
  return [...fileSystemEntries.values()].filter(content => content !== null);
}

test('downloads with the headers and a timeout', async () => {
  mockDownload('pdf');

  await nativeFiles.download(request);

  expect(fakeFileSystem.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fromUrl: request.url,
      headers: request.headers,
      readTimeout: 15_000,
    }),
  );
});

test('finds a downloaded file by its key', async () => {
  mockDownload('pdf');

  await nativeFiles.download(request);

  expect(await nativeFiles.find('media-1')).toEqual({
    uri: 'file:///documents/private/files/key-media-1/Flipchart%201.pdf',
    fileName: 'Flipchart 1.pdf',
  });
});

test('replaces the file stored under the same key', async () => {
  await nativeFiles.writeText({ key: 'media-1', fileName: 'a.pdf' }, 'old');
  mockDownload('new');

  await nativeFiles.download(request);

  expect(listFileContents()).toEqual(['new']);
});

test.each([401, 404])(
  'rejects HTTP status %i, on which the library resolves',
  async statusCode => {
    mockDownload('error page', async () => ({ statusCode }));

    await expect(nativeFiles.download(request)).rejects.toMatchObject({
      status: statusCode,
    });
    expect(await nativeFiles.find('media-1')).toBeNull();
  },
);

test('keeps the earlier file when the connection drops', async () => {
  await nativeFiles.writeText(request, 'complete');
  mockDownload('partial', () => Promise.reject(new Error('timeout')));

  await expect(nativeFiles.download(request)).rejects.toMatchObject({
    status: null,
  });
  expect(listFileContents()).toEqual(['complete']);
});

test('stores nothing from a download that was running during clear', async () => {
  mockDownload('pdf', () =>
    nativeFiles.clear().then(() => ({ statusCode: 200 })),
  );

  await expect(nativeFiles.download(request)).rejects.toThrow();
  expect(listFileContents()).toEqual([]);
});

test.each([
  ['../../BR/SBV: Teil 1?.pdf', 'BR SBV Teil 1.pdf'],
  ['Übung #1 100%.pdf', 'Übung #1 100%.pdf'],
  [`${'ä'.repeat(200)}.pdf`, `${'ä'.repeat(60)}.pdf`],
  ['..', 'Gremio'],
])('stores %s under a valid name', async (fileName, expectedName) => {
  const file = await nativeFiles.writeText({ key: 'export', fileName }, 'text');

  expect(file.fileName).toBe(expectedName);
  expect(fileSystemEntries.get(toFilePath(file.uri))).toBe('text');
});
