import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {
  DownloadError,
  type DownloadRequest,
  type FileLocation,
  type Files,
  type StoredFile,
} from '../files';
import {
  FILES_DIRECTORY,
  removeIfPresent,
  SHARED_FILES_DIRECTORY,
  toFileUri,
} from './file-system';

const TIMEOUT_MS = 15_000;
// File systems allow 255 bytes, and a character takes up to four.
const MAX_STEM_LENGTH = 60;

let temporaryFileCount = 0;

function getKeyDirectory(key: string): string {
  return `${FILES_DIRECTORY}/key-${encodeURIComponent(key)}`;
}

/** Names come from seminar titles, which may be long or contain separators. */
function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\\/:*?"<>|\s\0]+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('').trim();
  return (shortStem || 'Gremio') + extension;
}

function describeFile(key: string, fileName: string): StoredFile {
  return { uri: toFileUri(`${getKeyDirectory(key)}/${fileName}`), fileName };
}

/** Writes to a temporary file first, so that `find` never returns a partial one. */
async function storeFile(
  location: FileLocation,
  writeContent: (path: string) => Promise<void>,
): Promise<StoredFile> {
  const directory = getKeyDirectory(location.key);
  const fileName = sanitizeFileName(location.fileName);
  const temporaryPath = `${FILES_DIRECTORY}/partial-${++temporaryFileCount}`;
  await mkdir(FILES_DIRECTORY);
  try {
    await writeContent(temporaryPath);
    await removeIfPresent(directory);
    await mkdir(directory);
    await moveFile(temporaryPath, `${directory}/${fileName}`);
  } finally {
    await removeIfPresent(temporaryPath);
  }
  return describeFile(location.key, fileName);
}

async function downloadToPath(
  { url, headers }: DownloadRequest,
  path: string,
): Promise<void> {
  const result = await downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    connectionTimeout: TIMEOUT_MS,
    readTimeout: TIMEOUT_MS,
  }).promise.catch(() => null);
  // The library resolves on an HTTP error as well.
  if (result?.statusCode !== 200) {
    throw new DownloadError(result?.statusCode ?? null);
  }
}

export const nativeFiles: Files = {
  download: request =>
    storeFile(request, path => downloadToPath(request, path)),
  async find(key) {
    const directory = getKeyDirectory(key);
    const [fileName] = (await exists(directory))
      ? await readdir(directory)
      : [];
    return fileName === undefined ? null : describeFile(key, fileName);
  },
  writeText: (location, text) =>
    storeFile(location, path => writeFile(path, text, 'utf8')),
  async clear() {
    await removeIfPresent(FILES_DIRECTORY);
    await removeIfPresent(SHARED_FILES_DIRECTORY);
  },
};
