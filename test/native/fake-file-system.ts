/** Maps each path to its content, or to null for a directory. */
export const fileSystemEntries = new Map<string, string | null>();

function getParent(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function readEntry(path: string): string | null {
  const entry = fileSystemEntries.get(path);
  if (entry === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return entry;
}

function createEntry(path: string, content: string | null): void {
  readEntry(getParent(path));
  if (fileSystemEntries.has(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
  fileSystemEntries.set(path, content);
}

/**
 * The functions of react-native-fs that the app uses. As on iOS, they reject a
 * missing source, a missing parent directory and an existing destination.
 */
export const fakeFileSystem = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  exists: async (path: string) => fileSystemEntries.has(path),
  mkdir: jest.fn(async (path: string) => {
    for (let directory = path; directory; directory = getParent(directory)) {
      fileSystemEntries.set(directory, null);
    }
  }),
  readdir: async (path: string) =>
    [...fileSystemEntries.keys()]
      .filter(entry => getParent(entry) === path)
      .map(entry => entry.slice(path.length + 1)),
  writeFile: async (path: string, text: string) => createEntry(path, text),
  copyFile: async (source: string, destination: string) =>
    createEntry(destination, readEntry(source)),
  async moveFile(source: string, destination: string) {
    createEntry(destination, readEntry(source));
    fileSystemEntries.delete(source);
  },
  async unlink(path: string) {
    readEntry(path);
    [...fileSystemEntries.keys()]
      .filter(entry => entry === path || entry.startsWith(`${path}/`))
      .forEach(entry => fileSystemEntries.delete(entry));
  },
};
