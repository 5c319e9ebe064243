import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Excluded from backups. Its absence marks the first launch after installing. */
export const PRIVATE_DIRECTORY = `${DocumentDirectoryPath}/private`;
export const STORAGE_DIRECTORY = `${PRIVATE_DIRECTORY}/storage`;
export const FILES_DIRECTORY = `${PRIVATE_DIRECTORY}/files`;
/** react-native-share's FileProvider covers the cache directory only. */
export const SHARED_FILES_DIRECTORY = `${CachesDirectoryPath}/shared`;

const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Deletes a file, or a directory with its contents. */
export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
