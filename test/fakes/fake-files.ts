import type {
  DownloadRequest,
  FileLocation,
  StoredFile,
} from '../../src/platform/files';

export function createFakeFiles() {
  const storedFiles = new Map<string, StoredFile>();

  async function storeFile({ key, fileName }: FileLocation) {
    const file = { uri: `file:///fake/${key}/${fileName}`, fileName };
    storedFiles.set(key, file);
    return file;
  }

  return {
    storedFiles,
    download: jest.fn((request: DownloadRequest) => storeFile(request)),
    find: jest.fn(async (key: string) => storedFiles.get(key) ?? null),
    writeText: jest.fn((location: FileLocation, _text: string) =>
      storeFile(location),
    ),
    clear: jest.fn(async () => storedFiles.clear()),
  };
}
