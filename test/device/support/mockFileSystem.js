import path from 'node:path';

const ROOT_DIRECTORIES = {
  CachesDirectoryPath: '/app/Library/Caches',
  DocumentDirectoryPath: '/app/Documents',
  LibraryDirectoryPath: '/app/Library',
  TemporaryDirectoryPath: '/app/tmp',
};

const files = new Map();
const directories = new Map();

function assertExists(isPresent, filePath) {
  if (!isPresent) {
    throw new Error(`ENOENT: no such file or directory, open '${filePath}'`);
  }
}

function getContents(filePath) {
  assertExists(files.has(filePath), filePath);
  return files.get(filePath);
}

function setContents(filePath, contents) {
  assertExists(directories.has(path.posix.dirname(filePath)), filePath);
  files.set(filePath, contents);
}

const listPaths = () => [...files.keys(), ...directories.keys()];

/**
 * An in-memory react-native-fs. Like the library, it does not percent-decode a
 * path, creates no parent directory for a file, and rejects for a missing path.
 * `files` maps a path to a Buffer, and `directories` a path to its mkdir options.
 */
export const mockFileSystem = {
  ...ROOT_DIRECTORIES,
  files,
  directories,
  reset() {
    Object.assign(mockFileSystem, ROOT_DIRECTORIES);
    files.clear();
    directories.clear();
    Object.values(ROOT_DIRECTORIES).forEach(root => directories.set(root, {}));
  },
  exists: async filePath => listPaths().includes(filePath),
  mkdir: async (directory, options = {}) => {
    directories.set(directory, options);
  },
  readDir: async directory =>
    listPaths()
      .filter(entryPath => path.posix.dirname(entryPath) === directory)
      .map(entryPath => ({
        name: path.posix.basename(entryPath),
        path: entryPath,
      })),
  readFile: async (filePath, encoding) =>
    getContents(filePath).toString(encoding),
  writeFile: async (filePath, text, encoding) =>
    setContents(filePath, Buffer.from(text, encoding)),
  appendFile: async (filePath, text, encoding) =>
    setContents(
      filePath,
      Buffer.concat([getContents(filePath), Buffer.from(text, encoding)]),
    ),
  copyFile: async (sourceUri, targetPath) =>
    setContents(targetPath, getContents(sourceUri.replace('file://', ''))),
  unlink: async targetPath => {
    assertExists(listPaths().includes(targetPath), targetPath);
    listPaths()
      .filter(entryPath => `${entryPath}/`.startsWith(`${targetPath}/`))
      .forEach(entryPath => {
        files.delete(entryPath);
        directories.delete(entryPath);
      });
  },
};
